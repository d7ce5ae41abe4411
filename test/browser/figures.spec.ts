import { displayLanguages } from '@shopbell/shared/languages';
import { i18n } from '../../i18n';
import { button, expect, ownDemo, shown, tab, test } from '../helpers/browser';
import { addFigureShop } from '../helpers/figure-shops';
import { expectNoOverflow, findOverflow } from '../helpers/overflow';

const demo = ownDemo();

/** The routes tile and the sales on Home, then the views and the estimate of the last month. */
const expected = {
  new: {
    en: ['0 total · –', '¥0', '0', '¥0'],
    ja: ['累計 0 · –', '￥0', '0', '￥0'],
    es: ['Total 0 · –', '0 JPY', '0', '0 JPY'],
  },
  'first-of-month': {
    en: ['Last month 348', '¥167,040', '14,000', '¥161,280'],
    ja: ['先月 348', '￥167,040', '14,000', '￥161,280'],
    es: ['Mes pasado: 348', '167.040 JPY', '14.000', '161.280 JPY'],
  },
  full: {
    en: ['+240', '¥115,200', '13,500', '¥155,520'],
    ja: ['+240', '￥115,200', '13,500', '￥155,520'],
    es: ['+240', '115.200 JPY', '13.500', '155.520 JPY'],
  },
  huge: {
    en: ['+10.4M', '¥4,977,792,000', '583,335,000', '¥6,720,019,200'],
    ja: ['+1,040万', '￥4,977,792,000', '583,335,000', '￥6,720,019,200'],
    es: ['+10,4 M', '4.977.792.000 JPY', '583.335.000', '6.720.019.200 JPY'],
  },
};

for (const language of displayLanguages) {
  test.describe(language, () => {
    test.use({ locale: language });
    const t = i18n.getFixedT(language);

    for (const [kind, figures] of Object.entries(expected)) {
      test(`a ${kind} shop's figures are right, and none is cut off`, async ({ page }) => {
        const [routes, monthSales, views, estimate] = figures[language];
        const card = name => page.getByRole('button', { name: new RegExp(`^${name}`) });
        const figure = text =>
          shown(page, text)
            .and(page.getByText(text, { exact: true }))
            .first();

        await demo.openAs(page, await addFigureShop(demo.api, kind));
        await expect(card(t('home.tiles.routes'))).toContainText(routes);
        await expect(card(t('simulation.estimate'))).toContainText(monthSales);
        await expect(shown(page, t('home.monthPending'))).toHaveCount(
          Number(kind === 'first-of-month'),
        );
        await expectNoOverflow(page);

        await tab(page, t('common.tabs.Analytics')).click();
        await expect(button(page, t('simulation.open'))).toBeVisible();
        await expect(figure(views)).toBeVisible();
        await expectNoOverflow(page);

        await button(page, t('simulation.open')).click();
        await expect(shown(page, t('simulation.caveat'))).toBeVisible();
        await expect(figure(estimate)).toBeVisible();
        await expectNoOverflow(page);

        await button(page, t('common.back')).click();
        await page.getByRole('radio', { name: t('analytics.subjects.reviews') }).click();
        await expect(
          page.getByRole('img', { name: t('analytics.subjects.reviews') }),
        ).toBeVisible();
        await expectNoOverflow(page);
      });
    }
  });
}

test('the overflow check finds text that is cut short or spills out', async ({ page }) => {
  await page.setContent(`<div id="app" style="width: 60px">
    <div>fits</div>
    <div style="overflow: hidden; white-space: nowrap">cut short by its box</div>
    <div style="display: flex"><div>123,456,789,000</div></div>
  </div>`);
  expect(await page.evaluate(findOverflow)).toEqual(['cut short by its box', '123,456,789,000']);
});
