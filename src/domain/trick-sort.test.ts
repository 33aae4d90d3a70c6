import { sortTricks, type TrickSortKey } from './trick-sort';

const DEFAULT_TRICK = { name: 'Indy', difficulty: 1, attemptCount: 0, landingCount: 0 };

function sortNames(sortKey: TrickSortKey, overrides: Partial<typeof DEFAULT_TRICK>[]) {
  const tricks = overrides.map((override) => ({ ...DEFAULT_TRICK, ...override }));
  return sortTricks(tricks, sortKey).map((trick) => trick.name);
}

it('sorts numbers in names naturally', () => {
  expect(sortNames('name', [{ name: 'BS 1080' }, { name: 'BS 180' }])).toEqual([
    'BS 180',
    'BS 1080',
  ]);
});

it('sorts names regardless of case and accents', () => {
  expect(sortNames('name', [{ name: 'Melon' }, { name: 'indy' }, { name: 'Épaule' }])).toEqual([
    'Épaule',
    'indy',
    'Melon',
  ]);
});

it('sorts land rates that round to the same percentage by their exact value', () => {
  const tricks = [
    { name: 'Indy', landingCount: 333, attemptCount: 1000 },
    { name: 'Melon', landingCount: 1, attemptCount: 3 },
  ];

  expect(sortNames('landRate', tricks)).toEqual(['Melon', 'Indy']);
});

it('sorts equal land rates by attempt count', () => {
  const tricks = [
    { name: 'Indy', landingCount: 1, attemptCount: 2 },
    { name: 'Melon', landingCount: 2, attemptCount: 4 },
  ];

  expect(sortNames('landRate', tricks)).toEqual(['Melon', 'Indy']);
});

it('sorts a trick without attempts after one at 0%', () => {
  expect(sortNames('landRate', [{ name: 'Indy' }, { name: 'Melon', attemptCount: 1 }])).toEqual([
    'Melon',
    'Indy',
  ]);
});

it('sorts the highest difficulty first', () => {
  expect(sortNames('difficulty', [{ name: 'Indy' }, { name: 'Method', difficulty: 3 }])).toEqual([
    'Method',
    'Indy',
  ]);
});

it.each(['landRate', 'difficulty'] as const)('breaks a tie in %s by name', (sortKey) => {
  expect(sortNames(sortKey, [{ name: 'Melon' }, { name: 'Indy' }])).toEqual(['Indy', 'Melon']);
});
