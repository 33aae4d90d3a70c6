import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FeatureRow } from '../../components/feature/feature-row';
import { ListContent } from '../../components/list-content';
import { SAVE_ERROR_MESSAGE } from '../../domain/labels';
import type { SpotLayout } from '../../domain/logbook';
import { formatCount } from '../../domain/text';
import { useImportSpot } from '../../queries/files';
import { useServices } from '../../services/services-context';
import { PreviewFooter, PreviewHeading } from './preview-layout';
import type { PreviewProps } from './use-file-preview';
import { useFileTask } from './use-file-task';

const LABELS = { progressLabel: 'Importing', failureMessage: SAVE_ERROR_MESSAGE };

export function SpotPreview({
  fileName,
  content: layout,
  onClose,
}: PreviewProps<SpotLayout>): ReactNode {
  const { showToast } = useServices();
  const task = useFileTask();
  const importSpot = useImportSpot();

  async function importLayout(): Promise<void> {
    const spotId = await importSpot.mutateAsync(layout);
    showToast('Spot imported', 'success');
    onClose();
    router.navigate(`/spots/${spotId}`);
  }

  return (
    <>
      <ListContent
        header={<PreviewHeading title={`Import ${layout.name}?`} fileName={fileName} />}
        sections={[
          {
            title: `A new spot with ${formatCount(layout.features.length, 'feature')}`,
            items: layout.features,
          },
        ]}
        renderRow={(feature) => <FeatureRow feature={feature} />}
      />
      <PreviewFooter
        task={task}
        action={{ label: 'Import', onPress: () => task.startOperation(LABELS, importLayout) }}
        onClose={onClose}
      />
    </>
  );
}
