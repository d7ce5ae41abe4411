import { randomUUID } from 'node:crypto';
import { button, field, ownDemo, tab } from '../helpers/browser';
import { tour } from '../helpers/screenshots';

const demo = ownDemo();

tour('from sign-up through setup', async ({ page, snap, t }) => {
  const email = `aki.${randomUUID().slice(0, 4)}@example.com`;
  const tap = key => button(page, t(key)).click();

  await demo.open(page);
  await button(page, t('auth.logIn')).waitFor();
  await snap('auth-welcome');
  await tap('auth.forgot');
  await field(page, t('common.email')).fill(email);
  await snap('auth-reset');
  await tap('auth.reset.sendCode');
  await tap('auth.reset.submit');
  await snap('auth-new-password');

  await demo.open(page);
  await tap('auth.createAccount');
  await field(page, t('common.email')).fill(email);
  await field(page, t('auth.password')).fill('correct horse');
  await snap('auth-sign-up');
  await tap('auth.signUp');
  await button(page, t('auth.confirm.submit')).waitFor();
  await field(page, t('auth.code.label', { digits: 6 })).fill(await demo.api.lastCodeFor(email));
  await snap('auth-confirm');
  await tap('auth.confirm.submit');

  await button(page, t('common.continue')).waitFor();
  await snap('setup-1-language');
  await tap('common.continue');
  await field(page, t('shops.name')).fill('Menya Kaede');
  await page.getByRole('button', { name: t('shops.industry') }).click();
  await snap('setup-2-industry');
  await page.getByRole('radio', { name: t('shops.industries.restaurant') }).click();
  await snap('setup-2-shop');
  await tap('common.continue');
  await button(page, t('setup.connect.action')).waitFor();
  await snap('setup-3-connect');
  await tap('setup.connect.action');
  await page.locator('button[value=deny]').click();
  await button(page, t('common.retry')).waitFor();
  await snap('setup-3-retry');
  await tap('common.retry');
  await page.locator('button[value=allow]').click();
  await page.getByRole('radio').waitFor();
  await snap('setup-4-location');
  await tap('setup.location.action');
  await page.getByRole('checkbox').first().click();
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await snap('setup-5-keywords');
  await tap('setup.keywords.finish');

  await tab(page, t('common.tabs.More')).click();
  await snap('more');
  await page.getByRole('button', { name: email }).click();
  await snap('shop-switcher');
  await tap('common.close');
  await tap('auth.logOut.action');
  await snap('log-out');
  await tap('common.cancel');
  await tap('shops.details');
  await snap('shop-profile');
});
