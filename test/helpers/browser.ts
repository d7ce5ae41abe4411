import { expect, test as base, type Locator, type Page } from '@playwright/test';
import { openPreviewAs } from '../../dev/browser/open-preview';
import { StandInClient } from '../../dev/stand-in/client';
import { spawnServer } from '../../dev/stand-in/spawn-server';

export { expect };

/** What a phone's JavaScript engine lacks, so that using it fails here too. */
function removeWhatHermesLacks() {
  for (const name of [
    'PluralRules',
    'Segmenter',
    'DisplayNames',
    'RelativeTimeFormat',
    'ListFormat',
    'Locale',
    'supportedValuesOf',
  ]) {
    delete Intl[name];
  }
  delete Intl.NumberFormat.prototype.formatToParts;
  delete Array.prototype.toSorted;
}

/** Fails any test in which the page throws or logs an error. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', entry => {
      // The browser itself logs every refused request.
      if (entry.type() === 'error' && !entry.text().startsWith('Failed to load resource'))
        errors.push(entry.text());
    });
    await page.addInitScript(removeWhatHermesLacks);
    await provide(page);
    expect(errors).toEqual([]);
  },
});

class Demo {
  api: StandInClient;

  async open(page: Page) {
    await page.goto(this.api.url);
  }

  openAs(page: Page, { email }: { email: string }) {
    return openPreviewAs(page, this.api, email);
  }
}

/** This test file's own stand-in, serving the built preview. Call it at the top of the file. */
export function ownDemo({ seeded = false } = {}) {
  const demo = new Demo();
  let server;
  test.beforeAll(async () => {
    const args = [
      '--liftoff-only',
      'dev/run.mjs',
      'dev/demo.ts',
      '--port',
      '0',
      ...(seeded ? [] : ['--no-seed']),
    ];
    server = await spawnServer(args, /Open Shopbell at (\S+)/);
    demo.api = new StandInClient(server.url);
  });
  test.beforeEach(() => demo.api.beginTest());
  test.afterEach(() => demo.api.clearFaults());
  test.afterAll(() => server?.stop());
  return demo;
}

export const button = (page: Page | Locator, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

export const choice = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Text on the screen in front. Screens behind it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

export const inDialog = (page: Page, name: string) => button(page.getByRole('dialog').last(), name);

export async function openFromMore(page: Page, row: string) {
  await tab(page, 'More').click();
  await button(page, row).click();
}
