import AxeBuilder from '@axe-core/playwright';
import { displayLanguages } from '@shopbell/shared/languages';
import { i18n } from '../../i18n';
import { expect, test } from './browser';

const regions = { ja: 'JP', en: 'US', es: 'ES' };

const variants = [
  ...displayLanguages.flatMap(language => [
    { name: `${language}-390`, language, viewport: { width: 390, height: 844 } },
    { name: `${language}-320`, language, viewport: { width: 320, height: 640 } },
  ]),
  { name: 'dark', language: 'en', colorScheme: 'dark' },
];

const ANIMATIONS_END = 400;

const hiddenHeight = () =>
  Math.max(
    0,
    ...[...document.querySelectorAll('#app div:not([aria-hidden="true"] *)')]
      .filter(box => getComputedStyle(box).overflowY === 'auto')
      .map(box => box.scrollHeight - box.clientHeight),
  );

const smallTargets = () =>
  [...document.querySelectorAll('button, [role=radio], [role=checkbox], [role=tab], [role=link]')]
    .filter(
      ({ offsetWidth, offsetHeight }) => offsetWidth && Math.min(offsetWidth, offsetHeight) < 44,
    )
    .map(target => target.ariaLabel ?? target.textContent);

/**
 * Walks through screens in every language and width. `snap(name)` saves screenshots/<variant>/<name>.png
 * and checks accessibility; with `whole`, the window first grows to show all that scrolls.
 */
export function tour(title: string, walk) {
  for (const { name: variant, language, ...options } of variants) {
    test.describe(variant, () => {
      test.use({ ...options, locale: `${language}-${regions[language]}` });
      test(title, ({ page }) => {
        async function snap(name: string, { whole = false } = {}) {
          const size = page.viewportSize();
          await page.waitForTimeout(ANIMATIONS_END);
          if (whole)
            await page.setViewportSize({
              ...size,
              height: size.height + (await page.evaluate(hiddenHeight)),
            });
          await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
          await page.setViewportSize(size);
          expect.soft(await page.evaluate(smallTargets), `under 44 points in ${name}`).toEqual([]);
          if (variant === 'en-390' || variant === 'dark')
            expect.soft(await seriousFindings(page), name).toEqual([]);
        }
        return walk({ page, snap, language, t: i18n.getFixedT(language) });
      });
    });
  }
}

async function seriousFindings(page) {
  // Reaching a scrolling area by keyboard is a matter for the web, not for a phone.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}
