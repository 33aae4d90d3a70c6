import type { CatalogueRow } from './catalogue-row';

export const PIPE_TRICKS: CatalogueRow[] = [
  ['Pipe carve', 1, ['pipe'], [], ['Pipe turn']],
  ['Hop turn', 1, ['pipe'], ['Pipe carve'], ['Jump turn']],
  ['Frontside air', 2, ['pipe'], ['Pipe carve']],
  ['Backside air', 2, ['pipe'], ['Pipe carve']],
  ['Air to fakie', 3, ['pipe'], ['Frontside air'], ['To fakie']],
  ['Alley-oop', 3, ['pipe'], ['Frontside air', 'Backside air'], ['Oop']],
  ['Pop tart', 3, ['pipe'], ['Air to fakie'], ['Fakie to forward']],
];

export const WALL_TRICKS: CatalogueRow[] = [
  ['Bank turn', 1, ['wall'], [], ['Wall turn', 'Wall carve']],
  ['Wallride', 2, ['wall'], ['Bank turn']],
  ['Wallride to fakie', 2, ['wall'], ['Wallride'], ['Wall to fakie']],
  ['Rock to fakie', 3, ['wall'], ['Wallride to fakie'], ['Rock fakie']],
  ['50-50 stall', 3, ['wall'], ['Wallride'], ['Axle stall']],
  ['Tail stall', 3, ['wall'], ['Wallride'], ['Blunt stall']],
  ['Tail block', 4, ['wall', 'pipe'], ['Tail stall']],
  ['Nose pick', 4, ['wall', 'pipe'], ['50-50 stall']],
];
