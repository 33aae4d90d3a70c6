import type { FeatureType, Risk } from '../../src/domain/model';

type FeatureTemplate = [name: string, type: FeatureType, risk: Risk, x: number, y: number];

export const SPOT_TEMPLATES: { name: string; features: FeatureTemplate[] }[] = [
  {
    name: 'North Park',
    features: [
      ['Flat box', 'box', 'low', 340, 170],
      ['Small kicker', 'jump', 'low', 660, 170],
      ['Down rail', 'rail', 'medium', 320, 380],
      ['Mid kicker', 'jump', 'medium', 680, 380],
      ['Tank bonk', 'other', 'low', 500, 480],
      ['Down-flat-down', 'kinkedRail', 'high', 350, 610],
      ['Big kicker', 'jump', 'extreme', 660, 610],
      ['Wallride', 'wall', 'medium', 330, 830],
      ['Mini pipe', 'pipe', 'medium', 570, 830],
    ],
  },
  {
    name: 'Glacier Line',
    features: [
      ['Butter box', 'box', 'low', 420, 200],
      ['Flat bar', 'rail', 'low', 600, 330],
      ['Step-up', 'jump', 'medium', 400, 480],
      ['Double kink', 'kinkedRail', 'extreme', 620, 620],
      ['Hip', 'jump', 'high', 450, 780],
    ],
  },
];

const JIB_TYPES: FeatureType[] = ['box', 'rail', 'kinkedRail'];

/** In the order in which the generated rider learns them. */
export const TRICK_TEMPLATES: [name: string, difficulty: number, types: FeatureType[]][] = [
  ['50-50', 1, JIB_TYPES],
  ['Straight air', 1, ['jump']],
  ['Indy', 2, ['jump', 'pipe']],
  ['Boardslide', 2, JIB_TYPES],
  ['Nose press', 2, ['box', 'rail']],
  ['Frontside 180', 2, ['jump']],
  ['Backside 180', 2, ['jump']],
  ['Tail press', 2, ['box', 'rail']],
  ['Method', 3, ['jump', 'pipe']],
  ['Frontside 360', 3, ['jump', 'pipe']],
  ['Frontside boardslide', 3, JIB_TYPES],
  ['Melon', 2, ['jump', 'pipe']],
  ['Tail tap', 2, ['other', 'wall']],
  ['Wallride', 2, ['wall']],
  ['Tail grab', 2, ['jump', 'pipe']],
  ['Nose bonk', 2, ['other']],
  ['Backside 360', 3, ['jump', 'pipe']],
  ['Stalefish', 3, ['jump', 'pipe']],
  ['Cab 180', 2, ['jump']],
  ['Frontside lipslide', 3, JIB_TYPES],
  ['Alley-oop', 3, ['pipe']],
  ['Noseslide', 3, JIB_TYPES],
  ['Tailslide', 3, JIB_TYPES],
  ['Frontside 540', 4, ['jump', 'pipe']],
  ['Backside 540', 4, ['jump', 'pipe']],
  ['Boardslide 270 out', 4, JIB_TYPES],
  ['Backflip', 4, ['jump']],
  ['Frontside 720', 5, ['jump']],
  ['Backside 720', 5, ['jump']],
  ['McTwist', 5, ['pipe']],
];

export const SESSION_NOTES = [
  '',
  '',
  '',
  'Icy until noon',
  'Soft landings, good speed',
  'Flat light',
];
