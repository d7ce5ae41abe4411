import type { Page } from '@playwright/test';
import { DAY } from '@shopbell/shared/durations';
import { button, field, tab } from './browser';

export const camille = {
  externalId: 'camille',
  author: 'Camille R.',
  stars: 4,
  comment: 'Un bouillon plein de goût et un accueil adorable. Mention spéciale pour les gyozas !',
};

export const hannah = {
  externalId: 'hannah',
  author: 'Hannah Brooks',
  stars: 5,
  comment: 'The broth was delicious and the staff were wonderfully friendly.',
};

export const mori = {
  externalId: 'mori',
  author: 'K. Mori',
  stars: 2,
  comment: '味は良かったのですが、注文が通っておらず40分待ちました。',
};

export const FRENCH_REPLY = 'Merci beaucoup pour votre visite, nous espérons vous revoir bientôt !';

export const daysAgo = (days: number) => new Date(Date.now() - days * DAY).toISOString();

export const rows = (page: Page) => page.getByTestId('review-row').filter({ visible: true });
export const row = (page: Page, { author }) => rows(page).filter({ hasText: author });
export const editor = (page: Page) => field(page, 'Your reply');
export const sendButton = (page: Page) => button(page, /^Send in /);

/** A shop whose `backlog` predates its link, and whose `arrived` reviews came with drafts. */
export async function addInbox({ api }, { backlog = [], arrived = [], ...options }) {
  const shop = await api.addShop({ displayLanguage: 'en', reviews: backlog, ...options });
  const { shopId, owner } = shop;
  const changeAtGoogle = (...reviews) => api.changeGoogle(shopId, { reviews });
  await api.settle();
  if (arrived.length > 0) await changeAtGoogle(...arrived).then(() => api.settle());

  async function detailOf({ externalId }) {
    const { items } = (await owner.send('GET', `/shops/${shopId}/reviews`)).body;
    const { id } = items.find(review => review.externalId === externalId);
    return (await owner.send('GET', `/reviews/${id}`)).body;
  }

  async function editElsewhere(review, text: string) {
    const { id, draft } = await detailOf(review);
    await owner.send('PUT', `/reviews/${id}/draft`, { text, version: draft?.version ?? 0 });
  }

  const written = async () => (await api.readGoogle(shopId)).replyWrites;
  return { ...shop, changeAtGoogle, detailOf, editElsewhere, written };
}

export async function openInbox(demo, page: Page, options) {
  const shop = await addInbox(demo, options);
  await demo.openAs(page, shop);
  await tab(page, 'Reviews').click();
  return shop;
}

/** Opens the only review of a new shop, with its draft ready. */
export async function openDrafted(demo, page: Page, review = camille, options = {}) {
  const shop = await openInbox(demo, page, { arrived: [review], ...options });
  await row(page, review).click();
  return { ...shop, drafted: (await shop.detailOf(review)).draft };
}

/** Keeps the page's matching requests from the server until the returned function is called. */
export async function holdRequests(page: Page, url: RegExp) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route(url, route => released.then(() => route.fallback()));
  return release;
}
