import { profile as kyoto } from '../../dev/seed/kyoto/profile';
import { profile as madrid } from '../../dev/seed/madrid/profile';
import { button, expect, field, ownDemo, tab } from '../helpers/browser';
import { expectNoOverflow } from '../helpers/overflow';
import { tour } from '../helpers/screenshots';

const demo = ownDemo();

const pasted = {
  ja: '塩ラーメン\u3000９００円\n唐揚げ、550円、5個入り\n本日の一杯 時価',
  en: 'Shio ramen 900\nGyoza, ¥1,200, six pieces\nSet 2 1400',
  es: 'Tostada 350\nTortilla, 1.200, ración\nMenú 2 1400',
};

async function start({ page, snap, t, language }, options, byGoogle = {}) {
  const shop = await demo.api.addShop({ language, ...options });
  await demo.api.changeGoogle(shop.shopId, byGoogle);
  await shop.owner.send('POST', `/shops/${shop.shopId}/listing/refresh`, {});
  await demo.openAs(page, shop);
  await tab(page, t('common.tabs.More')).click();
  const tap = key =>
    button(page, new RegExp(`^${t(key)}`))
      .first()
      .click();
  async function visit(key, name, { whole = false, stay = false } = {}) {
    await tap(key);
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
    await snap(name, { whole });
    await expectNoOverflow(page);
    if (!stay) await tap('common.back');
  }
  return { tap, visit };
}

tour('listing', async context => {
  const { page, snap, t, language } = context;
  const specialDays = [
    { date: '2099-05-05', closed: true, periods: [] },
    { date: '2099-12-31', closed: false, periods: [{ open: '18:00', close: '02:00' }] },
  ];
  const { tap, visit } = await start(
    context,
    {
      listing: { hours: kyoto.listing.hours, website: madrid.listing.website, specialDays },
      menu: (language === 'ja' ? kyoto : madrid).menu,
    },
    { googleEdits: { hours: madrid.listing.hours, openStatus: 'closedTemporarily' } },
  );
  await visit('more.rows.ChangeAlerts', 'listing-alerts', { whole: true });
  await visit('more.rows.BasicInfo', 'listing-basic-info', { whole: true, stay: true });
  await visit('listing.fields.phone', 'listing-phone');
  await visit('listing.fields.openStatus', 'listing-status');
  await visit('listing.fields.address', 'listing-address', { whole: true });
  await tap('listing.fields.category');
  await page.getByRole('searchbox').fill(language === 'ja' ? 'ラ' : 'r');
  await expect(page.getByRole('radio').first()).toBeVisible();
  await snap('listing-category');
  await tap('common.back');
  await visit('listing.fields.hours', 'listing-hours');
  await visit('listing.fields.specialDays', 'listing-special-days', { stay: true });
  await button(page, /2099.*:00/).click();
  await snap('listing-special-day');
  await tap('common.close');
  await tap('common.back');

  await tap('listing.fields.description');
  await tap('listing.description.suggest');
  await expect(button(page, t('listing.description.use'))).toBeVisible();
  await snap('listing-description', { whole: true });
  await tap('common.back');

  await tap('more.rows.Menu');
  await tap('menu.bulk.title');
  await field(page, t('menu.bulk.label')).fill(pasted[language]);
  await snap('menu-bulk', { whole: true });
  await field(page, t('menu.bulk.label')).fill(pasted[language].split('\n')[0]);
  await button(page, t('menu.bulk.add', { count: 1 })).click();
  await expect(button(page, t('listing.approve'))).toBeVisible();
  await snap('menu');
  await tap('menu.add');
  await visit('common.save', 'menu-item', { stay: true });
});

tour('listing, empty', async context => {
  const { tap, visit } = await start(context, { menuKind: 'none' });
  await visit('more.rows.ChangeAlerts', 'listing-alerts-empty');
  await visit('more.rows.Menu', 'menu-empty');
  await tap('more.rows.BasicInfo');
  await visit('listing.fields.specialDays', 'listing-special-days-empty');
});
