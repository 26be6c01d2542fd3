import fs from 'node:fs';
import path from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { printedCode } from '../support/api';
import { startServer, type TestServer, type TestServerOptions } from '../support/server';

const webRoot = path.resolve(process.env.WEB_ROOT ?? 'dist/web');

/** Chromium's own line for a refused or lost request, which tests cause on purpose. */
const FAILED_REQUEST = /^Failed to load resource/;

/** Playwright's `test`, which also fails on any error that the page throws or logs. */
export const test = base.extend({
  page: async ({ page }, use) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !FAILED_REQUEST.test(message.text())) {
        errors.push(message.text());
      }
    });
    await use(page);
    expect(errors, 'errors in the browser').toEqual([]);
  },
});
export { expect };

/** A real server with the web build for this file's tests. The object is filled before the first. */
export function serveApp(options: TestServerOptions = {}) {
  const server = {} as TestServer;
  test.beforeAll(async () => {
    if (!fs.existsSync(path.join(webRoot, 'index.html'))) {
      throw new Error(`There is no web build in ${webRoot}: run "npm run build"`);
    }
    Object.assign(server, await startServer({ ...options, webRoot }));
  });
  test.afterAll(() => server.close?.());
  return server;
}

/** Fills in the sign-in screens, which must be showing. */
export async function enterCode(page: Page, server: TestServer, email: string) {
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code', { exact: true }).waitFor();
  await page.getByLabel('Code', { exact: true }).fill(printedCode(server.printed, email)!);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.waitForURL((url) => url.pathname !== '/sign-in');
}

/** Opens `address` in the app, and signs in through its screens. */
export async function signIn(page: Page, server: TestServer, email: string, address = '/feed') {
  await page.goto(server.url + address);
  await enterCode(page, server, email);
}

/** The screen in front. Screens that were opened before it stay in the page, hidden. */
export function screen(page: Page) {
  return page.locator('main:not([inert])');
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('navigation').getByRole('link', { name }).click();
}

export async function switchOrg(page: Page, name: string) {
  await page.getByRole('button', { name: 'switch organization' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await page.getByRole('button', { name: `${name}, switch organization` }).waitFor();
}

/** Everything that the app has stored in this browser, as one text. */
export function storedText(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Checks what is on screen against WCAG 2.1 AA. */
export async function expectAccessible(page: Page) {
  // A modal gets its role when it has faded in.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    await Promise.all(
      document
        .getAnimations()
        .filter((animation) => animation.effect?.getTiming().iterations !== Infinity)
        .map((animation) => animation.finished.catch(() => undefined)),
    );
    const runOnly = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
    const { violations } = await (window as any).axe.run({ runOnly });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
  });
  expect(violations).toEqual([]);
}

/** With SHOTS set to a folder, saves the screen there: phone and wide, light and dark. */
export async function shots(page: Page, name: string) {
  if (!process.env.SHOTS) return;
  const before = page.viewportSize()!;
  for (const [size, width, height] of [
    ['phone', 390, 844],
    ['wide', 1280, 800],
  ] as const) {
    await page.setViewportSize({ width, height });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(400);
      await page.screenshot({ path: `${process.env.SHOTS}/${name}-${size}-${colorScheme}.png` });
    }
  }
  await page.setViewportSize(before);
}
