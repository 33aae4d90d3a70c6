import { expect, type Locator, type Page } from '@playwright/test';

import { test } from './fixtures';
import { createFirstSpot, fillField, getButton, startTapCounter, tapButton } from './user-actions';

/** In the order of the sample dataset's map. */
const ROWS = [
  { featureName: 'Flat box', trickName: 'Nose press' },
  { featureName: 'Small kicker', trickName: 'Indy' },
  { featureName: 'Down rail', trickName: '50-50' },
  { featureName: 'Mid kicker', trickName: 'Backside 180' },
  { featureName: 'Down-flat-down', trickName: 'Frontside boardslide' },
] as const;

type Row = (typeof ROWS)[number];

const LAP_COUNT = 12;

/** The status bar and home indicator of a 390×844 iPhone, which the preview does not draw. */
const SAFE_AREA_HEIGHT = 47 + 34;

function getRowButton(page: Page, { featureName, trickName }: Row, name: 'Landed' | 'Missed') {
  return page
    .getByRole('group', { name: `${trickName} on ${featureName}` })
    .getByRole('button', { name });
}

/** Ends on the map. */
async function storeFiveRows(page: Page) {
  await page.goto('/?dataset=sample');
  await tapButton(page, 'Quick log');
  for (const { featureName, trickName } of ROWS) {
    await tapButton(page, 'Add to line');
    await tapButton(page, featureName);
    await tapButton(page, trickName);
  }
  await tapButton(page, 'Done');
}

/** Lands every row but the last. */
async function logLapWithOneMiss(page: Page) {
  for (const row of ROWS) {
    await getRowButton(page, row, row === ROWS[4] ? 'Missed' : 'Landed').tap();
  }
}

function getBoundingBoxes(locator: Locator) {
  return locator.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().toJSON()),
  );
}

test('60 attempts take 61 taps from the map', async ({ page }) => {
  await storeFiveRows(page);
  const counter = await startTapCounter(page);

  await tapButton(page, 'Quick log');
  for (let lapIndex = 0; lapIndex < LAP_COUNT; lapIndex++) await logLapWithOneMiss(page);

  await expect(page.getByText('48 of 60 landed today')).toBeVisible();
  expect(await counter.jsonValue()).toEqual({ tapCount: 61 });
});

test('60 attempts with eight clean laps take 29 taps from the map', async ({ page }) => {
  await storeFiveRows(page);
  const counter = await startTapCounter(page);

  await tapButton(page, 'Quick log');
  for (let lapIndex = 0; lapIndex < LAP_COUNT; lapIndex++) {
    if (lapIndex % 3 === 0) await logLapWithOneMiss(page);
    else await tapButton(page, 'Clean lap');
  }

  await expect(page.getByText('56 of 60 landed today')).toBeVisible();
  expect(await counter.jsonValue()).toEqual({ tapCount: 29 });
});

test('five rows, Clean lap and Undo fit 390×844 without scrolling', async ({ page }) => {
  await storeFiveRows(page);
  await page.setViewportSize({ width: 390, height: 844 - SAFE_AREA_HEIGHT });

  await tapButton(page, 'Quick log');

  const rowButtons = ROWS.map((row) => getRowButton(page, row, 'Landed'));
  for (const button of [...rowButtons, getButton(page, 'Clean lap'), getButton(page, 'Undo')]) {
    await expect(button).toBeInViewport({ ratio: 1 });
  }
});

test('no row moves when results, the last action and the quality marks appear', async ({
  page,
}) => {
  await storeFiveRows(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await tapButton(page, 'Quick log');
  await expect(getButton(page, 'Landed')).toHaveCount(5);
  const initialBoxes = await getBoundingBoxes(getButton(page, 'Landed'));

  for (let lapIndex = 0; lapIndex < LAP_COUNT; lapIndex++) {
    await getRowButton(page, ROWS[0], 'Landed').tap();
  }
  await expect(page.getByText('12 of 12 landed today')).toBeVisible();
  await tapButton(page, 'Add a mark');

  await expect(page.getByRole('radio', { name: '10' })).toBeVisible();
  expect(await getBoundingBoxes(getButton(page, 'Landed'))).toEqual(initialBoxes);
});

test('a reload after any logged tap shows that attempt', async ({ page }) => {
  await createFirstSpot(page);
  await tapButton(page, 'Add a feature');
  await fillField(page, 'Name', 'Flat box');
  await tapButton(page, 'Save');
  await tapButton(page, 'Quick log');
  await tapButton(page, 'Add to line');
  await tapButton(page, 'Flat box');
  await tapButton(page, '50-50');

  for (const [buttonName, expectedText] of [
    ['Landed', '1 of 1 landed today'],
    ['Missed', '1 of 2 landed today'],
    ['Clean lap', '2 of 3 landed today'],
  ] as const) {
    await tapButton(page, buttonName);
    await expect(getButton(page, 'Undo')).toBeEnabled();

    await page.reload();

    await expect(page.getByText(expectedText)).toBeVisible();
  }
});
