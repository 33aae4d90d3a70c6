import { expect, type Page } from '@playwright/test';

import { test } from './fixtures';
import { getButton, openTab, tapButton } from './user-actions';

/** Each link of the More tab, and a button of the screen that it opens. */
const MORE_LINKS = [
  ['Spot library', 'Add spot'],
  ['Sessions', /^Delete/],
  ['Summary card', 'Copy'],
  ['Profile', 'Save'],
  ['Settings', 'Save'],
  ['Your data', 'Back up'],
] as const;

async function visitScreen(
  page: Page,
  linkName: string | RegExp,
  expectedButtonName: string | RegExp,
) {
  const originUrl = page.url();
  await tapButton(page, linkName);
  await expect(page).not.toHaveURL(originUrl);
  await expect(getButton(page, expectedButtonName).last()).toBeVisible();
  await page.goBack();
  await expect(getButton(page, expectedButtonName)).toHaveCount(0);
}

test('check 11: the preview makes no request after it has loaded', async ({ page, context }) => {
  await page.goto('/?dataset=sample');
  await expect(getButton(page, 'Edit layout')).toBeVisible();
  const requestedUrls: string[] = [];
  context.on('request', (request) => requestedUrls.push(request.url()));
  await context.setOffline(true);

  await visitScreen(page, /^Flat box/, 'Log attempt here');
  await visitScreen(page, 'Quick log', 'Add to line');
  await tapButton(page, 'New session');
  await tapButton(page, 'Save');
  await expect(page.getByRole('status')).toHaveText('Session saved');
  await openTab(page, 'Tricks');
  await visitScreen(page, 'Add trick', 'Save');
  await openTab(page, 'Style');
  await expect(page.getByRole('progressbar', { name: 'Style score' })).toBeVisible();
  await openTab(page, 'Progress');
  await expect(page.getByRole('img', { name: /^Session marks/ })).toContainText('Dec');
  await openTab(page, 'More');
  for (const [linkName, expectedButtonName] of MORE_LINKS) {
    await visitScreen(page, linkName, expectedButtonName);
  }

  expect(requestedUrls).toEqual([]);
});
