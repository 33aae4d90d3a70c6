import type { ReactNode } from 'react';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { QueryContent } from '../../components/query-content';
import { ScrollContent } from '../../components/scroll-content';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import type { ReportProgress } from '../../domain/batches';
import { formatDate, getLocalDate } from '../../domain/dates';
import { countRecords, type LogbookCounts } from '../../domain/logbook';
import {
  type RestoreMutation,
  useRecoverFromBackup,
  useRestoreBackup,
  useStoredCounts,
} from '../../queries/restore';
import { useServices } from '../../services/services-context';
import { LogbookFigures } from './logbook-figures';
import { PreviewFooter, PreviewHeading } from './preview-layout';
import { useBackUp } from './use-back-up';
import type { BackupContent } from './use-backup-preview';
import type { PreviewProps } from './use-file-preview';
import { type FileTask, useFileTask } from './use-file-task';

type BackupPreviewProps = PreviewProps<BackupContent>;

/** `children` say what happens to the logbook on the phone. */
type RestoreFormProps = BackupPreviewProps & {
  task: FileTask;
  mutation: RestoreMutation;
  onBackUp?: () => void;
  children: ReactNode;
};

const LABELS = {
  progressLabel: 'Restoring',
  failureMessage:
    "Couldn't restore the backup. Nothing was lost. Check that the phone has free space and try again.",
};

function RestoreForm({
  fileName,
  content: { backup },
  onClose,
  task,
  mutation,
  onBackUp,
  children,
}: RestoreFormProps): ReactNode {
  const { showToast } = useServices();

  async function restoreBackup(reportProgress: ReportProgress): Promise<void> {
    await mutation.mutateAsync({ backup, reportProgress });
    showToast('Backup restored', 'success');
    onClose();
  }

  return (
    <>
      <ScrollContent>
        <PreviewHeading title="Restore this backup?" fileName={fileName} />
        <Section title={`Backup of ${formatDate(getLocalDate(new Date(backup.createdAt)))}`}>
          <Card>
            <LogbookFigures counts={countRecords(backup)} />
          </Card>
        </Section>
        <Section title="It replaces">
          <Card gap="md">{children}</Card>
        </Section>
      </ScrollContent>
      <PreviewFooter
        task={task}
        action={{ label: 'Restore', onPress: () => task.startOperation(LABELS, restoreBackup) }}
        onClose={onClose}
      >
        {onBackUp && (
          <Button
            label="Back up first"
            variant="tonal"
            style={{ width: '100%' }}
            disabled={task.progress !== null}
            onPress={onBackUp}
          />
        )}
      </PreviewFooter>
    </>
  );
}

function hasRecords(counts: LogbookCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}

function ReplacementPreview(props: BackupPreviewProps): ReactNode {
  const task = useFileTask();
  const backUp = useBackUp(task);
  const formProps = { ...props, task, mutation: useRestoreBackup() };
  return (
    <QueryContent query={useStoredCounts()}>
      {(counts) =>
        hasRecords(counts) ? (
          <RestoreForm {...formProps} onBackUp={backUp}>
            <Text variant="caption" color="danger">
              {"Your whole logbook and your settings are replaced. That can't be undone."}
            </Text>
            <LogbookFigures counts={counts} />
          </RestoreForm>
        ) : (
          <RestoreForm {...formProps}>
            <Text>Only your profile and settings. The logbook on this phone is empty.</Text>
          </RestoreForm>
        )
      }
    </QueryContent>
  );
}

function RecoveryPreview(props: BackupPreviewProps): ReactNode {
  return (
    <RestoreForm {...props} task={useFileTask()} mutation={useRecoverFromBackup()}>
      <Text>
        {
          "The logbook that can't be read. Its file is kept on this phone, but the app won't open it again."
        }
      </Text>
    </RestoreForm>
  );
}

export function BackupPreview(props: BackupPreviewProps): ReactNode {
  const Preview = props.content.isDatabaseReadable ? ReplacementPreview : RecoveryPreview;
  return <Preview {...props} />;
}
