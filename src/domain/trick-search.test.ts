import { CATALOGUE } from './catalogue/catalogue';
import { listSynonymousTricks, searchTricks } from './trick-search';

function searchNames(names: string[], searchText: string) {
  const tricks = names.map((name) => ({ name }));
  return searchTricks(tricks, searchText).map((trick) => trick.name);
}

describe('searchTricks', () => {
  it.each([
    ['fs3', 'Frontside 360'],
    ['front 360', 'Frontside 360'],
    ['Frontside 360', 'Frontside 360'],
    ['5050', '50-50'],
    ['50-50', '50-50'],
    ['back lip', 'Backside lipslide'],
    ['bs1', 'Backside 180'],
  ])('ranks the trick that %s means first', (searchText, expectedName) => {
    expect(searchTricks(CATALOGUE, searchText)[0]?.name).toBe(expectedName);
  });

  it.each([
    ['fronts', 'FS 180'],
    ['5', '50-50'],
    ['slide', 'Boardslide'],
    ['on', 'One foot air'],
    ['мет', 'Метод'],
    ['mut', 'Weddle'],
  ])('matches the unfinished text "%s" to %s', (searchText, name) => {
    expect(searchNames([name, 'Indy'], searchText)).toEqual([name]);
  });

  it('requires every word, in any order', () => {
    expect(searchNames(['FS 360 Indy', 'BS 360 Indy', 'Indy'], 'indy front')).toEqual([
      'FS 360 Indy',
    ]);
  });

  it('returns every trick for blank text', () => {
    expect(searchNames(['Melon', 'Indy'], '  ')).toEqual(['Melon', 'Indy']);
  });

  it('treats pattern characters as text', () => {
    expect(searchNames(['Indy', 'Indy (*)'], '(*')).toEqual(['Indy (*)']);
  });
});

describe('listSynonymousTricks', () => {
  it.each([
    ['FS 180', 'Frontside 180'],
    ['Half Cab', 'sw fs 1'],
    ['BS 360 melon', 'back 3 Melon'],
  ])('equates %s and %s', (name, otherName) => {
    expect(listSynonymousTricks([{ name }], otherName)).toEqual([{ name }]);
  });

  it.each([
    ['Frontside 180', 'Backside 180'],
    ['Frontside 180', 'Frontside 1080'],
    ['--', '...'],
  ])('distinguishes %s and %s', (name, otherName) => {
    expect(listSynonymousTricks([{ name }], otherName)).toEqual([]);
  });
});
