import { keywordGlossary } from '../../dev/fakes/ai/keyword-glossary';
import { button, ownDemo, shown, tab } from '../helpers/browser';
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
});

tour('what holds a diagnosis back', async ({ page, snap, t, language }) => {
  async function show(kind, awaited, name) {
    await tab(page, t(`diagnosis.tabs.${kind}`)).click();
    await shown(page, t(awaited)).waitFor();
    await snap(name);
  }
  const shop = await demo.api.addShop({ language });
  const { owner, shopId } = shop;
  await demo.api.settle('2026-05-01T03:00Z');
  await demo.openAs(page, shop);
  await tab(page, t('common.tabs.Analytics')).click();
  await show('meo', 'diagnosis.noKeywords', 'diagnosis-no-keywords');

  for (const entry of Object.values(keywordGlossary).flat().slice(0, 6)) {
    await owner.send('POST', `/shops/${shopId}/keywords`, { text: entry[language] });
  }
  await demo.api.addFault({ target: 'ai' });
  await demo.api.settle();
  await show('aio', 'diagnosis.quota.short', 'diagnosis-aio-short');

  await owner.send('DELETE', `/shops/${shopId}/link`, {});
  await show('meo', 'diagnosis.obstacles.not_located', 'diagnosis-unlinked');
});
