import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function tapButton(page: Page, name: string | RegExp) {
  await getButton(page, name).tap();
}

/** `groupLabel` selects among groups that have a chip with the same `name`. */
export async function tapChip(page: Page, name: string, groupLabel?: string) {
  const container = groupLabel ? page.getByRole('radiogroup', { name: groupLabel }) : page;
  await container.getByRole('radio', { name, exact: true }).tap();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).tap();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Starts from an empty logbook and ends on the new spot's map. */
export async function createFirstSpot(page: Page, name = 'North Park') {
  await page.goto('/');
  await tapButton(page, 'Create your first spot');
  await fillField(page, 'Name', name);
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Edit layout')).toBeVisible();
}

/** Counts the touches that reach the page from now on. */
export function startTapCounter(page: Page) {
  return page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    addEventListener('touchend', () => counter.tapCount++, { capture: true });
    return counter;
  });
}
