import { CATALOGUE, findCatalogueTrick } from '../../src/domain/catalogue/catalogue';
import type { FeatureType, Risk } from '../../src/domain/model';

export type FeatureTemplate = [name: string, type: FeatureType, risk: Risk, x: number, y: number];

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

const FIRST_TRICK_NAMES = [
  '50-50',
  'Straight air',
  'Indy',
  'Boardslide',
  'Nose press',
  'Frontside 180',
  'Backside 180',
  'Tail press',
  'Method',
  'Frontside 360',
  'Frontside boardslide',
  'Melon',
  'Tail tap',
  'Wallride',
  'Tail grab',
  'Nose bonk',
  'Backside 360',
  'Stalefish',
  'Cab 180',
  'Frontside lipslide',
  'Alley-oop',
  'Noseslide',
  'Tailslide',
  'Frontside 540',
  'Backside 540',
  'Boardslide 270 out',
  'Backflip',
  'Frontside 720',
  'Backside 720',
  'McTwist',
];

const MAX_TRICK_COUNT = 80;

/** In the order in which the generated rider learns them. */
const TRICK_NAMES = [
  ...new Set([...FIRST_TRICK_NAMES, ...CATALOGUE.map((trick) => trick.name)]),
].slice(0, MAX_TRICK_COUNT);

export const TRICK_TEMPLATES = TRICK_NAMES.map((name) => {
  const trick = findCatalogueTrick(name);
  if (!trick) throw new Error(`name ${name} is not in the catalogue`);
  return trick;
});

export const SESSION_NOTES = [
  '',
  '',
  '',
  'Icy until noon',
  'Soft landings, good speed',
  'Flat light',
];
