import { keywordGlossary } from '../../dev/fakes/ai/keyword-glossary';
import { button, expect, field, ownDemo, shown, tab } from '../helpers/browser';
import { tour } from '../helpers/screenshots';

const demo = ownDemo();

const typed = {
  ja: { signature: '店主 佐藤', fact: 'テラス席は5月から営業します。', word: '激安' },
  en: { signature: 'Aki, owner', fact: 'The terrace opens in May.', word: 'cheap' },
  es: { signature: 'Ana, propietaria', fact: 'La terraza abre en mayo.', word: 'barato' },
};

async function shopWithKeywords(language) {
  const shop = await demo.api.addShop({ language });
  const { owner, shopId } = shop;
  const texts = keywordGlossary.restaurant.slice(0, 3).map(entry => entry[language]);
  for (const [place, text] of texts.entries()) {
    await owner.send('POST', `/shops/${shopId}/keywords`, { text, usedInReplies: place < 2 });
  }
  const reviews = [0, 0, 0, 1].map((used, place) => ({
    externalId: `r${place}`,
    stars: 5,
    reply: texts[used],
  }));
  await demo.api.changeGoogle(shopId, { reviews });
  await demo.api.settle();
  return shop;
}

tour('keywords', async ({ page, snap, t, language }) => {
  const tap = key => button(page, t(key)).click();
  async function openKeywords(shop) {
    await demo.openAs(page, shop);
    await tab(page, t('common.tabs.More')).click();
    await tap('more.rows.Keywords');
  }

  await openKeywords(await demo.api.addShop({ language }));
  await tap('common.add');
  await snap('keywords-empty');

  await openKeywords(await shopWithKeywords(language));
  await tap('keywords.recommendations.ask');
  await button(page, t('keywords.recommendations.askAgain')).waitFor();
  await snap('keywords', { whole: true });
  await shown(page, t('keywords.usage.replies', { count: 3 })).click();
  await snap('keyword', { whole: true });
  await tap('keywords.spellings.add');
  await snap('keyword-spelling');
  await tap('common.close');
  await tap('keywords.remove.action');
  await snap('keyword-remove');
});

tour('reply settings', async ({ page, snap, t, language }) => {
  const tap = key => button(page, t(key)).click();
  async function enter(row, label, text) {
    await page.getByRole('button', { name: t(row) }).click();
    await field(page, t(label)).fill(text);
  }

  await demo.openAs(page, await shopWithKeywords(language));
  await tab(page, t('common.tabs.More')).click();
  await demo.api.addFault({ target: 'ai' });
  await tap('more.rows.Settings');
  await tab(page, t('more.settingsTabs.reply')).click();
  await button(page, t('common.retry')).waitFor();
  await snap('reply-settings-no-sample');
  await demo.api.clearFaults();

  await enter('voice.signature.title', 'voice.signature.entry', typed[language].signature);
  await tap('common.close');
  await snap('reply-settings-unsaved');
  await tap('common.save');
  await enter('voice.facts.add', 'voice.facts.entry', typed[language].fact);
  await tap('common.save');
  await enter('voice.avoidWords.add', 'voice.avoidWords.entry', typed[language].word);
  await tap('common.save');
  await page.getByRole('radio', { name: t('keywords.levels.high') }).click();
  await expect(page.getByTestId('keyword-mark')).toHaveCount(2);
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await snap('reply-settings', { whole: true });
});
