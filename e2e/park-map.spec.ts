import { expect, type Page } from '@playwright/test';

import { test } from './fixtures';
import { createFirstSpot, getButton, startTapCounter, tapButton, tapChip } from './user-actions';

const TYPE_NAMES = ['Box', 'Rail', 'Kinked rail', 'Jump', 'Pipe', 'Wall', 'Other'];

/** Moves one finger for each `[startX, endX]` pair along the line y = 400. */
async function swipeFingers(page: Page, xRanges: number[][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 20; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: xRanges.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / 20,
        y: 400,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function getMarkerX(page: Page, name: RegExp) {
  return (await getButton(page, name).boundingBox()).x;
}

async function getMarkerDistance(page: Page) {
  return (await getMarkerX(page, /^Small kicker/)) - (await getMarkerX(page, /^Flat box/));
}

test('25 features are placed in 52 taps, without typing', async ({ page }) => {
  await createFirstSpot(page);
  const counter = await startTapCounter(page);

  await tapButton(page, 'Edit layout');
  for (let index = 0; index < 25; index++) {
    await tapChip(page, TYPE_NAMES[index % TYPE_NAMES.length]);
    const position = { x: 40 + 62 * (index % 5), y: 80 + 90 * Math.floor(index / 5) };
    await page.getByTestId('map-canvas').tap({ position });
  }
  await tapButton(page, 'Done');

  await expect(page.getByText('25 features · 0% covered')).toBeVisible();
  expect(await counter.jsonValue()).toEqual({ tapCount: 52 });
});

test('a pan moves the features', async ({ page }) => {
  await page.goto('/?dataset=sample');
  const initialX = await getMarkerX(page, /^Flat box/);

  await swipeFingers(page, [[100, 200]]);

  await expect.poll(() => getMarkerX(page, /^Flat box/)).toBeGreaterThan(initialX + 70);
});

test('a pinch zooms the map', async ({ page }) => {
  await page.goto('/?dataset=sample');
  const initialDistance = await getMarkerDistance(page);

  await swipeFingers(page, [
    [150, 50],
    [240, 340],
  ]);

  await expect.poll(() => getMarkerDistance(page)).toBeGreaterThan(2 * initialDistance);
});

test('a feature placed at the edge of the view is still visible after Done', async ({ page }) => {
  await createFirstSpot(page);
  await tapButton(page, 'Edit layout');
  await tapChip(page, 'Rail');
  await page.getByTestId('map-canvas').tap({ position: { x: 10, y: 200 } });
  await expect(getButton(page, /^Rail 1/)).toBeVisible();

  await tapButton(page, 'Done');

  await expect(getButton(page, /^Rail 1/)).toBeInViewport({ ratio: 1 });
});

test('a zoomed-in map stays zoomed in when Edit layout opens', async ({ page }) => {
  await page.goto('/?dataset=sample');
  const initialDistance = await getMarkerDistance(page);
  await swipeFingers(page, [
    [150, 50],
    [240, 340],
  ]);

  await tapButton(page, 'Edit layout');
  await tapChip(page, 'Rail');

  expect(await getMarkerDistance(page)).toBeGreaterThan(1.5 * initialDistance);
});
