import { listTrickOptionSections, type TrickOptionSection } from './trick-options';

const STORED_TRICKS = [
  { id: 'a', name: '5050', difficulty: 1 },
  { id: 'b', name: 'FS 180', difficulty: 2 },
  { id: 'c', name: 'Indy', difficulty: 2 },
];

function listNames({ options }: TrickOptionSection) {
  return options.map((option) => option.name);
}

it("lists the feature's tricks, the rider's others, then the catalogue by suitability", () => {
  const feature = { type: 'jump' as const, trickIds: ['c', 'b'] };

  const sections = listTrickOptionSections({ storedTricks: STORED_TRICKS, feature }, []);

  expect(sections.map((section) => [section.title, ...listNames(section).slice(0, 2)])).toEqual([
    ['Used on this feature', 'Indy', 'FS 180'],
    ['Your tricks', '5050'],
    ['Catalogue: suits this feature', 'Straight air', 'Ollie'],
    ['Catalogue: other tricks', 'Pipe carve', 'Hop turn'],
  ]);
});

it('lists only the catalogue without a feature or tricks', () => {
  const sections = listTrickOptionSections({ storedTricks: [], feature: null }, []);

  expect(sections.map((section) => section.title)).toEqual(['Catalogue']);
});

it.each(['Frontside 180', 'Backside 360'])('omits %s for a stored or unsaved synonym', (name) => {
  const unsavedTricks = [{ id: null, name: 'bs3', difficulty: 3 }];

  const sections = listTrickOptionSections(
    { storedTricks: STORED_TRICKS, feature: null },
    unsavedTricks,
  );

  expect(sections.flatMap(listNames)).not.toContain(name);
});
