import { button, expect, field, openFromMore, ownDemo, shown, tab, test } from '../helpers/browser';
import { expectNoOverflow } from '../helpers/overflow';

const demo = ownDemo();

async function openChat(page) {
  await openFromMore(page, 'AI consultation');
}

async function shopInChat(page) {
  await demo.api.settle('2026-03-10T03:00Z');
  const metrics = [{ date: '2026-03-02', views: 900, calls: 731, routes: 20, web: 4 }];
  const shop = await demo.api.addShop({ language: 'en', metrics });
  await demo.openAs(page, shop);
  await openChat(page);
  return shop;
}

test('a failed question is kept, and its answer leads to a to-do and a screen', async ({
  page,
}) => {
  const { owner, shopId } = await shopInChat(page);
  await demo.api.addFault({ target: 'ai' });
  await field(page, 'Your question').fill('How many people rang?');
  await button(page, 'Ask').click();
  await expect(shown(page, /The AI could not be reached/)).toBeVisible();
  await expect(field(page, 'Your question')).toHaveValue('How many people rang?');

  await demo.api.clearFaults();
  await button(page, 'Try again').click();
  await expect(shown(page, /^731$/)).toBeVisible();
  await expect(field(page, 'Your question')).toHaveValue('');
  await expect(shown(page, 'Not found in your shop’s data')).toHaveCount(0);

  const title = 'Put a QR sign by the till';
  await button(page, `Add to to-dos: ${title}`).click();
  await expect(shown(page, 'Added to your to-dos')).toBeVisible();
  expect((await owner.send('GET', `/shops/${shopId}/todos`)).body.items).toContainEqual(
    expect.objectContaining({ title, target: 'surveys' }),
  );
  await button(page, title).click();
  await expect(page.getByRole('heading', { name: 'Surveys', exact: true })).toBeVisible();

  await page.reload();
  await openChat(page);
  await expect(shown(page, 'How many people rang?')).toBeVisible();
  await button(page, 'Delete conversation').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Ask about your shop')).toBeVisible();
});

test('an answer fetches no image, opens no link and owns up to its invented figures', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const bait = `${demo.api.url}/health?bait`;
  const text = `## Plan\n\n![x](${bait}) [![y](${bait})](${bait})\n\n1. [Tap here](${bait})\n2. <img src="${bait}">\n\n| a | b |\n|---|---|\n| 1 | \`2\` |`;
  const turn = { id: '1', question: 'Plan?', text, unbackedFigures: ['2,400', '31%'], actions: [] };
  await page.route('**/shops/*/chat*', route =>
    route.fulfill({ json: { items: [turn], nextCursor: null } }),
  );
  const fetched = [];
  page.context().on('request', request => fetched.push(request.url()));

  await shopInChat(page);
  await expect(shown(page, 'Not found in your shop’s data: 2,400 · 31%')).toBeVisible();
  await shown(page, 'Tap here').click();
  await expectNoOverflow(page);
  await button(page, 'Back').click();
  await expect(tab(page, 'More')).toBeVisible();
  expect(fetched).not.toContain(bait);
});
