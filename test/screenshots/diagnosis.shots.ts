import { button, ownDemo, tab } from '../helpers/browser';
import { addDiagnosedShop } from '../helpers/diagnosed-shop';
import { tour } from '../helpers/screenshots';

const demo = ownDemo();

tour('diagnosis and to-dos', async ({ page, snap, t, language }) => {
  const tap = key => button(page, t(key)).click();
  const openTab = key => tab(page, t(key)).click();
  const shop = await addDiagnosedShop(demo.api, language);
  const firstKeyword = page.getByRole('button', { name: shop.keywords[0] });

  await demo.openAs(page, shop);
  await tap('todos.next.all');
  await snap('todos-empty');
  await tap('common.back');

  await openTab('common.tabs.Analytics');
  for (const kind of ['meo', 'aio']) {
    await openTab(`diagnosis.tabs.${kind}`);
    await firstKeyword.waitFor();
    await snap(`diagnosis-${kind}`, { whole: true });
    await firstKeyword.click();
    await snap(`diagnosis-${kind}-history`);
    await tap('common.back');
  }

  await openTab('diagnosis.tabs.improve');
  await button(page, t('todos.build')).waitFor();
  await snap('diagnosis-improve', { whole: true });
  await tap('todos.build');
  await page
    .getByRole('radio', { name: t('todos.states.doing') })
    .first()
    .click();
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await snap('todos');

  await demo.api.changeGoogle(shop.shopId, { menu: [{ name: 'Gyoza', price: 500 }] });
  await demo.api.settle();
  await openTab('todos.tabs.results');
  await snap('todos-results');
  await tap('common.back');
  await openTab('common.tabs.Home');
  await snap('todos-on-home', { whole: true });

  await demo.openAs(page, await demo.api.addShop({ language }));
  await openTab('common.tabs.Analytics');
  await openTab('diagnosis.tabs.meo');
  await snap('diagnosis-no-keywords');
});
