import type { ComponentProps, ReactNode } from 'react';

import { EmptyState } from '../../components/empty-state';
import { BackupPreview } from './backup-preview';
import { TaskStatus } from './task-status';
import { useBackupPreview } from './use-backup-preview';
import { useFileTask } from './use-file-task';

/** Adds Restore backup to an empty state. Needs neither a navigator nor an open database. */
export function EmptyStateWithRestore(props: ComponentProps<typeof EmptyState>): ReactNode {
  const task = useFileTask();
  const { openFile, previewProps } = useBackupPreview(task);
  if (previewProps) return <BackupPreview {...previewProps} />;
  return (
    <>
      <EmptyState {...props} secondaryAction={{ label: 'Restore backup', onPress: openFile }} />
      <TaskStatus task={task} />
    </>
  );
}
