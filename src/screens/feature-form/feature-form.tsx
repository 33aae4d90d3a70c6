import { type ReactNode, useState } from 'react';

import { FeatureIcon } from '../../components/feature/feature-icon';
import { RiskSwatch } from '../../components/feature/risk-swatch';
import { Column, Row } from '../../components/flex';
import { ChipField } from '../../components/form/chip-field';
import { FormScreen } from '../../components/form/form-screen';
import { TextField } from '../../components/form/text-field';
import { useSaveForm } from '../../components/form/use-save-form';
import { createDefaultProperties } from '../../domain/feature-defaults';
import {
  createFeatureFormSchema,
  createFeatureFormValues,
  parseFeatureFormValues,
} from '../../domain/feature-form';
import { FEATURE_TYPE_LABELS, RISK_LABELS } from '../../domain/labels';
import { type Feature, FEATURE_TYPES, type FeatureType, RISKS } from '../../domain/model';
import { UNIT_SYMBOLS } from '../../domain/sizes';
import { useCreateFeature, useUpdateFeature } from '../../queries/features';
import { usePreferences } from '../../queries/preferences';

const SIZE_FIELDS = [
  { name: 'length', label: 'Length' },
  { name: 'height', label: 'Height' },
] as const;

type TextFieldName = 'name' | 'length' | 'height';

type FeatureFormProps = {
  spotId: string;
  spotFeatures: Feature[];
  /** Undefined for a new feature. */
  feature: Feature | undefined;
};

export function FeatureForm({ spotId, spotFeatures, feature }: FeatureFormProps): ReactNode {
  const { units } = usePreferences();
  const createFeature = useCreateFeature();
  const updateFeature = useUpdateFeature();
  const [editedTexts, setEditedTexts] = useState<Partial<Record<TextFieldName, string>>>({});
  const initial = feature ?? createDefaultProperties('box', spotFeatures);
  const form = useSaveForm({
    initialValues: createFeatureFormValues(initial, units),
    validationSchema: createFeatureFormSchema(initial, units),
    save: (values) => {
      const properties = parseFeatureFormValues(values, initial, units);
      return feature
        ? updateFeature.mutateAsync({ ...properties, id: feature.id })
        : createFeature.mutateAsync({ ...properties, spotId });
    },
    successMessage: 'Feature saved',
  });
  const { values, errors } = form;

  function editText(fieldName: TextFieldName, text: string): void {
    setEditedTexts({ ...editedTexts, [fieldName]: text });
    form.setField(fieldName, text);
  }

  /** In a new feature, the fields that have not been edited follow the type's defaults. */
  function selectType(type: FeatureType): void {
    if (feature) return form.setField('type', type);
    const defaults = createFeatureFormValues(createDefaultProperties(type, spotFeatures), units);
    void form.setValues({ ...defaults, ...editedTexts, risk: values.risk });
  }

  return (
    <FormScreen title={feature ? 'Edit feature' : 'New feature'} form={form}>
      <TextField
        label="Name"
        selectTextOnFocus={!feature}
        value={values.name}
        error={errors.name}
        onChangeText={(text) => editText('name', text)}
      />
      <ChipField
        label="Type"
        values={FEATURE_TYPES}
        columnCount={4}
        selectedValue={values.type}
        getLabel={(type) => FEATURE_TYPE_LABELS[type]}
        renderIcon={(type) => <FeatureIcon type={type} risk={values.risk} />}
        onSelect={selectType}
      />
      <ChipField
        label="Risk"
        values={RISKS}
        selectedValue={values.risk}
        getLabel={(risk) => RISK_LABELS[risk]}
        renderIcon={(risk) => <RiskSwatch risk={risk} />}
        onSelect={(risk) => form.setField('risk', risk)}
      />
      <Row gap="md" align="flex-start">
        {SIZE_FIELDS.map(({ name, label }) => (
          <Column key={name} grow>
            <TextField
              label={label}
              inputMode="decimal"
              selectTextOnFocus
              suffix={UNIT_SYMBOLS[units]}
              value={values[name]}
              error={errors[name]}
              onChangeText={(text) => editText(name, text)}
            />
          </Column>
        ))}
      </Row>
    </FormScreen>
  );
}
