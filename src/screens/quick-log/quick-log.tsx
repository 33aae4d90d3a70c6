import Route from 'lucide-react-native/icons/route';
import { type ReactNode, useState } from 'react';

import { EmptyState } from '../../components/empty-state';
import { Column } from '../../components/flex';
import type { QuickLogData } from '../../database/quick-log';
import { LastActionBar } from './last-action-bar';
import { NewRowPicker } from './new-row-picker';
import { QualityPanel } from './quality-panel';
import type { QuickLogAction } from './quick-log-action';
import { QuickLogHeader } from './quick-log-header';
import { QuickLogList } from './quick-log-list';
import { useQuickLogActions } from './use-quick-log-actions';

export function QuickLog({ spot, rows, todaysCounts, todaysSessionId }: QuickLogData): ReactNode {
  const actions = useQuickLogActions(spot.id);
  const { lastAction, hasLastWriteFailed } = actions;
  const [isEditing, setIsEditing] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // The panel is open for one action, so that the next action closes it.
  const [qualityTarget, setQualityTarget] = useState<QuickLogAction>();
  if (qualityTarget && (qualityTarget !== lastAction || hasLastWriteFailed)) {
    setQualityTarget(undefined);
  }
  // After midnight, the session that was just ridden is no longer today's.
  const lastSessionId =
    lastAction?.kind === 'rowRemoval' ? undefined : lastAction?.batch.session.id;

  function selectQuality(quality: number | null): void {
    actions.setLastAttemptQuality(quality);
    setQualityTarget(undefined);
  }

  const header = (
    <QuickLogHeader
      spotName={spot.name}
      sessionId={todaysSessionId ?? lastSessionId}
      canEdit={rows.length > 0}
      isEditing={isEditing}
      onEditingChange={setIsEditing}
    />
  );
  return (
    <Column grow>
      <Column grow>
        {rows.length === 0 ? (
          <>
            {header}
            <EmptyState
              icon={Route}
              title="Build your line"
              message="Pick the features on your lap and a trick for each. Then every attempt is one tap."
              action={{ label: 'Add to line', onPress: () => setIsPickerOpen(true) }}
            />
          </>
        ) : (
          <QuickLogList
            header={header}
            rows={rows}
            todaysCounts={todaysCounts}
            isEditing={isEditing}
            actions={actions}
            onAddRow={() => setIsPickerOpen(true)}
          />
        )}
        {qualityTarget?.kind === 'attempt' && (
          <QualityPanel quality={qualityTarget.quality} onSelect={selectQuality} />
        )}
      </Column>
      {(rows.length > 0 || lastAction) && (
        <LastActionBar
          action={lastAction}
          hasError={hasLastWriteFailed}
          isQualityOpen={qualityTarget !== undefined}
          onToggleQuality={() => setQualityTarget(qualityTarget ? undefined : lastAction)}
          onUndo={actions.undoLastAction}
        />
      )}
      {isPickerOpen && <NewRowPicker spotId={spot.id} onClose={() => setIsPickerOpen(false)} />}
    </Column>
  );
}
