import { agencyBuilder, newAddress } from '../helpers/agencies';
import { button, ownDemo, tab } from '../helpers/browser';
import { camille, hannah, mori } from '../helpers/inbox';
import { tour } from '../helpers/screenshots';

const demo = ownDemo();

const names = {
  ja: {
    shop: '麺屋 すずや',
    client: 'ヘアサロン ひなた 四条烏丸店',
    subAgency: '関西パートナーズ',
  },
  en: {
    shop: 'Suzuya Ramen',
    client: 'Harbour Street Hair Studio',
    subAgency: 'Northern Partners',
  },
  es: {
    shop: 'Café La Campana',
    client: 'Peluquería Lucía Chamberí',
    subAgency: 'Socios de Levante',
  },
};

tour('agency', async ({ page, snap, t, language }) => {
  const tap = key => button(page, t(key)).first().click();
  const open = name => tab(page, t(`agency.tabs.${name}`)).click();
  async function snapOverlay(name, way = 'common.close') {
    await snap(name);
    await tap(way);
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  const { addAgency, addClient, addColleague, addSubAgency } = agencyBuilder(demo.api);
  const { shop: name, client, subAgency } = names[language];
  const shop = await addAgency({ name, language, reviews: [camille, hannah, mori] });
  const { agency, agent, shopId } = shop;
  await demo.openAs(page, agent);
  await open('SubAgencies');
  await snap('agency-sub-agencies-empty');

  await addClient((await addSubAgency(agency, { name: subAgency })).client, { name: client });
  await addColleague(agency);
  await agency.send('POST', '/agency/sub-agencies', { name: 'Plaza Local', email: newAddress() });
  await agency.send('PUT', `/agency/shops/${shopId}/owner`, { email: newAddress() });
  await demo.api.addFault({ target: 'smtp' });
  await agency.send('POST', '/agency/users', { email: newAddress() });

  await page.reload();
  await page.getByText(client).waitFor();
  await snap('agency-shops', { whole: true });
  await tap('agency.shops.add');
  await snapOverlay('agency-shop-new');
  await button(page, t('agency.shops.owner')).last().click();
  await snapOverlay('agency-owner');
  await button(page, `${t('agency.removal.action')}: ${client}`).click();
  await snapOverlay('agency-shop-remove', 'common.cancel');
  await tap('agency.account');
  await snapOverlay('agency-account');
  await open('SubAgencies');
  await snap('agency-sub-agencies');
  await open('Users');
  await snap('agency-users');
  await open('Skin');
  await snap('agency-skin');

  await open('Shops');
  const proxyInto = text =>
    button(
      page.getByTestId('directory-row').filter({ hasText: text }),
      t('agency.proxy.start'),
    ).click();
  await proxyInto(client);
  await page.getByRole('heading', { name: t('setup.connect.title') }).waitFor();
  await snap('agency-proxy-setup');
  await tap('agency.proxy.end');
  await proxyInto(name);
  await page.getByText(t('agency.proxy.ended')).waitFor({ state: 'detached' });
  await snap('agency-proxy');

  await demo.openAs(page, shop);
  await button(page, t('agency.addressChange.enterCode')).waitFor();
  await snap('agency-address-change');
  await tap('agency.addressChange.enterCode');
  await snap('agency-address-code');
});
