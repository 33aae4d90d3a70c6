import { useRef, useState } from 'react';

import type { ReportProgress } from '../../domain/batches';
import { InvalidFileError } from '../../domain/errors';

type TaskLabels = {
  progressLabel: string;
  /** Shown for any failure but an `InvalidFileError`, which has its own message. */
  failureMessage: string;
};

export type FileTask = {
  /** Null while no operation runs. */
  progress: { label: string; fraction: number } | null;
  errorMessage: string | undefined;
  /** Does nothing while another operation runs. */
  startOperation: (
    labels: TaskLabels,
    operation: (reportProgress: ReportProgress) => Promise<void>,
  ) => void;
};

/** Awaiting promises alone runs only microtasks, between which React does not render. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs one long operation at a time, and holds its progress and its error for `TaskStatus`. */
export function useFileTask(): FileTask {
  const [progress, setProgress] = useState<FileTask['progress']>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  // A ref, because a second press can arrive before React renders the state of the first.
  const isRunning = useRef(false);

  const startOperation: FileTask['startOperation'] = (
    { progressLabel, failureMessage },
    operation,
  ) => {
    const reportProgress: ReportProgress = (fraction) => {
      setProgress({ label: progressLabel, fraction });
      return yieldToEventLoop();
    };

    if (isRunning.current) return;
    isRunning.current = true;
    setErrorMessage(undefined);
    void reportProgress(0)
      .then(() => operation(reportProgress))
      .catch((error: unknown) => {
        setErrorMessage(error instanceof InvalidFileError ? error.message : failureMessage);
      })
      .finally(() => {
        setProgress(null);
        isRunning.current = false;
      });
  };

  return { progress, errorMessage, startOperation };
}
