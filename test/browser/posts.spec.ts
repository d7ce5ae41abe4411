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
import { expectNoOverflow } from '../helpers/overflow';
import { plainPicture } from '../helpers/pictures';
import { addPostingShop, afterNoon } from '../helpers/posting-shop';

const demo = ownDemo();

// The phone is far from its shop, which is in Tokyo.
test.use({ timezoneId: 'America/Los_Angeles' });

const TEXT = 'Yuzu ramen is back.';
const editor = page => field(page, 'Post text');
const rows = page => page.getByTestId('post-row').filter({ visible: true });
const toggle = (page, name) => page.getByRole('switch', { name });

async function openPosts(page, options = {}) {
  await demo.api.settle(afterNoon());
  const shop = await addPostingShop(demo.api, options);
  await demo.openAs(page, shop);
  await tab(page, 'Posts').click();
  return shop;
}

async function choosePhoto(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

test('5 minutes ahead is refused; a later time, in the shop’s zone, is published', async ({
  page,
}) => {
  const shop = await openPosts(page);
  await button(page, 'Write a post').click();
  await expect(button(page, 'Publish now')).toBeDisabled();
  await editor(page).fill(TEXT);
  await button(page, 'Schedule').click();
  await page.getByLabel('Date', { exact: true }).fill('2027-03-10');
  const time = page.getByLabel('Time', { exact: true });
  await time.fill('12:05');
  await button(page, 'Schedule post').click();
  await expect(shown(page, 'Choose a time at least 10 minutes from now.')).toBeVisible();

  await time.fill('12:10');
  await button(page, 'Schedule post').click();
  await expect(rows(page)).toHaveText([/Scheduled.*12:10.*Yuzu/]);

  await rows(page).click();
  await expectNoOverflow(page);
  await button(page, 'Reschedule').click();
  await expect(time).toHaveValue('12:10');
  await time.fill('18:00');
  await button(page, 'Schedule post').click();
  await expect(rows(page)).toHaveText([/Scheduled.*6:00/]);

  await demo.api.settle('2027-03-10T18:00+09:00');
  expect(await shop.atGoogle()).toEqual([{ summary: TEXT, state: 'LIVE' }]);
});

test('a rejected post shows so and notifies; it is then reworded, edited and deleted', async ({
  page,
  context,
}) => {
  const shop = await openPosts(page, { rejectPosts: true });
  await button(page, 'New').click();
  await editor(page).fill('Call 075-000-0000.');
  await button(page, 'Publish now').click();
  await expect(rows(page)).toHaveText([/Rejected/]);

  await demo.api.settle();
  await demo.api.changeGoogle(shop.shopId, { rejectPosts: false });
  await tab(page, 'Home').click();
  await button(page, 'Notifications, 1 new').click();
  await page.getByTestId('notification-row').click();
  await expect(shown(page, 'gives no reason')).toBeVisible();
  await editor(page).fill('Yuzu ramne is back.');
  await button(page, 'Publish now').click();
  await expect(editor(page)).toBeHidden();
  await button(page, 'Back').click();
  await tab(page, 'Posts').click();
  await expect(rows(page)).toHaveText([/Published/]);

  await context.route('https://local.google.com/**', route => route.fulfill({ body: 'Google' }));
  const opened = context.waitForEvent('page');
  await button(page, 'Open on Google').click();
  await expect(await opened).toHaveURL((await shop.posts())[0].externalUrl);
  await (await opened).close();

  await rows(page).click();
  await editor(page).fill(TEXT);
  await button(page, 'Update on Google').click();
  await expect(shown(page, 'Updated on Google')).toBeVisible();
  expect(await shop.atGoogle()).toEqual([{ summary: TEXT, state: 'LIVE' }]);

  await button(page, 'Delete post').click();
  await inDialog(page, 'Delete').click();
  await expect(shown(page, 'No posts yet')).toBeVisible();
  expect(await shop.atGoogle()).toEqual([]);

  await page.reload();
  await button(page, /^Notifications/).click();
  await page.getByTestId('notification-row').click();
  await expect(page.getByRole('heading', { name: 'Post deleted' })).toBeVisible();
});

test('notes outlive a restart and a failed draft, and go out with a picture', async ({ page }) => {
  const shop = await openPosts(page, { keywords: ['homemade gyoza'] });
  await button(page, 'New').click();
  await editor(page).fill('Never mind.');
  await button(page, 'Back').click();
  await inDialog(page, 'Discard').click();
  await button(page, 'New').click();
  await expect(editor(page)).toHaveValue('');
  await editor(page).fill(TEXT);

  await demo.api.addFault({ target: 'ai' });
  await button(page, 'Draft with AI').click();
  await expect(shown(page, 'The AI could not be reached')).toBeVisible();
  await demo.api.clearFaults();
  await page.reload();
  await tab(page, 'Posts').click();
  await button(page, 'New').click();
  await expect(editor(page)).toHaveValue(TEXT);

  await button(page, 'Draft with AI').click();
  await expect(page.getByTestId('keyword-mark')).toHaveText(['homemade gyoza']);
  await button(page, 'Bring back my text').click();
  await expect(editor(page)).toHaveValue(TEXT);

  await page.evaluate(() => sessionStorage.setItem('photos-denied', 'yes'));
  await button(page, 'Choose a photo').click();
  await expect(shown(page, 'isn’t allowed to see your photos')).toBeVisible();
  await button(page, 'Open Settings').click();
  await choosePhoto(page, Buffer.from('Not a picture'));
  await expect(shown(page, 'can’t be read as a photo')).toBeVisible();
  await choosePhoto(page, await plainPicture().jpeg().toBuffer());
  await button(page, 'Remove the picture').click();

  await expect(toggle(page, 'AI illustration')).not.toBeChecked();
  await toggle(page, 'AI illustration').click();
  await field(page, 'Headline').fill('Yuzu is back');
  await demo.api.addFault({ target: 'ai', path: 'images', times: 1 });
  await button(page, 'Create illustration').click();
  await expect(shown(page, 'The illustration could not be made.')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(button(page, 'Remove the picture')).toBeVisible();
  await expectNoOverflow(page);

  await button(page, 'Publish now').click();
  await expect(rows(page)).toHaveText([/Published/]);
  const [{ imageKind, imageUrl }] = await shop.posts();
  expect(imageKind).toBe('illustration');
  expect(await shop.atGoogle()).toEqual([{ summary: TEXT, state: 'LIVE', imageUrl }]);
  await button(page, 'New').click();
  await expect(editor(page)).toHaveValue('');
});

test('"approve for me" asks every time, also after auto-creation was off', async ({ page }) => {
  const { owner, shopId } = await openPosts(page);
  const saved = async () => (await owner.send('GET', `/shops/${shopId}/autopilot`)).body;
  const [creating, approving] = [
    toggle(page, 'Create posts automatically'),
    toggle(page, 'Approve for me'),
  ];
  const question = shown(page, 'Publish without your check?');
  async function answer(name) {
    await expect(question).toBeVisible();
    await inDialog(page, name).click();
    await expect(question).toBeHidden();
  }

  await openFromMore(page, 'Settings');
  await page.getByRole('tablist', { name: 'Settings' }).getByRole('tab', { name: 'Posts' }).click();
  await creating.click();
  await approving.click();
  await answer('Cancel');
  await expect(approving).not.toBeChecked();
  await approving.click();
  await answer('Agree and turn on');
  await expect(approving).toBeChecked();

  await creating.click();
  await expect.poll(saved).toMatchObject({ postAuto: false, approveConfirmedAt: null });
  await creating.click();
  await answer('Agree and turn on');
  await expect.poll(saved).toMatchObject({ postAuto: true, approveConfirmedAt: afterNoon() });

  await creating.click();
  await creating.click();
  await answer('Only create drafts instead');
  await expect.poll(saved).toMatchObject({ postAuto: true, postAutoApprove: false });
});
