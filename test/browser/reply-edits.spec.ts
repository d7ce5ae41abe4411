import { TEST_PASSWORD } from '../../dev/stand-in/test-logins';
import { button, expect, field, ownDemo, shown, tab, test } from '../helpers/browser';
import {
  camille,
  editor,
  FRENCH_REPLY,
  holdRequests,
  openDrafted,
  row,
  sendButton,
} from '../helpers/inbox';

const demo = ownDemo();
const failSaves = () => demo.api.addFault({ target: 'api', method: 'PUT', path: '/draft$' });
const expectOnServer = (shop, text) =>
  expect.poll(async () => (await shop.detailOf(camille)).draft.text).toBe(text);

async function expectOnReopening(page, text) {
  await tab(page, 'Reviews').click();
  await row(page, camille).click();
  await expect(editor(page)).toHaveValue(text);
}

test('an edit survives leaving the screen at once', async ({ page }) => {
  const shop = await openDrafted(demo, page);
  await editor(page).fill(FRENCH_REPLY);
  await button(page, 'Back').click();
  await expectOnServer(shop, FRENCH_REPLY);
  await expectOnReopening(page, FRENCH_REPLY);
});

test('an edit survives a failing server and a killed app', async ({ page }) => {
  const shop = await openDrafted(demo, page);
  await failSaves();
  await editor(page).fill(FRENCH_REPLY);
  await expect(shown(page, 'Saved on this phone')).toBeVisible();

  await page.goto('about:blank');
  await demo.api.clearFaults();
  await demo.open(page);
  await expectOnServer(shop, FRENCH_REPLY);
  await expectOnReopening(page, FRENCH_REPLY);
});

test('an edit survives an expired session', async ({ page }) => {
  const shop = await openDrafted(demo, page);
  await failSaves();
  await editor(page).fill(FRENCH_REPLY);
  await expect(shown(page, 'Saved on this phone')).toBeVisible();
  await page.route(/\/(translate|auth\/refresh)$/, route =>
    route.fulfill({ status: 401, json: { code: 'unauthenticated', message: 'Expired' } }),
  );
  await button(page, 'Translate').click();

  await field(page, 'E-mail').fill(shop.email);
  await page.unrouteAll();
  await demo.api.clearFaults();
  await field(page, 'Password').fill(TEST_PASSWORD);
  await button(page, 'Log in').click();
  await expectOnServer(shop, FRENCH_REPLY);
  await expectOnReopening(page, FRENCH_REPLY);
});

test('Send carries the text on screen even when it could not be saved', async ({ page }) => {
  const shop = await openDrafted(demo, page);
  await failSaves();
  await editor(page).fill(FRENCH_REPLY);
  await sendButton(page).click();
  await expect.poll(shop.written).toEqual([{ externalId: 'camille', comment: FRENCH_REPLY }]);
});

test('offline, a review can be read and edited, but neither sent nor redrafted', async ({
  page,
  context,
}) => {
  const shop = await openDrafted(demo, page);
  await expect(sendButton(page)).toBeEnabled();
  await button(page, 'Back').click();
  await context.setOffline(true);
  await row(page, camille).click();
  await editor(page).fill(FRENCH_REPLY);
  await expect(shown(page, 'Saved on this phone')).toBeVisible();
  for (const name of ['Send in French', 'Draft reply', 'Shorter', 'Tell the AI', 'Translate'])
    await expect(button(page, name)).toBeDisabled();

  await context.setOffline(false);
  await expectOnServer(shop, FRENCH_REPLY);
  expect(await shop.written()).toEqual([]);
});

const THEIRS = 'Un grand merci de la part de toute notre équipe, Camille.';

for (const [pick, kept] of [
  ['Keep mine', FRENCH_REPLY],
  ['Use this one', THEIRS],
]) {
  test(`a conflict shows both texts, and “${pick}” settles it`, async ({ page }) => {
    const shop = await openDrafted(demo, page);
    const release = await holdRequests(page, /\/draft$/);
    await editor(page).fill(FRENCH_REPLY);
    await shop.editElsewhere(camille, THEIRS);
    release();

    await expect(shown(page, THEIRS)).toBeVisible();
    await expect(shown(page, FRENCH_REPLY)).toBeVisible();
    await expect(sendButton(page)).toBeDisabled();
    await button(page, pick).click();
    await expect(editor(page)).toHaveValue(kept);
    await expectOnServer(shop, kept);
  });
}
