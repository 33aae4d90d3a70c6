import { listMapFeatures, type SpotFeature } from './features';
import { findSpot, type SpotSummary } from './spots';
import type { Reader } from './transaction';

export type ParkMapData = { spot: SpotSummary; features: SpotFeature[] };

/** The map of `spotId`, by default of the active spot. Null when there is no such spot. */
export async function getParkMap(reader: Reader, spotId?: string): Promise<ParkMapData | null> {
  const spot = await findSpot(reader, spotId);
  return spot && { spot, features: await listMapFeatures(reader, spot.id) };
}
