import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { ScreenHeader } from '../../components/screen-header';

/** Extends the header's 48 dp buttons to the 64 dp of this screen's other touch targets. */
const HIT_SLOP = { top: 8, bottom: 8 };

type QuickLogHeaderProps = {
  spotName: string;
  /** The session whose mark and notes Done offers. Without one, Done only leaves the screen. */
  sessionId: string | undefined;
  canEdit: boolean;
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
};

export function QuickLogHeader({
  spotName,
  sessionId,
  canEdit,
  isEditing,
  onEditingChange,
}: QuickLogHeaderProps): ReactNode {
  function finishLogging(): void {
    if (sessionId) router.navigate(`/session-review?sessionId=${sessionId}`);
    else router.back();
  }

  return isEditing ? (
    <ScreenHeader title="Edit line" subtitle={spotName}>
      <Button
        label="Done"
        hitSlop={HIT_SLOP}
        size="compact"
        onPress={() => onEditingChange(false)}
      />
    </ScreenHeader>
  ) : (
    <ScreenHeader title="Quick log" subtitle={spotName}>
      {canEdit && (
        <IconButton
          label="Edit line"
          icon={Pencil}
          hitSlop={HIT_SLOP}
          color="accent"
          onPress={() => onEditingChange(true)}
        />
      )}
      <Button
        label="Done"
        hitSlop={HIT_SLOP}
        variant="tonal"
        size="compact"
        onPress={finishLogging}
      />
    </ScreenHeader>
  );
}
