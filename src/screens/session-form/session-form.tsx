import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { Stack } from 'expo-router';
import { getIn } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef, useState } from 'react';

import { Button } from '../../components/button';
import { FormFooter } from '../../components/form/form-footer';
import { FormScrollView } from '../../components/form/form-scroll-view';
import { useSaveForm } from '../../components/form/use-save-form';
import { QueryContent } from '../../components/query-content';
import type { SessionFormData } from '../../database/session-form';
import { getLocalDate } from '../../domain/dates';
import {
  appendAttemptRow,
  type AttemptRow,
  createSessionFormSchema,
  removeAttemptRow,
  updateAttemptRow,
} from '../../domain/session-form';
import { useSpotFeatures } from '../../queries/features';
import { useSaveSession } from '../../queries/sessions';
import { useServices } from '../../services/services-context';
import { SPACING } from '../../theme/dimensions';
import { AttemptCard } from './attempt-card';
import { AttemptPicker, type PickerTarget } from './attempt-picker';
import { SessionFields } from './session-fields';

export function SessionForm({ initialValues, storedDate, spots }: SessionFormData): ReactNode {
  const { getCurrentTime } = useServices();
  const saveSession = useSaveSession();
  const listRef = useRef<FlashListRef<AttemptRow>>(null);
  const [pickerTarget, setPickerTarget] = useState<PickerTarget | null>(null);
  const form = useSaveForm({
    initialValues,
    validationSchema: () => createSessionFormSchema(getLocalDate(getCurrentTime()), storedDate),
    save: saveSession.mutateAsync,
    successMessage: 'Session saved',
  });
  const { values, errors, setValues } = form;

  function changeRow(rowId: string, change: Partial<AttemptRow>): void {
    void setValues((currentValues) => updateAttemptRow(currentValues, rowId, change));
  }

  function removeRow(rowId: string): void {
    void setValues((currentValues) => removeAttemptRow(currentValues, rowId));
  }

  async function addRow(): Promise<void> {
    await setValues(appendAttemptRow);
    listRef.current?.scrollToEnd();
  }

  return (
    <>
      <Stack.Screen options={{ title: storedDate ? 'Edit session' : 'New session' }} />
      <QueryContent query={useSpotFeatures(values.spotId)}>
        {(features) => (
          <FlashList
            ref={listRef}
            data={values.attempts}
            keyExtractor={(row) => row.id}
            renderScrollComponent={FormScrollView}
            contentContainerStyle={{ padding: SPACING.lg }}
            ListHeaderComponent={<SessionFields form={form} spots={spots} />}
            ListFooterComponent={
              <Button label="Add attempt" variant="tonal" icon={Plus} onPress={addRow} />
            }
            renderItem={({ item: row, index }) => (
              <AttemptCard
                row={row}
                rowNumber={index + 1}
                featureName={features.find((feature) => feature.id === row.featureId)?.name}
                trickError={getIn(errors, `attempts[${index}].trick`)}
                featureError={getIn(errors, `attempts[${index}].featureId`)}
                onOpenPicker={setPickerTarget}
                onChange={changeRow}
                onRemove={removeRow}
              />
            )}
          />
        )}
      </QueryContent>
      <FormFooter submit={form.submit} submitError={form.submitError} />
      {pickerTarget && (
        <AttemptPicker
          target={pickerTarget}
          values={values}
          onChange={changeRow}
          onClose={() => setPickerTarget(null)}
        />
      )}
    </>
  );
}
