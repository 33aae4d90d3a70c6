import type { TestDatabase } from './test-database';

/** Blocks the app's next statement, and so its whole queue, until the returned function is called. */
export function pauseDatabase({ connection }: TestDatabase) {
  const { execute } = connection;
  const { promise, resolve } = Promise.withResolvers<void>();
  jest.spyOn(connection, 'execute').mockImplementationOnce(async (sql, parameters) => {
    await promise;
    return execute(sql, parameters);
  });
  return resolve;
}
