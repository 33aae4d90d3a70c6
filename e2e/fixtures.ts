import { test as baseTest } from '@playwright/test';

/** Fixed, so that no result depends on the current season or on midnight. */
export const START_TIME = '2027-01-07T12:00:00';

export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    await context.clock.setSystemTime(START_TIME);
    await runTest(context);
  },
});
