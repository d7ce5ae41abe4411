import {
  button,
  choice,
  expect,
  field,
  openFromMore,
  ownDemo,
  shown,
  test,
} from '../helpers/browser';

const demo = ownDemo();
const DAYTIME = '2026-03-11T01:30Z';

async function openInNewShop(page, row, options = {}, byGoogle = {}) {
  const shop = await demo.api.addShop({ language: 'ja', displayLanguage: 'en', ...options });
  await demo.api.changeGoogle(shop.shopId, byGoogle);
  await demo.api.settle(DAYTIME);
  await demo.openAs(page, shop);
  await openFromMore(page, row);
  return {
    google: () => demo.api.readGoogle(shop.shopId),
    changeGoogle: changes => demo.api.changeGoogle(shop.shopId, changes),
  };
}

async function tapUntilGone(page, name) {
  await button(page, name).click();
  await expect(button(page, name)).toBeHidden();
}

const APPROVE = 'Approve and send to Google';

test('Google changes the phone number: an alert appears, and Revert restores it', async ({
  page,
}) => {
  const shop = await openInNewShop(
    page,
    'Basic info',
    { phone: '075-222-0111' },
    { phone: '075-222-0222' },
  );
  await expect(button(page, /^Phone/)).toContainText('Changed by Google');
  await button(page, 'See what changed').click();
  await expect(shown(page, '075-222-0111')).toBeVisible();

  await shop.changeGoogle({ phone: '075-222-0333' });
  await button(page, 'Revert').click();
  await expect(shown(page, '075-222-0333')).toBeVisible();
  expect((await shop.google()).listingWrites).toEqual([]);

  await tapUntilGone(page, 'Revert');
  await expect(shown(page, /^Reverted$/)).toBeVisible();
  expect((await shop.google()).phone).toBe('075-222-0111');
  await button(page, 'Back').click();
  await expect(button(page, /^Phone/)).toContainText('Fixed');
});

test('fields are approved one by one, and special days are set and taken back', async ({
  page,
}) => {
  const shop = await openInNewShop(page, 'Basic info');
  await button(page, /^Description/).click();
  await field(page, 'Description').fill('Book at suzuya.jp');
  await button(page, APPROVE).click();
  await expect(shown(page, /Google allows no web address/)).toBeVisible();
  await button(page, 'Suggest with AI').click();
  await button(page, 'Use this text').click();
  await tapUntilGone(page, APPROVE);
  await expect(button(page, /^Description/)).toContainText('Fixed');

  await button(page, /^Opening hours/).click();
  await button(page, /^Sunday/).click();
  await button(page, 'Add hours after a break').click();
  await page.getByLabel('Closes').last().fill('02:00');
  await tapUntilGone(page, 'Done');
  await tapUntilGone(page, APPROVE);

  await button(page, 'Special days').click();
  await button(page, 'Add a day').click();
  await page.getByLabel('Date', { exact: true }).fill('2026-05-05');
  await tapUntilGone(page, 'Save');
  await expect(button(page, /^Tue, May 5, 2026/)).toContainText('Closed');

  const { listing, listingWrites } = await shop.google();
  expect(listingWrites).toEqual(['profile.description', 'regularHours', 'specialHours']);
  expect(listing.hours.at(-1)).toEqual({ weekday: 7, open: '22:00', close: '02:00' });

  await button(page, /^Delete: /).click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No special days coming')).toBeVisible();
});

test('the address and the category are changed on Google', async ({ page }) => {
  const shop = await openInNewShop(page, 'Basic info', { language: 'en' });
  await button(page, /^Address/).click();
  await expect(field(page, 'City')).toHaveValue('Bristol');
  await field(page, 'Street and building').fill('3 Chime Street');
  await field(page, 'Postal code').fill('bs1 4dj');
  await shop.changeGoogle({ refuseEdits: 'INVALID_ADDRESS' });
  await button(page, APPROVE).click();
  await expect(shown(page, 'Google does not accept this address')).toBeVisible();
  await shop.changeGoogle({ refuseEdits: null });
  await tapUntilGone(page, APPROVE);
  await expect(button(page, /^Address/)).toContainText('3 Chime Street, Bristol BS1 4DJ');

  await button(page, /^Category/).click();
  await page.getByRole('searchbox').fill('noodles');
  await expect(shown(page, 'No category starts with that')).toBeVisible();
  await page.getByRole('searchbox').fill('ram');
  await choice(page, 'Ramen restaurant').click();
  await tapUntilGone(page, APPROVE);
  await expect(button(page, /^Category/)).toContainText('Ramen restaurant');
  expect((await shop.google()).listingWrites).toEqual(['storefrontAddress', 'categories']);
});

test('the menu blocks an empty name, previews bulk lines, and is sent on approval', async ({
  page,
}) => {
  const shop = await openInNewShop(page, 'Menu', { menu: [{ name: 'Beer', price: 500 }] });
  await button(page, 'Add an item').click();
  await field(page, 'Price').fill('３００円');
  await button(page, 'Save').click();
  await expect(shown(page, 'Fill this in.')).toBeVisible();
  await field(page, 'Name').fill('Tea');
  await tapUntilGone(page, 'Save');

  await button(page, 'Bulk entry').click();
  const box = field(page, 'One item per line');
  await box.fill('Name\tPrice\n醤油ラーメン\u3000９００円\n\nGyoza, ¥1,200, six pieces\nSashimi');
  await expect(shown(page, /No price was found/)).toBeVisible();
  await button(page, 'Add 2 items').click();
  await expect(box).toHaveValue('Name\tPrice\nSashimi');
  await box.fill('Sashimi 1500');
  await button(page, 'Add 1 item').click();

  await button(page, /^Beer/).click();
  await button(page, 'Delete this item').click();
  await button(page, 'Delete').click();
  await expect(shown(page, '4 added · 1 deleted')).toBeVisible();
  expect((await shop.google()).listingWrites).toEqual([]);

  await tapUntilGone(page, APPROVE);
  await expect(button(page, /^Tea/)).toContainText('On Google');
  expect((await shop.google()).menu).toMatchObject([
    { name: 'Tea', price: 300 },
    { name: '醤油ラーメン', price: 900 },
    { name: 'Gyoza', price: 1200, description: 'six pieces' },
    { name: 'Sashimi', price: 1500 },
  ]);
});
