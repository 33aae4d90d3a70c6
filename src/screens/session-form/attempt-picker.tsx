import type { ReactNode } from 'react';

import { PickerModal } from '../../components/picker-modal';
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
  onChange: (rowId: string, change: Partial<AttemptRow>) => void;
  onClose: () => void;
};

export function AttemptPicker({
  target: { row, field },
  values,
  onChange,
  onClose,
}: AttemptPickerProps): ReactNode {
  function applySelection(change: Partial<AttemptRow>): void {
    onChange(row.id, change);
    onClose();
  }

  return (
    <PickerModal title={`Pick a ${field}`} onClose={onClose}>
      {field === 'trick' ? (
        <TrickPicker
          featureId={row.featureId}
          unsavedTricks={listUnsavedTricks(values.attempts)}
          onSelect={(trick) => applySelection({ trick })}
        />
      ) : (
        <FeaturePicker
          spotId={values.spotId}
          onSelect={(feature) => applySelection({ featureId: feature.id })}
          onClose={onClose}
        />
      )}
    </PickerModal>
  );
}
