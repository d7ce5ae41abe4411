import { button, field, ownDemo, tab } from '../helpers/browser';
import { tour } from '../helpers/screenshots';
import { addStaff } from '../helpers/staff';

const demo = ownDemo();

tour('staff and account settings', async ({ page, snap, t }) => {
  const tap = key => button(page, t(key)).click();
  const shop = await demo.api.addShop({ name: 'Menya Kaede' });
  await demo.openAs(page, shop);
  await tab(page, t('common.tabs.More')).click();
  await shop.owner.send('POST', '/shops', { name: 'Kaede Ekimae', industry: 'restaurant' });
  await tap('more.rows.Staff');
  await page.getByText(t('staff.empty.title')).waitFor();
  await snap('staff-empty');

  const { email } = await addStaff(demo.api, shop, ['reviews', 'shopInfo.menu']);
  await tap('staff.invite');
  await field(page, t('common.email')).fill(`haruka.${shop.shopId.slice(0, 4)}@example.com`);
  await snap('staff-invite');
  await demo.api.addFault({ target: 'smtp', times: 1 });
  await tap('staff.sendInvite');
  await button(page, new RegExp(`^${email}`)).click();
  await tap('staff.addShop');
  await page.getByRole('radio').click();
  await snap('staff-edit');
  await tap('common.save');
  await page.getByText(t('staff.alsoAt', { shops: 'Kaede Ekimae' })).waitFor();
  await snap('staff');

  await tap('common.back');
  await tap('more.rows.Settings');
  await page
    .getByRole('alert')
    .filter({ hasText: t('invites.sent') })
    .waitFor({ state: 'detached' });
  for (const name of ['language', 'devices', 'contact', 'deletion']) {
    await tab(page, t(`more.settingsTabs.${name}`)).click();
    await snap(`account-${name}`);
  }
  await field(page, t('account.deletion.retype')).fill(shop.email);
  await tap('account.deletion.submit');
  await button(page, t('account.deletion.shops.confirm')).waitFor();
  await snap('account-deletion-shops');
});

tour('invitations', async ({ page, snap, t }) => {
  await demo.open(page);
  await button(page, t('invites.haveOne')).click();
  await snap('invite-accept');

  const shop = await demo.api.addShop({ name: 'Menya Kaede' });
  const { owner, shopId } = await demo.api.addShop({ name: 'Kissa Hinata' });
  const { email } = await addStaff(demo.api, shop, ['shopInfo.menu']);
  const grants = [{ shopId, permissions: ['reviews', 'posts'] }];
  await owner.send('POST', `/shops/${shopId}/staff`, { email, grants });
  await demo.openAs(page, { email });
  await button(page, t('invites.accept')).waitFor();
  await snap('invite-on-home');

  await shop.owner.send('DELETE', `/shops/${shop.shopId}/staff`, { email });
  await page.reload();
  await page.getByRole('heading', { name: t('invites.waiting') }).waitFor();
  await snap('invite-without-shop');
  await button(page, t('invites.decline.action')).click();
  await button(page.getByRole('dialog'), t('invites.decline.action')).click();
  await page.getByText(t('shops.none.title')).waitFor();
  await snap('staff-without-shop');
  await button(page, t('more.settingsTabs.deletion')).click();
  await snap('account-deletion-sheet');
});
