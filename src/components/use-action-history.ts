import { Mutex } from 'async-mutex';
import { useRef, useState } from 'react';

import type { HapticKind } from '../services/services';
import { useServices } from '../services/services-context';

/** Writes to the database, and resolves to the next history, or to null if it wrote nothing. */
type HistoryWrite<Action> = (history: Action[]) => Promise<Action[] | null>;

type ActionHistory<Action> = {
  lastAction: Action | undefined;
  hasLastWriteFailed: boolean;
  /** Runs `write` after all earlier ones, and plays `haptic` once it has committed. */
  enqueueWrite: (haptic: HapticKind, write: HistoryWrite<Action>) => void;
  clearHistory: () => void;
};

/** An undo stack. Writes are serialized, so that an Undo sees every tap that preceded it. */
export function useActionHistory<Action>(): ActionHistory<Action> {
  const { playHaptic } = useServices();
  const [mutex] = useState(() => new Mutex());
  // A ref, because a queued write starts before React renders the result of the previous one.
  const history = useRef<Action[]>([]);
  const [lastAction, setLastAction] = useState<Action>();
  const [hasLastWriteFailed, setHasLastWriteFailed] = useState(false);

  function enqueueWrite(haptic: HapticKind, write: HistoryWrite<Action>): void {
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

  function clearHistory(): void {
    void mutex.runExclusive(() => {
      history.current = [];
      setLastAction(undefined);
    });
  }

  return { lastAction, hasLastWriteFailed, enqueueWrite, clearHistory };
}
