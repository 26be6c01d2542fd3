import type { Page } from '@playwright/test';
import { expectAccessible, screen, shots } from './support';

export const button = (page: Page, name: string | RegExp) =>
  screen(page).getByRole('button', { name, exact: true });

export const rows = (page: Page) => screen(page).locator('a[href^="/finding/"]');

export const sheet = (page: Page) => page.getByRole('dialog').last();

export const card = (page: Page, vendor: string) =>
  screen(page).getByRole('group', { name: vendor });

export async function review(page: Page, name: string) {
  await expectAccessible(page);
  await shots(page, name);
}

/** Sets a status in the sheet, which must be open. */
export async function saveStatus(page: Page, status: string, note = '') {
  await sheet(page).getByRole('button', { name: status }).click();
  await sheet(page).getByLabel('Note (optional)').fill(note);
  await sheet(page).getByRole('button', { name: 'Save status' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
