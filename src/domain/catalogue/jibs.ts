import { ALL_JIBS, type CatalogueRow, STRAIGHT_JIBS } from './catalogue-row';

export const SLIDES: CatalogueRow[] = [
  ['50-50', 1, ALL_JIBS, [], ['Fifty-fifty']],
  ['Boardslide', 2, ALL_JIBS, ['50-50'], ['Backside boardslide', 'Back board']],
  ['50-50 frontside 180 out', 2, ALL_JIBS, ['50-50'], ['50-50 front 180']],
  ['50-50 backside 180 out', 2, ALL_JIBS, ['50-50'], ['50-50 back 180']],
  ['Switch 50-50', 2, ALL_JIBS, ['50-50']],
  ['Boardslide to fakie', 2, ALL_JIBS, ['Boardslide'], ['Board to fakie']],
  ['Frontside boardslide', 3, ALL_JIBS, ['Boardslide'], ['Front board']],
  ['Frontside lipslide', 3, ALL_JIBS, ['Boardslide'], ['Front lip', 'Lipslide']],
  ['Noseslide', 3, ALL_JIBS, ['Boardslide']],
  ['Tailslide', 3, ALL_JIBS, ['Boardslide']],
  ['Switch boardslide', 3, ALL_JIBS, ['Boardslide', 'Switch 50-50'], ['Switch board']],
  ['Frontside 180 on', 3, ALL_JIBS, ['Switch 50-50'], ['Front 180 in']],
  ['Backside 180 on', 3, ALL_JIBS, ['Switch 50-50'], ['Back 180 in']],
  ['Half Cab on', 3, ALL_JIBS, ['Frontside 180 on'], ['Cab 180 on', 'Half Cab 50-50']],
  ['50-50 360 out', 3, ALL_JIBS, ['50-50 frontside 180 out']],
  ['Bluntslide', 3, STRAIGHT_JIBS, ['Boardslide', 'Tail press'], ['Blunt', 'Back blunt']],
  ['Backside lipslide', 4, ALL_JIBS, ['Frontside boardslide'], ['Back lip']],
  ['Boardslide 270 out', 4, ALL_JIBS, ['Boardslide to fakie'], ['Board 270', 'Board 270 out']],
  ['Frontside bluntslide', 4, STRAIGHT_JIBS, ['Frontside boardslide'], ['Front blunt']],
  ['Noseblunt', 4, STRAIGHT_JIBS, ['Noseslide', 'Frontside lipslide'], ['Nosebluntslide']],
  ['Front board pretzel', 4, ALL_JIBS, ['Frontside boardslide', 'Boardslide 270 out'], ['Pretzel']],
  ['Frontside 270 on', 4, ALL_JIBS, ['Frontside 180 on', 'Frontside boardslide'], ['Front 270']],
  ['Cab 270 on', 4, ALL_JIBS, ['Half Cab on', 'Frontside boardslide'], ['Cab 270']],
  ['Backside 270 on', 5, ALL_JIBS, ['Backside 180 on', 'Frontside 270 on'], ['Back 270']],
  ['Hardway 270 on', 5, ALL_JIBS, ['Frontside 270 on'], ['Hardway 270']],
  ['270 on 270 out', 5, ALL_JIBS, ['Frontside 270 on', 'Boardslide 270 out'], ['270 on 270 off']],
  ['Boardslide 450 out', 5, STRAIGHT_JIBS, ['Boardslide 270 out'], ['Board 450']],
];

export const PRESSES: CatalogueRow[] = [
  ['Tail press', 2, STRAIGHT_JIBS, ['50-50'], ['5-0', 'Five-o']],
  ['Nose press', 2, STRAIGHT_JIBS, ['50-50']],
  ['Tail press 180 out', 3, STRAIGHT_JIBS, ['Tail press'], ['Tail press 180']],
  ['Nose press 180 out', 3, STRAIGHT_JIBS, ['Nose press'], ['Nose press 180']],
  ['Nose press to tail press', 3, STRAIGHT_JIBS, ['Nose press', 'Tail press'], ['Nose to tail']],
  ['Switch nose press', 3, STRAIGHT_JIBS, ['Nose press', 'Switch 50-50']],
];

export const TAPS: CatalogueRow[] = [
  ['Tail tap', 2, ['other', 'wall'], ['Ollie'], ['Tail bonk']],
  ['Nose bonk', 2, ['other'], ['Ollie'], ['Nose tap']],
  ['Nose stall', 2, ['other'], ['Ollie']],
  ['180 tail tap', 3, ['other'], ['Tail tap', 'Frontside 180'], ['Tail tap 180']],
  ['360 nose bonk', 4, ['other'], ['Nose bonk', 'Frontside 360'], ['360 nose tap']],
];
