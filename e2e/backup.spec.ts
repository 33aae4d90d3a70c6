import { expect, type Page } from '@playwright/test';

import { START_TIME, test } from './fixtures';
import { getButton, openTab, tapButton } from './user-actions';

async function pickFile(page: Page, buttonName: string, path: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (await fileChooser).setFiles(path);
}

test('a backup moves an imported logbook to a new phone', async ({ page, browser }) => {
  await page.goto('/');
  await openTab(page, 'More');
  await tapButton(page, 'Your data');
  await pickFile(page, 'Import CSV', 'test/fixtures/csv/spreadsheet.csv');
  await tapButton(page, 'Import');
  await expect(page.getByText('2 sessions logged so far')).toBeVisible();
  const download = page.waitForEvent('download');
  await tapButton(page, 'Back up');
  const backupPath = await (await download).path();

  // A new context shares no storage with the first.
  const newContext = await browser.newContext();
  await newContext.clock.setSystemTime(START_TIME);
  const newPage = await newContext.newPage();
  await newPage.goto('/');
  await pickFile(newPage, 'Restore backup', backupPath);
  await tapButton(newPage, 'Restore');
  await expect(newPage.getByRole('status')).toHaveText('Backup restored');
  await newPage.reload();

  await expect(getButton(newPage, /^Café kicker, Jump, Medium risk/)).toBeVisible();
  await openTab(newPage, 'Style');
  await expect(newPage.getByText('23.4', { exact: true })).toBeVisible();
  await expect(newPage.getByText('Park Regular', { exact: true })).toBeVisible();
  await newContext.close();
});
