import type { ReactNode } from 'react';

import { PickerModal } from '../../components/picker-modal';
import type { Feature, TrickSelection } from '../../domain/model';
import {
  type AttemptRow,
  listUnsavedTricks,
  type SessionFormValues,
} from '../../domain/session-form';
import { FeaturePicker } from '../pickers/feature-picker';
import { TrickPicker } from '../pickers/trick-picker';

export type PickerTarget = { row: AttemptRow; field: 'trick' | 'feature' };

type AttemptPickerProps = {
  target: PickerTarget;
  values: SessionFormValues;
  /** The rows that the form opened with. Their features are offered even if they are retired. */
  initialRows: AttemptRow[];
  onChange: (rowId: string, change: Partial<AttemptRow>) => void;
  /** Null closes the picker. */
  onTargetChange: (target: PickerTarget | null) => void;
};

/** For a row without a trick, picking the feature continues to the trick in the same modal. */
export function AttemptPicker({
  target: { row, field },
  values,
  initialRows,
  onChange,
  onTargetChange,
}: AttemptPickerProps): ReactNode {
  function closePicker(): void {
    onTargetChange(null);
  }

  function selectFeature({ id: featureId }: Feature): void {
    onChange(row.id, { featureId });
    onTargetChange(row.trick ? null : { row: { ...row, featureId }, field: 'trick' });
  }

  function selectTrick(trick: TrickSelection): void {
    onChange(row.id, { trick });
    closePicker();
  }

  return (
    <PickerModal title={`Pick a ${field}`} onClose={closePicker}>
      {field === 'trick' ? (
        <TrickPicker
          featureId={row.featureId}
          unsavedTricks={listUnsavedTricks(values.attempts)}
          onSelect={selectTrick}
        />
      ) : (
        <FeaturePicker
          spotId={values.spotId}
          includedFeatureIds={initialRows.flatMap(({ featureId }) => featureId ?? [])}
          onSelect={selectFeature}
          onClose={closePicker}
        />
      )}
    </PickerModal>
  );
}
