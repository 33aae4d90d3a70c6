import type { ReactNode } from 'react';

import { ActionBar } from '../../components/action-bar';
import { Button } from '../../components/button';
import { Column } from '../../components/flex';
import { Text } from '../../components/text';
import { TaskStatus } from './task-status';
import type { FileTask } from './use-file-task';

export function PreviewHeading({
  title,
  fileName,
}: {
  title: string;
  fileName: string;
}): ReactNode {
  return (
    <Column gap="xs">
      <Text role="heading" variant="figure">
        {title}
      </Text>
      <Text variant="caption" color="secondaryText">
        {fileName}
      </Text>
    </Column>
  );
}

type PreviewFooterProps = {
  task: FileTask;
  /** Null when the file has nothing to confirm. */
  action: { label: string; onPress: () => void } | null;
  onClose: () => void;
  /** Further buttons, before Cancel. */
  children?: ReactNode;
};

export function PreviewFooter({ task, action, onClose, children }: PreviewFooterProps): ReactNode {
  const isBusy = task.progress !== null;
  return (
    <>
      <TaskStatus task={task} />
      <ActionBar>
        {children}
        <Button
          label="Cancel"
          variant="outline"
          grow={!action}
          disabled={isBusy}
          onPress={onClose}
        />
        {action && <Button {...action} grow disabled={isBusy} />}
      </ActionBar>
    </>
  );
}
