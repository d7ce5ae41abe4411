import { agencyBuilder } from '../helpers/agencies';
import { button, expect, field, openFromMore, ownDemo, shown, tab, test } from '../helpers/browser';
import { addFigureShop } from '../helpers/figure-shops';
import { camille, row } from '../helpers/inbox';
import { addStaff } from '../helpers/staff';

const demo = ownDemo();

const grants = {
  reviews: {
    tabs: ['Reviews'],
    async work(page, { shopId }) {
      await tab(page, 'Reviews').click();
      await row(page, camille).first().click();
      await button(page, 'Translate').click();
      await button(page, 'Send in French').click();
      await expect
        .poll(async () => (await demo.api.readGoogle(shopId)).replyWrites)
        .toHaveLength(1);
    },
  },
  posts: {
    tabs: ['Posts'],
    async work(page, { shopId }) {
      await tab(page, 'Posts').click();
      await button(page, 'Write a post').click();
      await button(page, 'Draft with AI').click();
      await button(page, 'Publish now').click();
      await expect.poll(async () => (await demo.api.readGoogle(shopId)).posts).toHaveLength(1);
    },
  },
  'shopInfo.menu': {
    tabs: [],
    async work(page, { shopId }) {
      await openFromMore(page, 'Menu');
      await button(page, 'Add an item').click();
      await field(page, 'Name').fill('Tea');
      await field(page, 'Price').fill('300');
      await button(page, 'Save').click();
      await button(page, 'Approve and send to Google').click();
      await expect.poll(async () => (await demo.api.readGoogle(shopId)).menu).toHaveLength(1);
    },
  },
  analytics: {
    tabs: ['Analytics'],
    async work(page) {
      await tab(page, 'Analytics').click();
      await field(page, 'Conversion').fill('29');
      await button(page, 'Save for this shop').click();
      await expect(button(page, 'Save for this shop')).toHaveCount(0);
      for (const name of ['MEO', 'AIO', 'Improve']) await tab(page, name).click();
      await expect(shown(page, /to improve/)).toBeVisible();
    },
  },
};

for (const [grant, { tabs, work }] of Object.entries(grants)) {
  test(`staff with ${grant} alone do that job, and are offered no other`, async ({ page }) => {
    const shop = await addFigureShop(demo.api, 'full');
    await demo.api.changeGoogle(shop.shopId, { reviews: [camille] });
    await demo.api.settle();
    const refused = [];
    page.on('response', answer => answer.status() === 403 && refused.push(answer.url()));
    await demo.openAs(page, await addStaff(demo.api, shop, [grant]));

    await expect(page.getByRole('tab')).toHaveText(['Home', ...tabs, 'More']);
    await expect(shown(page, 'Rating goal')).toBeVisible();
    await expect(shown(page, /^Estimated sales/)).toHaveCount(grant === 'analytics' ? 1 : 0);
    await tab(page, 'More').click();
    await expect(button(page, 'Settings')).toBeVisible();
    await expect(button(page, /^(Basic info|Keywords|Staff|Surveys|To-dos)$/)).toHaveCount(0);
    await expect(button(page, 'Menu')).toHaveCount(grant === 'shopInfo.menu' ? 1 : 0);

    await work(page, shop);
    expect(refused).toEqual([]);
  });
}

test('a sub-agency sees and enters its own shops alone, and its parent sees both', async ({
  page,
}) => {
  const agencies = agencyBuilder(demo.api);
  const entries = page.getByTestId('directory-row');
  await demo.api.settle('2026-06-01T03:00Z');
  const parent = await agencies.addAgency();
  const north = await agencies.addSubAgency(parent.agency);
  await demo.api.settle('2026-06-01T03:01Z');
  await agencies.addClient(north.client);

  await demo.openAs(page, north);
  await expect(entries).toHaveText([/Kissa/]);
  await button(page, 'Proxy login').click();
  await expect(button(page, 'Continue with Google')).toBeVisible();
  await button(page, 'End proxy').click();
  await expect(entries).toHaveText([/Kissa/]);

  await demo.openAs(page, parent.agent);
  await expect(entries).toHaveText([/Kissa.*North/s, /Suzuya/]);
});
