import { convertToCanvas, convertToScreen, fitCamera, panCamera, zoomCamera } from './camera';

const VIEWPORT = { width: 400, height: 500 };
const CENTERED_CAMERA = { x: 500, y: 500, zoom: 1 };

it("fills the viewport's longer side with the canvas at zoom 1", () => {
  const top = convertToScreen({ x: 500, y: 0 }, CENTERED_CAMERA, VIEWPORT);
  const bottom = convertToScreen({ x: 500, y: 1000 }, CENTERED_CAMERA, VIEWPORT);

  expect([top.y, bottom.y]).toEqual([0, 500]);
});

it.each([
  [100, 4],
  [0.01, 0.5],
])('limits a zoom by the factor %d to %d', (factor, expectedZoom) => {
  expect(zoomCamera(CENTERED_CAMERA, factor, { x: 0, y: 0 }, VIEWPORT).zoom).toBe(expectedZoom);
});

it('keeps the canvas point under the focal point in position during a zoom', () => {
  const focalPoint = { x: 100, y: 200 };

  const camera = zoomCamera(CENTERED_CAMERA, 2, focalPoint, VIEWPORT);

  expect(convertToCanvas(focalPoint, camera, VIEWPORT)).toEqual({ x: 300, y: 400 });
});

it('stops a pan before the canvas leaves the viewport', () => {
  const camera = panCamera(CENTERED_CAMERA, { x: 9000, y: 9000 }, VIEWPORT);

  expect(convertToScreen({ x: 0, y: 0 }, camera, VIEWPORT)).toEqual({ x: 76, y: 76 });
});

it('fits the outermost features inside the padding', () => {
  const features = [
    { x: 500, y: 100 },
    { x: 500, y: 900 },
  ];

  const camera = fitCamera(features, VIEWPORT);

  expect(convertToScreen(features[0], camera, VIEWPORT).y).toBeCloseTo(52);
  expect(convertToScreen(features[1], camera, VIEWPORT).y).toBeCloseTo(448);
});

it('keeps the rightmost fitted feature clear of the zoom buttons', () => {
  const features = [
    { x: 300, y: 500 },
    { x: 800, y: 500 },
  ];

  const camera = fitCamera(features, VIEWPORT);

  expect(convertToScreen(features[1], camera, VIEWPORT).x).toBeCloseTo(324);
});

it('centres an empty canvas', () => {
  expect(fitCamera([], VIEWPORT)).toEqual(CENTERED_CAMERA);
});
