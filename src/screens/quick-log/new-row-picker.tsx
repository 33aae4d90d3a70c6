import { type ReactNode, useState } from 'react';

import { ErrorText } from '../../components/error-text';
import { Column } from '../../components/flex';
import { PickerModal } from '../../components/picker-modal';
import { SAVE_ERROR_MESSAGE } from '../../domain/labels';
import type { Feature } from '../../domain/model';
import { useAddQuickLogRow } from '../../queries/quick-log';
import { SPACING } from '../../theme/dimensions';
import { FeaturePicker } from '../pickers/feature-picker';
import { TrickPicker } from '../pickers/trick-picker';

type NewRowPickerProps = { spotId: string; onClose: () => void };

/** Both steps share one modal: iOS cannot present a second one while the first is closing. */
export function NewRowPicker({ spotId, onClose }: NewRowPickerProps): ReactNode {
  const addRow = useAddQuickLogRow();
  const [feature, setFeature] = useState<Feature | null>(null);
  return (
    <PickerModal
      title={feature ? 'Pick a trick' : 'Pick a feature'}
      subtitle={feature ? `For ${feature.name}` : undefined}
      onClose={onClose}
    >
      {addRow.isError && (
        <Column style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }}>
          <ErrorText message={SAVE_ERROR_MESSAGE} />
        </Column>
      )}
      {feature ? (
        <TrickPicker
          featureId={feature.id}
          onSelect={(trick) =>
            addRow.mutate({ featureId: feature.id, trick }, { onSuccess: onClose })
          }
        />
      ) : (
        <FeaturePicker spotId={spotId} onSelect={setFeature} onClose={onClose} />
      )}
    </PickerModal>
  );
}
