import { formatSize, parseSize } from './sizes';

it.each([
  [6, 'metric', '6 m'],
  [6, 'imperial', '19.7 ft'],
  [0.4, 'metric', '0.4 m'],
  [1.25, 'metric', '1.3 m'],
  [0.01, 'metric', '0.1 m'],
  [0, 'imperial', '0 ft'],
] as const)('formats %d m in %s units as %s', (sizeM, units, expected) => {
  expect(formatSize(sizeM, units)).toBe(expected);
});

it.each(['6,5', '6.5', ' 6.50 '])('parses %j as 6.5', (text) => {
  expect(parseSize(text, 'metric')).toBe(6.5);
});

it.each(['٦٫٥', '۶٫۵'])('parses %j, from an Arabic or Persian keypad, as 6.5', (text) => {
  expect(parseSize(text, 'metric')).toBe(6.5);
});

it.each(['', ' ', '6m', '1,2,3', '-1', '1e1', '.'])('rejects %j', (text) => {
  expect(parseSize(text, 'metric')).toBeNaN();
});

it.each([
  ['1.64', 0.5],
  ['196.86', 60],
  ['10', 3.048],
])('converts %s ft to %d m', (text, expectedSizeM) => {
  expect(parseSize(text, 'imperial')).toBe(expectedSizeM);
});
