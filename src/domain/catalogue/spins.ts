import { type CatalogueRow, JUMP_AND_PIPE } from './catalogue-row';

/** Short names such as "fs3" and "back 5" follow from the abbreviations in trick-name.ts. */
export const SPINS: CatalogueRow[] = [
  ['Frontside 180', 2, ['jump'], ['Straight air']],
  ['Backside 180', 2, ['jump'], ['Straight air']],
  ['Cab 180', 2, ['jump'], ['Frontside 180'], ['Half Cab', 'Switch frontside 180']],
  ['Switch backside 180', 3, ['jump'], ['Backside 180', 'Cab 180']],
  ['Frontside 360', 3, JUMP_AND_PIPE, ['Frontside 180']],
  ['Backside 360', 3, JUMP_AND_PIPE, ['Backside 180']],
  ['Cab 360', 3, JUMP_AND_PIPE, ['Cab 180', 'Frontside 360'], ['Full Cab', 'Switch frontside 360']],
  ['Switch backside 360', 4, JUMP_AND_PIPE, ['Switch backside 180', 'Backside 360']],
  ['Frontside 540', 4, JUMP_AND_PIPE, ['Frontside 360']],
  ['Backside 540', 4, JUMP_AND_PIPE, ['Backside 360']],
  ['Cab 540', 4, JUMP_AND_PIPE, ['Cab 360'], ['Switch frontside 540']],
  ['Switch backside 540', 4, JUMP_AND_PIPE, ['Switch backside 360']],
  ['Frontside 720', 5, JUMP_AND_PIPE, ['Frontside 540']],
  ['Backside 720', 5, JUMP_AND_PIPE, ['Backside 540']],
  ['Cab 720', 5, JUMP_AND_PIPE, ['Cab 540'], ['Switch frontside 720']],
  ['Frontside 900', 5, JUMP_AND_PIPE, ['Frontside 720']],
  ['Backside 900', 5, JUMP_AND_PIPE, ['Backside 720']],
  ['Cab 900', 5, JUMP_AND_PIPE, ['Cab 720'], ['Switch frontside 900']],
  ['Frontside 1080', 5, JUMP_AND_PIPE, ['Frontside 900']],
  ['Backside 1080', 5, JUMP_AND_PIPE, ['Backside 900']],
];
