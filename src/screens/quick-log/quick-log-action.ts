import type { LoggedBatch } from '../../database/log-attempts';
import { formatAttemptResult } from '../../domain/labels';
import type { QuickLogRow } from '../../domain/quick-log';
import { formatCount } from '../../domain/text';

/** A committed write that Undo can revert. */
export type QuickLogAction =
  | {
      kind: 'attempt';
      batch: LoggedBatch;
      row: QuickLogRow;
      landed: boolean;
      quality: number | null;
    }
  | { kind: 'landingForEachRow'; batch: LoggedBatch }
  | { kind: 'rowRemoval'; row: QuickLogRow };

export type ActionDescription = { title: string; detail: string };

export function describeAction(action: QuickLogAction): ActionDescription {
  switch (action.kind) {
    case 'attempt':
      return {
        title: `${formatAttemptResult(action.landed)} ${action.row.trickName}`,
        detail: action.quality === null ? 'Add a mark' : `Mark ${action.quality}`,
      };
    case 'landingForEachRow':
      return {
        title: 'Clean lap logged',
        detail: formatCount(action.batch.attemptIds.length, 'landing'),
      };
    case 'rowRemoval':
      return { title: `Removed ${action.row.trickName}`, detail: 'Its attempts stay' };
  }
}
