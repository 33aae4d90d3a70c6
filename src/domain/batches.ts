/** Receives the completed share of an operation, from 0 to 1. Awaiting it lets the UI render. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** Small enough to take a fraction of a second on a phone. */
export const BATCH_SIZE = 2000;

/** Passes consecutive slices of `items` to `processBatch`, and reports progress after each. */
export async function forEachBatch<Item>(
  items: Item[],
  reportProgress: ReportProgress | undefined,
  processBatch: (batch: Item[]) => unknown,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    const batch = items.slice(startIndex, startIndex + BATCH_SIZE);
    await processBatch(batch);
    await reportProgress?.((startIndex + batch.length) / items.length);
  }
}

/** Reporters for two consecutive steps, which fill half of `reportProgress` each. */
export function splitProgress(reportProgress?: ReportProgress): [ReportProgress, ReportProgress] {
  return [
    async (fraction) => reportProgress?.(fraction / 2),
    async (fraction) => reportProgress?.((1 + fraction) / 2),
  ];
}
