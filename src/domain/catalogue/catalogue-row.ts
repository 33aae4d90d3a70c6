import type { FeatureType } from '../model';

/** `prerequisites` holds the names of other rows, the closest relative first. */
export type CatalogueRow = [
  name: string,
  difficulty: number,
  featureTypes: FeatureType[],
  prerequisites: string[],
  shortNames?: string[],
];

export const JUMP_AND_PIPE: FeatureType[] = ['jump', 'pipe'];
export const STRAIGHT_JIBS: FeatureType[] = ['box', 'rail'];
export const ALL_JIBS: FeatureType[] = ['box', 'rail', 'kinkedRail'];
