import { button, expect, field, openFromMore, ownDemo, shown, tab, test } from '../helpers/browser';
import { storedOnDevice } from '../helpers/device-storage';

const demo = ownDemo();

for (const [locale, logIn] of [
  ['es-ES', 'Iniciar sesión'],
  ['ja-JP', 'ログイン'],
  ['de-DE', 'Log in'],
]) {
  test.describe(`on a ${locale} device`, () => {
    test.use({ locale });
    test(`a fresh install offers "${logIn}"`, async ({ page }) => {
      await demo.open(page);
      await expect(button(page, logIn)).toBeVisible();
    });
  });
}

test('the login keeps a chosen language, shows the password on request and names what is wrong', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await demo.open(page);
  await field(page, 'E-mail').fill('nobody');
  await field(page, 'Password').fill('a guess');
  await button(page, 'Show password').click();
  await expect(field(page, 'Password')).not.toHaveAttribute('type', 'password');
  await button(page, 'Log in').click();
  await expect(shown(page, 'Enter an address like')).toBeVisible();
  await field(page, 'E-mail').fill('nobody@example.com');
  await button(page, 'Log in').click();
  await expect(shown(page, 'The e-mail address or password is wrong.')).toBeVisible();

  await button(page, 'Language: English').click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(button(page, 'Iniciar sesión')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Iniciar sesión')).toBeVisible();
});

async function describeShop(page, name) {
  await field(page, 'Shop name').fill(name);
  await button(page, 'Industry: Choose').click();
  await page.getByRole('radio', { name: 'Restaurant' }).click();
  await button(page, 'Continue').click();
  await expect(shown(page, 'Connect to Google')).toBeVisible();
}

test('a new owner signs up, links a shop at the second try and reaches Home', async ({ page }) => {
  await demo.open(page);
  await button(page, 'Create an account').click();
  await field(page, 'E-mail').fill(' Aki@Example.com ');
  await field(page, 'Password').fill('correct horse');
  await button(page, 'Sign up').click();
  await expect(shown(page, 'aki@example.com')).toBeVisible();
  await field(page, '6-digit code').fill(await demo.api.lastCodeFor('aki@example.com'));
  await button(page, 'Confirm').click();
  await button(page, 'Continue').click();
  await describeShop(page, 'Menya Kaede');

  await page.reload();
  await button(page, 'Continue with Google').click();
  await button(page, 'Deny').click();
  await expect(shown(page, 'The shop wasn’t connected')).toBeVisible();
  await button(page, 'Try again').click();
  await button(page, 'Allow').click();
  await button(page, 'Connect this location').click();

  const keyword = await page.getByRole('checkbox').first().innerText();
  await page.getByRole('checkbox').first().click();
  await button(page, 'Finish setup').click();
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  await expect(shown(page, 'Menya Kaede')).toBeVisible();
  await openFromMore(page, 'Keywords');
  await expect(shown(page, keyword).first()).toBeVisible();
});

test('a forgotten password is reset with a mailed code', async ({ page }) => {
  const { email } = await demo.api.addShop();
  await demo.open(page);
  await field(page, 'E-mail').fill(email);
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send the code').click();
  await field(page, 'New password').fill('battery staple');
  await field(page, '6-digit code').fill(await demo.api.lastCodeFor(email));
  await button(page, 'Save and log in').click();
  await expect(tab(page, 'Home')).toBeVisible();
});

test('a second shop can be left half set up and resumed from the switcher', async ({ page }) => {
  await demo.openAs(page, await demo.api.addShop({ name: 'Honten' }));
  await button(page, /Honten/).click();
  await button(page, 'Add a shop').click();
  await describeShop(page, 'Ekimae');
  await button(page, 'Close').click();
  await button(page, /Honten/).click();
  await page.getByRole('radio', { name: 'Ekimae' }).click();
  await expect(shown(page, 'Connect to Google')).toBeVisible();
});

test('the shop profile asks before a change is thrown away', async ({ page }) => {
  await demo.openAs(page, await demo.api.addShop());
  await openFromMore(page, 'Shop profile');
  await field(page, 'Shop name').fill('Kissa Hinata');
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Saved');
  await button(page, 'Back').click();
  await expect(button(page, /Kissa Hinata/)).toBeVisible();
});

test('an outdated list of shops on the device does not reopen setup', async ({ page }) => {
  const shopList = url => url.pathname === '/shops';
  await page.route(shopList, route => route.fulfill({ json: { items: [], nextCursor: null } }));
  await demo.openAs(page, await demo.api.addShop());
  await expect(shown(page, 'Step 1 of 5')).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).toContain('/shops');

  await page.unroute(shopList);
  const held = [];
  await page.route(shopList, route => held.push(route));
  await page.reload();
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await expect(shown(page, 'Step 1 of 5')).toBeHidden();
  await held[0].continue();
  await expect(tab(page, 'Home')).toBeVisible();
});
