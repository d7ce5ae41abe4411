import { agencyBuilder, newAddress } from '../helpers/agencies';
import {
  button,
  choice,
  expect,
  field,
  inDialog,
  ownDemo,
  shown,
  tab,
  test,
} from '../helpers/browser';
import { storedOnDevice } from '../helpers/device-storage';
import { camille, editor, FRENCH_REPLY, hannah, row } from '../helpers/inbox';
import { expectNoOverflow } from '../helpers/overflow';

const demo = ownDemo();

const inTokyo = (time: string) => demo.api.settle(`2026-03-10T${time}+09:00`);
const entries = page =>
  page
    .getByTestId('directory-row')
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
const entry = (page, text: string) => entries(page).filter({ hasText: text });

/** Answers an overlay, and waits until it has gone. */
async function answer(page, label: string) {
  await button(page.getByRole('dialog'), label).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function openConsole(page) {
  await inTokyo('12:00');
  const client = await agencyBuilder(demo.api).addAgency();
  await demo.openAs(page, client.agent);
  const arrive = review =>
    demo.api.changeGoogle(client.shopId, { reviews: [review] }).then(() => demo.api.settle());
  return { ...client, arrive };
}

test('an agency is notified of a review during its proxy, and not after', async ({ page }) => {
  const notified = page.getByTestId('notification-row').filter({ visible: true });
  const { arrive } = await openConsole(page);
  await button(page, 'Proxy login').click();
  await expect(tab(page, 'Home')).toBeVisible();
  await arrive(hannah);
  await button(page, 'Notifications, 1 new').click();
  await expect(notified).toHaveText([/new 5-star review/]);

  await button(page, 'End proxy').click();
  await expect(entry(page, 'Suzuya')).toContainText('1 unanswered');
  await arrive(camille);
  await button(page, 'Proxy login').click();
  await button(page, /^Notifications/).click();
  await expect(notified).toHaveText([/new 5-star review/]);

  await inTokyo('13:00');
  await page.reload();
  await expect(entry(page, 'Suzuya')).toContainText('2 unanswered');
  await expect(button(page, 'End proxy')).toHaveCount(0);
});

test('a proxy that is ended offline leaves only its unsynced draft, until logout', async ({
  page,
  context,
}) => {
  const { arrive } = await openConsole(page);
  await arrive(camille);
  await button(page, 'Proxy login').click();
  await tab(page, 'More').click();
  await expect(button(page, 'Settings')).toBeVisible();
  await expect(button(page, 'Log out')).toHaveCount(0);
  await tab(page, 'Reviews').click();
  await row(page, camille).click();
  await expect(button(page, 'Send in French')).toBeEnabled();
  const { proxy } = JSON.parse(await page.evaluate(() => localStorage.getItem('vault')));

  await context.setOffline(true);
  await editor(page).fill(FRENCH_REPLY);
  await button(page, 'End proxy').click();
  await expect(shown(page, 'Your unsaved edits stay on this phone')).toBeVisible();
  await expect(tab(page, 'Shops')).toBeVisible();
  const stored = await storedOnDevice(page);
  expect(stored).toContain(FRENCH_REPLY);
  for (const trace of [camille.author, camille.comment, proxy.accessToken])
    expect(stored).not.toContain(trace);

  await context.setOffline(false);
  await expect
    .poll(async () => (await demo.api.as(proxy.accessToken).send('GET', '/shops')).status)
    .toBe(401);
  await expect(entry(page, 'Suzuya')).toBeVisible();

  await button(page, 'Account').click();
  await button(page, 'Log out').click();
  await expect(shown(page, '1 draft is saved only on this phone')).toBeVisible();
  await inDialog(page, 'Log out').click();
  await expect(button(page, 'Log in')).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).not.toContain(FRENCH_REPLY);
});

test('an edit under a proxy outlives a killed app and a dead proxy, for its writer alone', async ({
  page,
}) => {
  const { arrive, agent, agency, owner, shopId } = await openConsole(page);
  await arrive(camille);
  const [{ id }] = (await owner.send('GET', `/shops/${shopId}/reviews`)).body.items;
  const onServer = async () => (await owner.send('GET', `/reviews/${id}`)).body.draft.text;
  const drafted = await onServer();
  async function openReview() {
    await tab(page, 'Reviews').click();
    await row(page, camille).click();
  }

  await demo.api.addFault({ target: 'api', method: 'PUT', path: '/draft$' });
  await button(page, 'Proxy login').click();
  await openReview();
  await editor(page).fill(FRENCH_REPLY);
  await expect.poll(() => storedOnDevice(page)).toContain(FRENCH_REPLY);
  await page.reload();
  await openReview();
  await expect(editor(page)).toHaveValue(FRENCH_REPLY);

  await inTokyo('14:00');
  await page.reload();
  await expect(tab(page, 'Shops')).toBeVisible();
  await demo.api.clearFaults();

  await demo.openAs(page, await agencyBuilder(demo.api).addColleague(agency));
  await button(page, 'Proxy login').click();
  await openReview();
  await expect(editor(page)).toHaveValue(drafted);
  expect(await onServer()).toBe(drafted);

  await demo.openAs(page, agent);
  await button(page, 'Proxy login').click();
  await expect.poll(onServer).toBe(FRENCH_REPLY);
});

test('a new shop outlives a failed invitation, and is linked to Google by proxy', async ({
  page,
}) => {
  await openConsole(page);
  await demo.api.addFault({ target: 'smtp' });
  await button(page, 'Add a shop').click();
  await field(page, 'Owner’s e-mail').fill(newAddress());
  await field(page, 'Shop name').fill('Kissa Hinata');
  await button(page, /^Industry/).click();
  await choice(page, 'Restaurant').click();
  await answer(page, 'Add and invite');
  const added = entry(page, 'Kissa Hinata');
  await expect(added).toContainText('E-mail not sent');
  await demo.api.clearFaults();
  await button(added, 'Resend').click();
  await expect(added).toContainText('Invited');
  await expectNoOverflow(page);

  await button(added, 'Proxy login').click();
  await button(page, 'Continue with Google').click();
  await button(page, 'Allow').click();
  await button(page, 'Connect this location').click();
  await expect(button(page, 'Finish setup')).toBeVisible();
  await button(page, 'End proxy').click();
  await expect(added).toContainText('Connected');

  await page.getByRole('searchbox').fill('hinata');
  await expect(entry(page, 'Suzuya')).toHaveCount(0);
  await button(added, 'Staff').click();
  await expect(page.getByRole('heading', { name: 'Staff', exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await button(added, 'Remove: Kissa Hinata').click();
  await answer(page, 'Remove');
  await expect(shown(page, 'Nothing matches your search.')).toBeVisible();
});

test('an agency manages its people and logs out, and an owner confirms a new address', async ({
  page,
}) => {
  const [wanted, colleague] = [newAddress(), newAddress()];
  const client = await openConsole(page);
  await button(page, 'Owner').click();
  await field(page, 'E-mail').fill(wanted);
  await answer(page, 'Ask to confirm');
  await expect(entries(page)).toContainText(`Awaiting confirmation: ${wanted}`);

  await tab(page, 'Sub-agencies').click();
  await button(page, 'Add a sub-agency').first().click();
  await field(page, 'Name').fill('Nroth');
  await field(page, 'First user’s e-mail').fill(newAddress());
  await answer(page, 'Add and invite');
  await button(page, 'Edit: Nroth').click();
  await field(page, 'Name').fill('North');
  await answer(page, 'Save');
  await expect(entries(page)).toHaveText([/North.*Invited/s]);

  await tab(page, 'Agency users').click();
  await button(page, 'Invite a user').click();
  await field(page, 'E-mail').fill(colleague);
  await answer(page, 'Send invitation');
  await button(page, `Remove: ${colleague}`).click();
  await answer(page, 'Remove');
  await expect(entries(page)).toHaveText([`${client.agent.email}You`]);

  await button(page, 'Account').click();
  await answer(page, 'Settings');
  await expect(page.getByRole('tab')).toHaveText([
    'Language',
    'Devices',
    'Contact',
    'Delete account',
  ]);
  await button(page, 'Back').click();
  await button(page, 'Account').click();
  await button(page, 'Log out').click();
  await button(page.getByRole('dialog', { name: 'Log out of this phone?' }), 'Log out').click();
  await expect(button(page, 'Log in')).toBeVisible();

  await demo.openAs(page, client);
  await button(page, 'Enter the code').click();
  await field(page, '6-digit code').fill(await demo.api.lastCodeFor(wanted));
  await answer(page, 'Change my address');
  await tab(page, 'More').click();
  await expect(shown(page, wanted)).toBeVisible();
});
