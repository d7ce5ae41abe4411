import { TEST_PASSWORD } from '../../dev/stand-in/test-logins';
import {
  button,
  expect,
  field,
  inDialog,
  openFromMore,
  ownDemo,
  shown,
  tab,
  test,
} from '../helpers/browser';
import { storedOnDevice } from '../helpers/device-storage';
import { addFigureShop } from '../helpers/figure-shops';
import { expectNoOverflow } from '../helpers/overflow';
import { addStaff } from '../helpers/staff';

const demo = ownDemo();
const reviews = [{ externalId: 'a', stars: 5, author: 'Camille', comment: 'Lovely broth.' }];

async function logIn(page, email) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(TEST_PASSWORD);
  await button(page, 'Log in').click();
}

async function openSettings(page, name) {
  await openFromMore(page, 'Settings');
  await tab(page, name).click();
}

test('an owner invites staff through a mail failure, changes their shops and removes them', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const shop = await demo.api.addShop({ name: 'Honten' });
  const email = 'haruka.yamamoto.part.time.weekends@example.com';
  await demo.openAs(page, shop);
  await tab(page, 'More').click();
  await shop.owner.send('POST', '/shops', { name: 'Ekimae', industry: 'cafe' });
  await button(page, 'Staff').click();
  await expect(shown(page, 'No staff yet')).toBeVisible();

  await button(page, 'Invite staff').click();
  await field(page, 'E-mail').fill(email);
  await page.getByRole('switch', { name: 'Reviews' }).click();
  await button(page, 'Send invitation').click();
  await expect(shown(page, 'Choose at least one permission')).toBeVisible();
  await page.getByRole('switch', { name: 'Menu' }).click();
  await demo.api.addFault({ target: 'smtp', times: 1 });
  await button(page, 'Send invitation').click();
  await expect(shown(page, 'E-mail not sent')).toBeVisible();
  await button(page, 'Resend').click();
  await expect(shown(page, /^Invited$/)).toBeVisible();
  expect(await demo.api.mailTo(email)).toHaveLength(1);
  await expectNoOverflow(page);

  await button(page, /^haruka/).click();
  await page.getByRole('switch', { name: 'Posts' }).click();
  await button(page, 'Add another shop').click();
  await page.getByRole('radio', { name: 'Ekimae' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /^haruka/)).toContainText(/Posts · Menu.*Also at Ekimae/);

  await button(page, `Remove: ${email}`).click();
  await button(page, 'Remove').click();
  await expect(shown(page, 'No staff yet')).toBeVisible();
});

test('a new person accepts with the code, loses their grant, and deletes their account', async ({
  page,
}) => {
  const { owner, shopId } = await demo.api.addShop({ name: 'Honten', reviews });
  const member = { email: 'aki@example.com', grants: [{ shopId, permissions: ['reviews'] }] };
  await owner.send('POST', `/shops/${shopId}/staff`, member);
  await demo.open(page);
  await button(page, 'I have an invitation').click();
  await field(page, 'E-mail').fill('ben@example.com');
  await field(page, '6-digit code').fill(await demo.api.lastCodeFor(member.email));
  await field(page, 'New password').fill('correct horse');
  await button(page, 'Accept and log in').click();
  await expect(shown(page, 'This code is wrong or has expired.')).toBeVisible();
  await field(page, 'E-mail').fill(member.email);
  await button(page, 'Accept and log in').click();
  await expect(shown(page, /1 review is waiting/)).toBeVisible();

  await owner.send('DELETE', `/shops/${shopId}/staff`, member);
  await tab(page, 'Reviews').click();
  await expect(shown(page, 'Ask the owner for access')).toBeVisible();

  await button(page, 'Delete account').click();
  await field(page, 'Retype your e-mail').fill(member.email);
  await button(page, 'Delete my account').click();
  await expect(button(page, 'Log in')).toBeVisible();
});

test('an owner with no shop declines one invitation and accepts another', async ({ page }) => {
  const login = { email: 'chie@example.com', password: TEST_PASSWORD };
  await demo.api.send('POST', '/auth/signup', login);
  await demo.api.send('POST', '/auth/confirm', {
    ...login,
    code: await demo.api.lastCodeFor(login.email),
  });
  for (const name of ['Honten', 'Unwanted']) {
    const { owner, shopId } = await demo.api.addShop({ name });
    await owner.send('POST', `/shops/${shopId}/staff`, {
      ...login,
      grants: [{ shopId, permissions: ['posts'] }],
    });
  }
  await demo.openAs(page, login);
  await button(page, 'Decline').first().click();
  await inDialog(page, 'Decline').click();
  await expect(shown(page, 'Unwanted')).toHaveCount(0);
  await button(page, 'Accept').click();
  await expect(page.getByRole('tab')).toHaveText(['Home', 'Posts', 'More']);
  await expect(button(page, /Honten/)).toBeVisible();
});

test('an owner logs other devices out, writes to support, and deletes everything', async ({
  page,
}) => {
  const shop = await demo.api.addShop({ name: 'Honten' });
  await demo.openAs(page, shop);
  await openSettings(page, 'Devices');
  await expect(shown(page, 'This device')).toBeVisible();
  await button(page, 'Log out of other devices').click();
  await inDialog(page, 'Log out of other devices').click();
  await expect(shown(page, 'Test token')).toHaveCount(0);
  await expect.poll(async () => (await shop.owner.send('GET', '/me')).status).toBe(401);

  await tab(page, 'Contact').click();
  await field(page, 'Message').fill('How do I add a second shop?');
  await demo.api.addFault({ target: 'smtp', times: 1 });
  await button(page, 'Send to support').click();
  await expect(shown(page, 'The e-mail could not be sent')).toBeVisible();
  await button(page, 'Send to support').click();
  await expect(field(page, 'Message')).toHaveValue('');
  expect((await demo.api.mailTo('support@shopbell.test'))[0].text).toContain('a second shop?');

  await tab(page, 'Delete account').click();
  await field(page, 'Retype your e-mail').fill('other@example.com');
  await button(page, 'Delete my account').click();
  await expect(shown(page, 'This isn’t the address of this account.')).toBeVisible();
  await field(page, 'Retype your e-mail').fill(shop.email);
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('dialog').last()).toContainText(/Delete your shop too.*Honten/);
  await expect.poll(() => storedOnDevice(page)).toContain('Honten');
  await button(page, 'Delete everything').click();
  await expect(button(page, 'Log in')).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).not.toMatch(new RegExp(`Honten|${shop.email}`));
  await logIn(page, shop.email);
  await expect(shown(page, 'The e-mail address or password is wrong.')).toBeVisible();
});

test('logout warns of a draft that is only on this phone, and then clears it', async ({ page }) => {
  await demo.openAs(page, await demo.api.addShop({ reviews }));
  await button(page, 'Answer').click();
  await demo.api.addFault({ target: 'api', method: 'PUT', path: '/draft$', status: 500 });
  await page.getByRole('textbox').fill('Half a thought');
  await expect.poll(() => storedOnDevice(page)).toContain('Half a thought');
  await button(page, 'Back').click();
  await openFromMore(page, 'Log out');
  await expect(shown(page, '1 draft is saved only on this phone')).toBeVisible();
  await inDialog(page, 'Log out').click();
  await expect(button(page, 'Log in')).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).not.toContain('Half a thought');
});

const loaded = page => expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

/** Opens an inner screen, lets it load, and comes back. */
async function visit(page, name) {
  await button(page, name).click();
  await button(page, 'Back').waitFor();
  await loaded(page);
  await button(page, 'Back').click();
}

const walks = {
  reviews: {
    tabs: ['Reviews'],
    async walk(page) {
      await tab(page, 'Reviews').click();
      await visit(page, /Camille/);
    },
  },
  posts: {
    tabs: ['Posts'],
    async walk(page) {
      await tab(page, 'Posts').click();
      await visit(page, 'New');
    },
  },
  'shopInfo.menu': {
    rows: ['Menu'],
    async walk(page) {
      await button(page, 'Menu').click();
      await visit(page, 'Bulk entry');
    },
  },
  analytics: {
    tabs: ['Analytics'],
    async walk(page) {
      await tab(page, 'Analytics').click();
      await visit(page, 'See the full simulation');
      await page.getByRole('radio', { name: 'Reviews' }).click();
      await expect(shown(page, '5 stars')).toBeVisible();
      await expect(button(page, /^5 stars/)).toHaveCount(0);
      for (const name of ['MEO', 'AIO', 'Improve']) {
        await tab(page, name).click();
        await loaded(page);
      }
    },
  },
};

for (const [permission, { tabs = [], rows = [], walk }] of Object.entries(walks)) {
  test(`staff with only ${permission} are offered only that, and refused nothing`, async ({
    page,
  }) => {
    const refused = [];
    page.on('response', response => response.status() === 403 && refused.push(response.url()));
    const shop = await addFigureShop(demo.api, 'full', { name: 'Honten' });
    await demo.openAs(page, await addStaff(demo.api, shop, [permission]));

    await expect(page.getByRole('tab')).toHaveText(['Home', ...tabs, 'More']);
    await expect(shown(page, 'Rating goal')).toBeVisible();
    await expect(page.getByText(/^Calls$/)).toHaveCount(permission === 'analytics' ? 1 : 0);
    await visit(page, /^Notifications/);

    await tab(page, 'More').click();
    await expect(page.getByRole('button')).toHaveText([
      /Honten/,
      'AI consultation',
      ...rows,
      'Settings',
      'Log out',
    ]);
    await visit(page, 'AI consultation');
    await button(page, 'Settings').click();
    await expect(page.getByRole('tab')).toHaveText([
      'Language',
      'Devices',
      'Contact',
      'Delete account',
    ]);
    await button(page, 'Back').click();

    await walk(page);
    await loaded(page);
    expect(refused).toEqual([]);
  });
}
