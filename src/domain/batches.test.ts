import { forEachBatch } from './batches';

const ITEMS = Array.from({ length: 5000 }, (_, index) => index);

it('passes every item once, in order', async () => {
  const processedItems: number[] = [];

  await forEachBatch(ITEMS, undefined, (batch) => processedItems.push(...batch));

  expect(processedItems).toEqual(ITEMS);
});

it('reports the completed share after each batch', async () => {
  const reportProgress = jest.fn();

  await forEachBatch(ITEMS, reportProgress, () => undefined);

  expect(reportProgress.mock.calls).toEqual([[0.4], [0.8], [1]]);
});
