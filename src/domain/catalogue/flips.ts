import { type CatalogueRow, JUMP_AND_PIPE } from './catalogue-row';

/** Every trick that is inverted or off-axis, whichever feature it is for. */
export const FLIPS: CatalogueRow[] = [
  ['Backflip', 4, ['jump'], ['Backside 360'], ['Back flip', 'Backie']],
  ['Wildcat', 4, ['jump'], ['Backside 360']],
  ['Tamedog', 4, ['jump'], ['Nollie', 'Frontside 360']],
  ['Frontflip', 4, ['jump'], ['Frontside 360'], ['Front flip', 'Frontie']],
  ['Handplant', 4, ['pipe', 'wall'], ['Frontside air'], ['Invert']],
  ['Miller flip', 5, ['pipe', 'wall', 'other'], ['Handplant', 'Frontside 360'], ['Miller']],
  ['Backside rodeo', 5, ['jump'], ['Backflip', 'Backside 540'], ['Back rodeo 540']],
  ['Frontside rodeo', 5, JUMP_AND_PIPE, ['Frontside 540'], ['Front rodeo 540']],
  ['Misty flip', 5, ['jump'], ['Frontflip', 'Backside 540'], ['Misty']],
  ['Cork 540', 5, ['jump'], ['Backside 540'], ['Back cork 540']],
  ['Cork 720', 5, ['jump'], ['Cork 540', 'Backside 720'], ['Back cork 720']],
  ['McTwist', 5, ['pipe'], ['Backside 540', 'Backside air']],
  ['Crippler', 5, ['pipe'], ['Frontside 540', 'Frontside air']],
];
