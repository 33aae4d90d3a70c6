import { getQuickLog } from '../../../src/database/quick-log';
import { listSessionSummaries } from '../../../src/database/sessions';
import type { Reader } from '../../../src/database/transaction';
import type { Model, ModelSpot } from '../model/model';
import {
  countAttempts,
  filterByFeature,
  filterByTrick,
  listAttempts,
  listQuickLogRows,
  listSessions,
  listTodaysSessions,
} from '../model/selectors';

export async function assertSessionList(reader: Reader, model: Model) {
  const expectedSessions = listSessions(model)
    .reverse()
    .map(({ spot, attempts, ...session }) => ({
      ...session,
      spotName: spot.name,
      ...countAttempts(attempts),
    }));

  // The limit leaves room for a session that the model does not have.
  const sessions = await listSessionSummaries(reader, expectedSessions.length + 1);

  expect(sessions).toMatchObject(expectedSessions);
}

export async function assertQuickLog(reader: Reader, model: Model, spot: ModelSpot) {
  const sessions = listTodaysSessions(model, spot);
  const attempts = listAttempts(sessions);

  expect(await getQuickLog(reader, spot.id)).toMatchObject({
    rows: listQuickLogRows(model, spot).map(({ feature, trick }) => ({
      featureId: feature.id,
      trickId: trick.id,
      results: filterByTrick(filterByFeature(attempts, feature), trick).map(({ landed }) => landed),
    })),
    todaysCounts: countAttempts(attempts),
    todaysSessionId: sessions.at(-1)?.id,
  });
}
