import { AccessibilityInfo } from 'react-native';

import { useActionHistory } from '../../components/use-action-history';
import type { QuickLogRow } from '../../domain/quick-log';
import {
  useAddQuickLogRow,
  useLogAttempts,
  useRemoveQuickLogRow,
  useUndoLoggedBatch,
  useUpdateAttemptQuality,
} from '../../queries/quick-log';
import type { HapticKind } from '../../services/services';
import { describeAction, type QuickLogAction } from './quick-log-action';

export type QuickLogActions = {
  lastAction: QuickLogAction | undefined;
  hasLastWriteFailed: boolean;
  logAttempt: (row: QuickLogRow, landed: boolean) => void;
  logLandingForEachRow: (rows: QuickLogRow[]) => void;
  removeRow: (row: QuickLogRow) => void;
  setLastAttemptQuality: (quality: number | null) => void;
  undoLastAction: () => void;
};

export function useQuickLogActions(spotId: string): QuickLogActions {
  const { lastAction, hasLastWriteFailed, enqueueWrite } = useActionHistory<QuickLogAction>();
  // mutateAsync keeps its identity between renders, and so do the callbacks that the rows receive.
  const { mutateAsync: logAttempts } = useLogAttempts();
  const { mutateAsync: undoLoggedBatch } = useUndoLoggedBatch();
  const { mutateAsync: updateAttemptQuality } = useUpdateAttemptQuality();
  const { mutateAsync: addQuickLogRow } = useAddQuickLogRow();
  const { mutateAsync: removeQuickLogRow } = useRemoveQuickLogRow();

  function pushAction(haptic: HapticKind, commitAction: () => Promise<QuickLogAction>): void {
    enqueueWrite(haptic, async (history) => {
      const action = await commitAction();
      AccessibilityInfo.announceForAccessibility(describeAction(action).title);
      return [...history, action];
    });
  }

  function logAttempt(row: QuickLogRow, landed: boolean): void {
    pushAction(landed ? 'success' : 'neutral', async () => {
      const batch = await logAttempts({ spotId, rows: [row], landed });
      return { kind: 'attempt', batch, row, landed, quality: null };
    });
  }

  function logLandingForEachRow(rows: QuickLogRow[]): void {
    pushAction('success', async () => {
      const batch = await logAttempts({ spotId, rows, landed: true });
      return { kind: 'landingForEachRow', batch };
    });
  }

  function removeRow(row: QuickLogRow): void {
    pushAction('neutral', async () => {
      await removeQuickLogRow(row);
      return { kind: 'rowRemoval', row };
    });
  }

  function setLastAttemptQuality(quality: number | null): void {
    enqueueWrite('neutral', async (history) => {
      const action = history.at(-1);
      if (action?.kind !== 'attempt') return null;
      await updateAttemptQuality({ attemptIds: action.batch.attemptIds, quality });
      return [...history.slice(0, -1), { ...action, quality }];
    });
  }

  function revertAction(action: QuickLogAction): Promise<void> {
    if (action.kind !== 'rowRemoval') return undoLoggedBatch(action.batch);
    const { featureId, trickId, trickName, difficulty } = action.row;
    return addQuickLogRow({ featureId, trick: { id: trickId, name: trickName, difficulty } });
  }

  function undoLastAction(): void {
    enqueueWrite('neutral', async (history) => {
      const action = history.at(-1);
      if (!action) return null;
      await revertAction(action);
      AccessibilityInfo.announceForAccessibility(`Undone: ${describeAction(action).title}`);
      return history.slice(0, -1);
    });
  }

  return {
    lastAction,
    hasLastWriteFailed,
    logAttempt,
    logLandingForEachRow,
    removeRow,
    setLastAttemptQuality,
    undoLastAction,
  };
}
