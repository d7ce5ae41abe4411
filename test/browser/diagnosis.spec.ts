import { button, expect, ownDemo, shown, tab, test } from '../helpers/browser';
import { addDiagnosedShop } from '../helpers/diagnosed-shop';
import { expectNoOverflow } from '../helpers/overflow';

const demo = ownDemo();

const row = (page, name) => page.getByRole('button', { name });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('ranks and mentions show their change and history, and a run is followed to its end', async ({
  page,
}) => {
  const shop = await addDiagnosedShop(demo.api);
  const [climbing, slipping, absent] = shop.keywords;
  await page.setViewportSize({ width: 320, height: 640 });
  await demo.openAs(page, shop);
  await tab(page, 'Analytics').click();

  await tab(page, 'MEO').click();
  await expect(row(page, climbing)).toContainText('#3Up 4');
  await expect(row(page, slipping)).toContainText('#14Down 3');
  await expect(row(page, absent)).toContainText('Below #60');
  await expectNoOverflow(page);
  await row(page, climbing).click();
  await expect(
    page.getByRole('img', { name: 'May 4 · #12, May 11 · #7, May 18 · #3' }),
  ).toBeVisible();
  await button(page, 'Back').click();

  await tab(page, 'AIO').click();
  await expect(shown(page, '14 of 20')).toBeVisible();
  await expect(row(page, climbing)).toContainText('83%+33 pts');
  await expect(shown(page, 'Not measured')).toHaveCount(1);
  await expectNoOverflow(page);

  const measureAbsent = () => button(page, 'Measure now (1 run)').last().click();
  await demo.api.addFault({ target: 'ai' });
  await measureAbsent();
  await expect(row(page, absent)).toContainText('The last try failed');
  await expect(shown(page, '14 of 20')).toBeVisible();

  await demo.api.clearFaults();
  await demo.api.settle('2026-05-18T03:01Z');
  await demo.api.control('PUT', '/ai/assistants', { keyword: absent, chatgpt: ['Suzuya'] });
  await measureAbsent();
  await expect(row(page, absent)).toContainText('33%+33 pts');
  await expect(shown(page, '13 of 20')).toBeVisible();
  await row(page, absent).click();
  await expect(shown(page, 'First run, free of the quota')).toBeVisible();
});

test('improvable items become to-dos that lead to the fix and show their result', async ({
  page,
}) => {
  const shop = await demo.api.addShop({ language: 'en' });
  const todo = name => page.getByRole('group', { name });
  async function visitMenu(label) {
    await button(page, label).click();
    await expect(heading(page, 'Menu')).toBeVisible();
    await button(page, 'Back').click();
  }

  await demo.openAs(page, shop);
  await expect(button(page, 'Find out what to do next')).toBeVisible();
  await tab(page, 'Analytics').click();
  await tab(page, 'Improve').click();
  await expect(heading(page, '4 things to improve')).toBeVisible();
  await expect(shown(page, /^Fixed$/)).toHaveCount(2);
  await visitMenu(/Items on Google: 0/);

  await button(page, 'Build to-dos with AI').click();
  await expect(shown(page, '0 of 4 done')).toBeVisible();
  await visitMenu('Add menu items');
  const doing = todo('Link your website').getByRole('radio', { name: 'Doing' });
  await doing.click();
  await expect(doing).toBeChecked();
  await button(page, 'Delete: Publish a post').click();
  await button(page, 'Delete').click();
  await expect(shown(page, '0 of 3 done')).toBeVisible();

  await demo.api.changeGoogle(shop.shopId, { menu: [{ name: 'Gyoza', price: 500 }] });
  await demo.api.settle();
  await button(page, 'Build to-dos with AI').click();
  await expect(shown(page, '1 of 4 done')).toBeVisible();
  await expect(doing).toBeChecked();
  await tab(page, 'Results').click();
  await expect(todo('Put your menu on Google')).toContainText(/Fixed.*0 → 1/);

  await button(page, 'Back').click();
  await expect(heading(page, '3 things to improve')).toBeVisible();
  await tab(page, 'Home').click();
  await row(page, 'Link your website').click();
  await expect(heading(page, 'Website')).toBeVisible();
});
