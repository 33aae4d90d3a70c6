import { FEATURE_TYPES } from '../model';
import { trickSchema } from '../schemas';
import { createSpellingKey } from '../trick-name';
import { CATALOGUE, findCatalogueTrick, listUnusedCatalogueTricks } from './catalogue';

const NAMES = CATALOGUE.map((trick) => trick.name);

describe('CATALOGUE', () => {
  it('has at least 100 tricks', () => {
    expect(CATALOGUE.length).toBeGreaterThanOrEqual(100);
  });

  it('has only tricks that can be stored', () => {
    expect(CATALOGUE.filter((trick) => !trickSchema.isValidSync(trick))).toEqual([]);
  });

  it('contains every prerequisite', () => {
    const prerequisites = CATALOGUE.flatMap((trick) => trick.prerequisites);

    expect(prerequisites.filter((name) => !NAMES.includes(name))).toEqual([]);
  });

  it('has no cycle of prerequisites', () => {
    // Without a cycle, no path has as many edges as the catalogue has tricks.
    let pathEnds = CATALOGUE;
    for (let edgeCount = 0; edgeCount < CATALOGUE.length; edgeCount += 1) {
      const prerequisites = pathEnds.flatMap((trick) => trick.prerequisites);
      pathEnds = CATALOGUE.filter((trick) => prerequisites.includes(trick.name));
    }

    expect(pathEnds).toEqual([]);
  });

  it('has no prerequisite that is harder than its trick', () => {
    const invalidTricks = CATALOGUE.filter(({ prerequisites, difficulty }) =>
      CATALOGUE.some(
        (other) => prerequisites.includes(other.name) && other.difficulty > difficulty,
      ),
    );

    expect(invalidTricks).toEqual([]);
  });

  it('has no collision among names and short names', () => {
    const keys = CATALOGUE.flatMap((trick) => [trick.name, ...trick.shortNames]).map(
      createSpellingKey,
    );

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  it.each(FEATURE_TYPES)('has a difficulty 1 trick without prerequisites for type %s', (type) => {
    const firstTricks = CATALOGUE.filter(
      (trick) => trick.difficulty === 1 && trick.prerequisites.length === 0,
    );

    expect(firstTricks.flatMap((trick) => trick.featureTypes)).toContain(type);
  });
});

describe('findCatalogueTrick', () => {
  it.each([
    ['fs3', 'Frontside 360'],
    ['front 360', 'Frontside 360'],
    ['Front three', 'Frontside 360'],
    ['F/S 180°', 'Frontside 180'],
    ['sw bs 5', 'Switch backside 540'],
    ['5050', '50-50'],
    ['50/50', '50-50'],
    ['5-0', 'Tail press'],
    ['nosepress', 'Nose press'],
    ['FS board', 'Frontside boardslide'],
    ['back flip', 'Backflip'],
    ['Mute', 'Weddle'],
  ])('resolves %s to %s', (name, expectedName) => {
    expect(findCatalogueTrick(name)?.name).toBe(expectedName);
  });

  it.each(['', '360', '50', 'Frontside 360 Indy', 'constructor'])(
    'finds nothing for "%s"',
    (name) => {
      expect(findCatalogueTrick(name)).toBeUndefined();
    },
  );
});

it('counts a catalogue trick as used under any of its names', () => {
  const unusedNames = listUnusedCatalogueTricks([{ name: 'FS 180' }]).map((trick) => trick.name);

  expect(NAMES.filter((name) => !unusedNames.includes(name))).toEqual(['Frontside 180']);
});
