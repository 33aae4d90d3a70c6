import { getRequired, groupBy, memoize } from '../../domain/collections';
import { DEFAULT_RISK, DEFAULT_SIZES } from '../../domain/feature-defaults';
import { createPositionAllocator } from '../../domain/free-position';
import { createId } from '../../domain/id';
import { FEATURE_TYPE_LABELS } from '../../domain/labels';
import type { Feature, FeatureType, Point } from '../../domain/model';
import { formatCount } from '../../domain/text';
import { createFeatureMatcher, UNKNOWN_FEATURE_NAME } from './feature-matching';
import type { MapHistory } from './map-history';
import type { PlannedAttempt } from './plan-sessions';

type FeaturePlan = {
  features: Feature[];
  notices: string[];
  getFeatureId: (planned: PlannedAttempt) => string;
};

type UnplacedFeature = Omit<Feature, keyof Point>;

const DEFAULT_TYPE: FeatureType = 'other';

/** Retired features get their positions last, so that they leave no gaps on the map. */
function placeFeatures(newFeatures: UnplacedFeature[], storedFeatures: Feature[]): Feature[] {
  const isOnMap = (feature: UnplacedFeature): boolean => feature.retiredAt === null;
  const occupiedBySpotId = groupBy(storedFeatures.filter(isOnMap), (feature) => feature.spotId);
  const getAllocator = memoize((spotId: string) =>
    createPositionAllocator(occupiedBySpotId.get(spotId) ?? []),
  );
  return [...newFeatures]
    .sort((first, second) => Number(isOnMap(second)) - Number(isOnMap(first)))
    .map((feature) => {
      const allocatePosition = getAllocator(feature.spotId);
      return { ...feature, ...allocatePosition() };
    });
}

function describeNewFeatures(features: UnplacedFeature[]): string[] {
  const retiredCount = features.filter((feature) => feature.retiredAt !== null).length;
  const notices: string[] = [];
  if (features.length > 0) {
    notices.push(
      `New features get ${DEFAULT_RISK} risk, a typical size and a free place on the map.`,
    );
  }
  if (retiredCount > 0) {
    notices.push(
      `${formatCount(retiredCount, 'new feature')} not ridden this season will be retired.`,
    );
  }
  return notices;
}

/** Matches each attempt's feature by spot, name and type, and plans those that are not stored. */
export function planFeatures(
  attempts: PlannedAttempt[],
  storedFeatures: Feature[],
  { getFeatureLifetime }: MapHistory,
): FeaturePlan {
  const matchFeature = createFeatureMatcher(
    attempts.map(({ row }) => row),
    storedFeatures,
  );
  const featureIds = new Map<PlannedAttempt, string>();
  const newFeatures: UnplacedFeature[] = [];
  const notices = new Set<string>();

  function getType({ row, attempt }: PlannedAttempt): FeatureType {
    return attempt.featureType ?? [...matchFeature(row).types][0] ?? DEFAULT_TYPE;
  }

  const groups = groupBy(
    attempts,
    (planned) => `${planned.session.spotId} ${getType(planned)} ${matchFeature(planned.row).name}`,
  );
  for (const group of groups.values()) {
    const { spotId } = group[0].session;
    const type = getType(group[0]);
    const { name, types, storedFeatures: candidates } = matchFeature(group[0].row);
    const matches = candidates.filter((feature) => feature.type === type);
    const id = matches[0]?.id ?? createId();
    for (const planned of group) featureIds.set(planned, id);

    const lifetime = getFeatureLifetime(
      spotId,
      group.map(({ session }) => session.date),
    );
    if (matches.length === 0) {
      const defaults = { ...DEFAULT_SIZES[type], risk: DEFAULT_RISK, rotation: 0 };
      newFeatures.push({ id, spotId, name, type, ...defaults, ...lifetime });
    }
    if (matches[0]?.retiredAt && lifetime.retiredAt === null) {
      notices.add(`${name} was ridden this season, but stays retired until you bring it back.`);
    }
    if (matches.length > 1) {
      notices.add(
        `${matches.length} features at one spot are named ${name}. The oldest is used, on the map if possible.`,
      );
    }
    if (types.size === 0) {
      notices.add(`New features without a type get the type ${FEATURE_TYPE_LABELS[DEFAULT_TYPE]}.`);
    }
  }
  if (attempts.some(({ attempt }) => attempt.feature === null)) {
    notices.add(
      `Rows without a feature go to one named after its type, or to "${UNKNOWN_FEATURE_NAME}".`,
    );
  }

  return {
    features: placeFeatures(newFeatures, storedFeatures),
    notices: [...notices, ...describeNewFeatures(newFeatures)],
    getFeatureId: (planned) => getRequired(featureIds, planned),
  };
}
