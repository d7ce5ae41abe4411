import { agencyBuilder } from '../helpers/agencies';
import {
  button,
  choice,
  expect,
  field,
  openFromMore,
  ownDemo,
  shown,
  tab,
  test,
} from '../helpers/browser';
import { addInbox, hannah } from '../helpers/inbox';

const demo = ownDemo();

const inTokyo = (time: string) => demo.api.settle(`2026-03-10T${time}+09:00`);

async function answer(page, label: 'Cancel' | 'Discard') {
  const question = page.getByRole('dialog', { name: 'Discard your changes?' });
  await button(question, label).click();
  await expect(question).toHaveCount(0);
}

test('another shop’s notification asks before it closes a sheet with typed text', async ({
  page,
}) => {
  // The preview draws the tray beside the phone.
  await page.setViewportSize({ width: 1000, height: 900 });
  await inTokyo('12:00');
  const kissa = await addInbox(demo, { name: 'Kissa Hinata' });
  await inTokyo('12:01');
  await demo.openAs(page, await addInbox(demo, { ownerId: kissa.userId }));
  async function tapNewReview(externalId: string) {
    await kissa.changeAtGoogle({ ...hannah, externalId });
    await demo.api.settle();
    // A phone's banner lies over an open sheet, where the preview's tray lies under it.
    await page.getByText('Tap', { exact: true }).dispatchEvent('click');
  }

  await openFromMore(page, 'Menu');
  await button(page, 'Add an item').click();
  await field(page, 'Name').fill('Shoyu ramen');
  await tapNewReview('first');
  await answer(page, 'Cancel');
  await expect(field(page, 'Name')).toHaveValue('Shoyu ramen');

  await tapNewReview('second');
  await answer(page, 'Discard');
  await expect(shown(page, hannah.comment)).toBeVisible();
});

test('starting and ending a proxy, and logging out, ask about an unsaved form', async ({
  page,
}) => {
  const { agent } = await agencyBuilder(demo.api).addAgency();
  await demo.openAs(page, agent);
  await tab(page, 'Skin').click();
  await field(page, 'Subtitle').fill('At your service');
  await tab(page, 'Shops').click();
  await button(page, 'Account').click();
  await button(page, 'Log out').click();
  await expect(shown(page, 'has unsaved changes')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Close').click();

  await button(page, 'Proxy login').click();
  await answer(page, 'Cancel');
  await tab(page, 'Skin').click();
  await expect(field(page, 'Subtitle')).toHaveValue('At your service');
  await tab(page, 'Shops').click();
  await button(page, 'Proxy login').click();
  await answer(page, 'Discard');

  await openFromMore(page, 'Shop profile');
  await field(page, 'Shop name').fill('Suzuya Honten');
  await button(page, 'End proxy').click();
  await answer(page, 'Cancel');
  await expect(field(page, 'Shop name')).toHaveValue('Suzuya Honten');
  await button(page, 'End proxy').click();
  await answer(page, 'Discard');
  await expect(tab(page, 'Shops')).toBeVisible();
});

test('closing setup asks about a typed name', async ({ page }) => {
  await demo.openAs(page, await addInbox(demo, {}));
  await button(page, /Suzuya/).click();
  await button(page, 'Add a shop').click();
  await field(page, 'Shop name').fill('Kissa Hinata');
  await button(page, 'Close').click();
  await answer(page, 'Cancel');
  await expect(field(page, 'Shop name')).toHaveValue('Kissa Hinata');
  await button(page, 'Close').click();
  await answer(page, 'Discard');
  await expect(tab(page, 'Home')).toBeVisible();
});

test('a shop that is added elsewhere does not take the place of the one on screen', async ({
  page,
  context,
}) => {
  await inTokyo('12:00');
  const suzuya = await addInbox(demo, {});
  await page.clock.install();
  await demo.openAs(page, suzuya);
  await button(page, /Suzuya/).click();

  await context.setOffline(true);
  await inTokyo('12:01');
  await addInbox(demo, { name: 'Kissa Hinata', ownerId: suzuya.userId });
  await page.clock.fastForward('01:00');
  await context.setOffline(false);
  await expect(choice(page, /Kissa Hinata/)).not.toBeChecked();
  await expect(choice(page, /Suzuya/)).toBeChecked();
});
