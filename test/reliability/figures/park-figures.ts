import { getFeatureHistory } from '../../../src/database/feature-history';
import { getParkMap } from '../../../src/database/park-map';
import { countSpotContents, listSpots } from '../../../src/database/spots';
import type { Reader } from '../../../src/database/transaction';
import type { Model, ModelFeature, ModelSpot } from '../model/model';
import {
  compareByName,
  filterByFeature,
  isOnMap,
  listAttempts,
  listSessions,
  listSpotFeatures,
} from '../model/selectors';
import { calculateStats, countByRecord, listLastAttempts, sortById } from './attempt-figures';

function listExpectedMarkers(model: Model, spot: ModelSpot) {
  const attempts = listAttempts(model.sessions);
  return listSpotFeatures(model, spot)
    .filter((feature) => isOnMap(feature, model.step))
    .map((feature) => ({
      id: feature.id,
      type: feature.type,
      isRidden: filterByFeature(attempts, feature).length > 0,
    }));
}

/** The spot with its all-time coverage, as in the spot library and the coverage ring. */
export function buildExpectedSpot(model: Model, spot: ModelSpot) {
  const markers = listExpectedMarkers(model, spot);
  return {
    ...spot,
    isActive: spot === model.activeSpot,
    coveredCount: markers.filter((marker) => marker.isRidden).length,
    totalCount: markers.length,
  };
}

export async function assertSpotLibrary(reader: Reader, model: Model) {
  const expectedSpots = model.spots.map((spot) => buildExpectedSpot(model, spot));

  expect(await listSpots(reader)).toMatchObject(expectedSpots.sort(compareByName));
}

export async function assertParkMap(reader: Reader, model: Model, spot: ModelSpot) {
  const { features } = await getParkMap(reader, spot.id);

  expect(sortById(features)).toMatchObject(sortById(listExpectedMarkers(model, spot)));
}

export async function assertDeletionCounts(reader: Reader, model: Model, spot: ModelSpot) {
  const sessions = model.sessions.filter((session) => session.spot === spot);

  expect(await countSpotContents(reader, spot.id)).toMatchObject({
    featureCount: listSpotFeatures(model, spot).length,
    sessionCount: sessions.length,
    attemptCount: listAttempts(sessions).length,
  });
}

export async function assertFeatureSheet(reader: Reader, model: Model, feature: ModelFeature) {
  const attempts = filterByFeature(listAttempts(listSessions(model)), feature);

  const history = await getFeatureHistory(reader, feature.id);

  expect({ ...history, tricks: sortById(history.tricks) }).toMatchObject({
    stats: calculateStats(attempts),
    recentAttempts: listLastAttempts(attempts, 5),
    tricks: countByRecord(attempts, 'trick'),
  });
}
