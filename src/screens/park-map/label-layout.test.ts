import { calculateLabelMinZooms } from './label-layout';

/** Lays out one box at each of `xCoordinates`, and returns the minimum zoom of each label. */
function listMinZooms(xCoordinates, fontScale = 1) {
  const box = { name: 'Flat box', type: 'box', lengthM: 4, rotation: 0, y: 500 };
  const features = xCoordinates.map((x, index) => ({ ...box, x, id: String(index) }));
  const minZooms = calculateLabelMinZooms(features, { width: 400, height: 500 }, fontScale);
  return features.map(({ id }) => minZooms.get(id));
}

it('shows separate labels at every zoom', () => {
  expect(listMinZooms([100, 900])).toEqual([0.5, 0.5]);
});

it('hides the second of two close labels until the zoom separates them', () => {
  expect(listMinZooms([500, 600])).toEqual([0.5, 1.4]);
});

it('needs a higher zoom at a larger font scale', () => {
  expect(listMinZooms([500, 600], 2)).toEqual([0.5, 3]);
});

it('never shows the second of two labels at the same position', () => {
  expect(listMinZooms([500, 500])).toEqual([0.5, undefined]);
});
