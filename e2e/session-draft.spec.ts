import { expect, type Page } from '@playwright/test';

import { test } from './fixtures';
import { createFirstSpot, fillField, getButton, tapButton, tapChip } from './user-actions';

/** The draft is written without visible feedback, so this reads the preview's stored SQLite file. */
function readStoredDatabaseText(page: Page) {
  return page.evaluate(async () => {
    function waitForRequest<Result>(request: IDBRequest<Result>) {
      return new Promise<Result>((resolve) => {
        request.onsuccess = () => resolve(request.result);
      });
    }
    const storage = await waitForRequest(indexedDB.open('keyval-store'));
    const store = storage.transaction('keyval').objectStore('keyval');
    return new TextDecoder().decode(await waitForRequest(store.get('logbook.sqlite')));
  });
}

async function expectRestoredDraft(page: Page) {
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Icy in the morning');
  await expect(getButton(page, 'Feature')).toHaveText('Flat box');
  await expect(getButton(page, 'Trick')).toHaveText('50-50');
  await expect(page.getByRole('radio', { name: 'Missed' })).toBeChecked();
}

test.beforeEach(async ({ page }) => {
  await createFirstSpot(page);
  await tapButton(page, 'Add a feature');
  await fillField(page, 'Name', 'Flat box');
  await tapButton(page, 'Save');

  await tapButton(page, 'New session');
  await tapButton(page, 'Add attempt');
  await tapButton(page, 'Feature');
  await tapButton(page, 'Flat box');
  await tapButton(page, '50-50');
  await tapChip(page, 'Missed');
  await fillField(page, 'Notes', 'Icy in the morning');
  await expect.poll(() => readStoredDatabaseText(page)).toContain('Icy in the morning');
});

test('an unsaved session survives a reload of its form', async ({ page }) => {
  await page.reload();

  await tapButton(page, 'Continue');

  await expectRestoredDraft(page);
});

test('an unsaved session is offered at the next launch', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('alertdialog')).toContainText('Continue your unsaved session?');
  await tapButton(page, 'Continue');

  await expectRestoredDraft(page);
});
