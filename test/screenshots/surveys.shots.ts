import { button, ownDemo, tab } from '../helpers/browser';
import { tour } from '../helpers/screenshots';

const demo = ownDemo();

const comments = {
  ja: 'スープが最後まで熱々でした。お昼は少し並びます。',
  en: 'The broth was hot to the last drop. Expect a short queue at noon.',
  es: 'El caldo estaba caliente hasta el final. A mediodía hay algo de cola.',
};

tour('surveys', async ({ page, snap, t, language }) => {
  const tap = key => button(page, t(key)).click();
  const shop = await demo.api.addShop({ language });
  await demo.openAs(page, shop);
  await tab(page, t('common.tabs.More')).click();
  await tap('more.rows.Surveys');
  await button(page, t('surveys.create')).waitFor();
  await snap('surveys-empty');
  await tap('surveys.create');
  await snap('survey-new');
  await tap('surveys.ai.action');
  await button(page, /^2 · /).click();
  await snap('survey-question');
  await tap('common.close');
  await snap('survey-editor', { whole: true });
  await tap('surveys.form.save');
  await button(page, t('surveys.sign.save')).waitFor();
  await snap('survey-unanswered');
  await tap('common.back');
  await snap('surveys');

  const [survey] = (await shop.owner.send('GET', `/shops/${shop.shopId}/surveys`)).body.items;
  const [rating, liked, source, words] = survey.questions;
  for (const [guest, stars] of [5, 5, 4, 5, 3].entries()) {
    const answers = {
      [rating.id]: stars,
      [liked.id]: liked.options.slice(0, guest + 1),
      [source.id]: source.options[guest % 3],
      [words.id]: comments[language],
    };
    await demo.api.send('POST', `/s/${survey.qrToken}`, { answers });
  }
  await button(page, new RegExp(survey.title)).click();
  await button(page, t('surveys.results.export')).waitFor();
  await snap('survey-results', { whole: true });

  await page.goto(survey.url);
  await page.getByRole('radio').nth(3).check();
  await page.getByRole('checkbox').first().check();
  await snap('survey-page');
  await page.getByRole('button').click();
  await snap('survey-thanks');
});
