import { type CatalogueRow, JUMP_AND_PIPE } from './catalogue-row';

export const STRAIGHT_AIRS: CatalogueRow[] = [
  ['Straight air', 1, ['jump'], [], ['Straight jump']],
  ['Ollie', 1, ['jump', 'other'], []],
  ['Nollie', 2, ['jump', 'other'], ['Ollie']],
  ['Shifty', 2, ['jump'], ['Straight air'], ['Shiftie']],
  ['Switch straight air', 2, ['jump'], ['Straight air'], ['Switch air']],
  ['Switch ollie', 2, ['jump', 'other'], ['Ollie']],
];

export const GRABS: CatalogueRow[] = [
  ['Indy', 2, JUMP_AND_PIPE, ['Straight air'], ['Indy grab', 'Indie']],
  ['Melon', 2, JUMP_AND_PIPE, ['Indy'], ['Melon grab', 'Melancholy']],
  ['Weddle', 2, JUMP_AND_PIPE, ['Indy'], ['Weddle grab', 'Mute', 'Mute grab']],
  ['Nose grab', 2, JUMP_AND_PIPE, ['Indy']],
  ['Tail grab', 2, JUMP_AND_PIPE, ['Indy']],
  ['Method', 3, JUMP_AND_PIPE, ['Melon'], ['Method air', 'Method grab']],
  ['Stalefish', 3, JUMP_AND_PIPE, ['Melon'], ['Stale', 'Stalefish grab']],
  ['Nosebone', 3, JUMP_AND_PIPE, ['Indy', 'Melon'], ['Indy nosebone', 'Indy poke']],
  ['Japan', 3, JUMP_AND_PIPE, ['Weddle'], ['Japan air', 'Japan grab']],
  ['Crail', 3, JUMP_AND_PIPE, ['Nose grab'], ['Crail grab']],
  ['Seatbelt', 3, JUMP_AND_PIPE, ['Tail grab'], ['Seatbelt grab']],
  ['Roast beef', 3, JUMP_AND_PIPE, ['Stalefish']],
  ['Chicken salad', 3, JUMP_AND_PIPE, ['Roast beef']],
  ['Truck driver', 3, JUMP_AND_PIPE, ['Melon', 'Indy']],
  ['Rocket air', 4, JUMP_AND_PIPE, ['Crail'], ['Rocket']],
  ['Bloody Dracula', 4, JUMP_AND_PIPE, ['Seatbelt'], ['Dracula']],
];
