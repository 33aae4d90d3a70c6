import { expect } from '@playwright/test';

import { test } from './fixtures';
import { createFirstSpot, fillField, tapButton } from './user-actions';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await createFirstSpot(page);
  await tapButton(page, 'Add a feature');
});

test('Save scrolls down to a field error', async ({ page }) => {
  await fillField(page, 'Length', '61');
  await page.getByText('Name', { exact: true }).scrollIntoViewIfNeeded();

  await tapButton(page, 'Save');

  await expect(page.getByText('Enter a number from 0.5 to 60 m')).toBeInViewport({ ratio: 1 });
});

test('Save scrolls up to the first of two field errors', async ({ page }) => {
  await fillField(page, 'Name', '');
  await fillField(page, 'Length', '61');

  await tapButton(page, 'Save');

  await expect(page.getByRole('textbox', { name: 'Name' })).toBeInViewport({ ratio: 1 });
});
