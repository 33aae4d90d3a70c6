import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Divider } from '../../components/divider';
import { FeatureRow } from '../../components/feature/feature-row';
import { Column } from '../../components/flex';
import { Section } from '../../components/section';
import { VirtualList } from '../../components/virtual-list';
import { SAVE_ERROR_MESSAGE } from '../../domain/labels';
import type { SpotLayout } from '../../domain/logbook';
import { formatCount } from '../../domain/text';
import { useImportSpot } from '../../queries/files';
import { useServices } from '../../services/services-context';
import { SPACING } from '../../theme/dimensions';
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
      <VirtualList
        data={layout.features}
        renderItem={({ item }) => <FeatureRow feature={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Column gap="lg">
            <PreviewHeading title={`Import ${layout.name}?`} fileName={fileName} />
            <Section title={`A new spot with ${formatCount(layout.features.length, 'feature')}`} />
          </Column>
        }
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm }}
      />
      <PreviewFooter
        task={task}
        action={{ label: 'Import', onPress: () => task.start(LABELS, importLayout) }}
        onClose={onClose}
      />
    </>
  );
}
