import { button, field, ownDemo, shown, tab } from '../helpers/browser';
import { addPostingShop } from '../helpers/posting-shop';
import { tour } from '../helpers/screenshots';

const demo = ownDemo();

const samples = {
  ja: {
    keyword: '自家製餃子',
    news: '春限定の柚子塩らーめん、今年も始めました',
    rejected: '団体でのご予約を承ります。お電話（075-000-0000）でお問い合わせください。',
    scheduled: '今週末は、営業時間を22時まで延長します。',
    external: '券売機で交通系ICカードが使えるようになりました。',
  },
  en: {
    keyword: 'homemade gyoza',
    news: 'Yuzu ramen is back for the spring',
    rejected: 'We now take group bookings. Call us on 075-000-0000.',
    scheduled: 'This weekend we stay open until ten.',
    external: 'Our ticket machine now takes travel cards.',
  },
  es: {
    keyword: 'gyozas caseras',
    news: '¡Vuelve el ramen de yuzu en primavera!',
    rejected: 'Ya aceptamos reservas para grupos. Llámanos al 910 000 000.',
    scheduled: 'Este fin de semana abrimos hasta las diez.',
    external: 'Ya puedes pagar con el móvil en todas las mesas.',
  },
};

const daysFromNow = days => new Date(Date.now() + days * 86_400_000).toISOString();

tour('posts', async ({ page, snap, t, language }) => {
  const sample = samples[language];
  const tap = key => button(page, t(key)).click();
  const flip = key => page.getByRole('switch', { name: t(key) }).click();
  const shop = await addPostingShop(demo.api, { language, keywords: [sample.keyword] });
  await demo.openAs(page, shop);
  await tab(page, t('common.tabs.Posts')).click();
  await button(page, t('posts.empty.action')).waitFor();
  await snap('posts-empty');

  await tap('posts.empty.action');
  await snap('post-new');
  const posts = [{ summary: sample.external, createdAt: daysFromNow(-9) }];
  await demo.api.changeGoogle(shop.shopId, { rejectPosts: true, posts });
  await shop.post(sample.rejected);
  await demo.api.changeGoogle(shop.shopId, { rejectPosts: false });
  await shop.publish(await shop.write(sample.scheduled), daysFromNow(2));

  await field(page, t('posts.text.label')).fill(sample.news);
  await tap('posts.text.draft');
  await page.evaluate(() => sessionStorage.setItem('photos-denied', 'yes'));
  await tap('posts.picture.choosePhoto');
  await flip('posts.illustration.switch');
  await field(page, t('posts.illustration.headline')).fill(sample.news);
  await demo.api.addFault({ target: 'ai', path: 'images', times: 1 });
  await tap('posts.illustration.draw');
  await button(page, t('common.retry')).waitFor();
  await snap('post-picture-problems', { whole: true });
  await tap('common.retry');
  await button(page, t('posts.illustration.redraw')).waitFor();

  await tap('posts.schedule.open');
  await snap('post-schedule');
  await tap('common.close');
  await tap('posts.publishNow');
  await button(page, t('posts.openOnGoogle')).nth(1).waitFor();
  await shown(page, t('posts.sending')).waitFor({ state: 'detached' });
  await snap('posts', { whole: true });

  for (const state of ['published', 'scheduled', 'rejected', 'external']) {
    await page
      .getByTestId('post-row')
      .filter({ hasText: t(`posts.states.${state}`) })
      .click();
    await snap(`post-${state}`, { whole: true });
    await tap('common.back');
  }

  await tab(page, t('common.tabs.More')).click();
  await tap('more.rows.Settings');
  await tab(
    page.getByRole('tablist', { name: t('more.rows.Settings') }),
    t('more.settingsTabs.posts'),
  ).click();
  await snap('post-settings');
  await flip('posts.auto.create');
  await flip('posts.auto.approve');
  await tap('posts.auto.confirm');
  await flip('posts.auto.create');
  await flip('posts.auto.create');
  await snap('post-settings-confirm');
});
