import { Mutex } from 'async-mutex';
import { useRef, useState } from 'react';

import type { HapticKind } from '../../services/services';
import { useServices } from '../../services/services-context';
import type { QuickLogAction } from './quick-log-action';

/** Writes to the database, and resolves to the next history, or to null if it wrote nothing. */
type HistoryWrite = (history: QuickLogAction[]) => Promise<QuickLogAction[] | null>;

type ActionHistory = {
  lastAction: QuickLogAction | undefined;
  hasLastWriteFailed: boolean;
  /** Runs `write` after all earlier ones, and plays `haptic` once it has committed. */
  enqueueWrite: (haptic: HapticKind, write: HistoryWrite) => void;
};

/** The undo stack. Writes are serialized, so that an Undo sees every tap that preceded it. */
export function useActionHistory(): ActionHistory {
  const { playHaptic } = useServices();
  const [mutex] = useState(() => new Mutex());
  // A ref, because a queued write starts before React renders the result of the previous one.
  const history = useRef<QuickLogAction[]>([]);
  const [lastAction, setLastAction] = useState<QuickLogAction>();
  const [hasLastWriteFailed, setHasLastWriteFailed] = useState(false);

  function enqueueWrite(haptic: HapticKind, write: HistoryWrite): void {
    mutex
      .runExclusive(async () => {
        const nextHistory = await write(history.current);
        if (!nextHistory) return;
        history.current = nextHistory;
        setLastAction(nextHistory.at(-1));
        setHasLastWriteFailed(false);
        playHaptic(haptic);
      })
      .catch(() => {
        setHasLastWriteFailed(true);
        playHaptic('error');
      });
  }

  return { lastAction, hasLastWriteFailed, enqueueWrite };
}
