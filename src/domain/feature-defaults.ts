import { FEATURE_TYPE_LABELS } from './labels';
import type { FeatureProperties, FeatureType, Risk } from './model';

export const DEFAULT_RISK: Risk = 'medium';

export const DEFAULT_SIZES: Record<FeatureType, Pick<FeatureProperties, 'lengthM' | 'heightM'>> = {
  box: { lengthM: 4, heightM: 0.3 },
  rail: { lengthM: 6, heightM: 0.5 },
  kinkedRail: { lengthM: 9, heightM: 0.8 },
  jump: { lengthM: 6, heightM: 1.5 },
  pipe: { lengthM: 40, heightM: 3 },
  wall: { lengthM: 4, heightM: 2.5 },
  other: { lengthM: 2, heightM: 1 },
};

/** The type's label and the next unused number: "Rail 3" for a spot's third rail. */
function createDefaultName(type: FeatureType, spotFeatures: FeatureProperties[]): string {
  const usedNames = new Set(spotFeatures.map((feature) => feature.name));
  let ordinal = spotFeatures.filter((feature) => feature.type === type).length + 1;
  while (usedNames.has(`${FEATURE_TYPE_LABELS[type]} ${ordinal}`)) ordinal += 1;
  return `${FEATURE_TYPE_LABELS[type]} ${ordinal}`;
}

export function createDefaultProperties(
  type: FeatureType,
  spotFeatures: FeatureProperties[],
): FeatureProperties {
  return {
    type,
    name: createDefaultName(type, spotFeatures),
    risk: DEFAULT_RISK,
    ...DEFAULT_SIZES[type],
  };
}
