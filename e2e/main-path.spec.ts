import { expect } from '@playwright/test';

import { test } from './fixtures';
import { createFirstSpot, fillField, getButton, openTab, tapButton, tapChip } from './user-actions';

test('a landed attempt survives a reload and sets the land rate and the score', async ({
  page,
}) => {
  await createFirstSpot(page);

  await tapButton(page, 'Edit layout');
  await tapButton(page, 'Add a feature');
  await fillField(page, 'Name', 'Kink');
  await tapChip(page, 'Kinked rail');
  await tapChip(page, 'High');
  await fillField(page, 'Length', '6');
  await tapButton(page, 'Save');
  await tapButton(page, 'Add a feature');
  await fillField(page, 'Name', 'Flat box');
  await tapButton(page, 'Save');
  await tapButton(page, 'Done');

  await tapButton(page, 'New session');
  await tapButton(page, 'Add attempt');
  await tapButton(page, 'Trick');
  await fillField(page, 'Search tricks', 'Pretzel combo');
  await tapChip(page, '5', 'Difficulty');
  await tapButton(page, 'Create "Pretzel combo"');
  await tapButton(page, 'Feature');
  await tapButton(page, 'Flat box');
  await tapButton(page, 'Save');
  await expect(page.getByRole('status')).toHaveText('Session saved');
  await expect(page).toHaveURL('/');

  await page.reload();

  await expect(getButton(page, 'Kink, Kinked rail, High risk')).toBeVisible();
  await openTab(page, 'Tricks');
  await tapButton(page, /^Pretzel combo/);
  await expect(page.getByText('100%')).toBeVisible();
  await openTab(page, 'Style');
  await expect(page.getByText('36.3', { exact: true })).toBeVisible();
  await expect(page.getByText('Park Regular', { exact: true })).toBeVisible();
  await expect(page.getByText('3.7 points to Styled Rider')).toBeVisible();
});
