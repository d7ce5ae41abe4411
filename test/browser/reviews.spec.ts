import { button, choice, expect, ownDemo, shown, tab, test } from '../helpers/browser';
import {
  camille,
  daysAgo,
  editor,
  hannah,
  holdRequests,
  mori,
  openInbox,
  row,
  rows,
} from '../helpers/inbox';

const demo = ownDemo();

/** Oldest first. */
const guests = (length: number) =>
  Array.from({ length }, (_, n) => ({ externalId: `r${n}`, author: `Guest #${n}#` }));

async function scrollTo(page, review, step: number) {
  await page.mouse.move(200, 400);
  await expect
    .poll(() => page.mouse.wheel(0, step).then(() => row(page, review).count()), {
      intervals: [100],
      timeout: 60_000,
    })
    .toBe(1);
}

test('a shop without reviews says so, and shows the first one by itself', async ({ page }) => {
  const shop = await openInbox(demo, page, {});
  await expect(shown(page, 'No reviews yet')).toBeVisible();

  await shop.changeAtGoogle(camille);
  await demo.api.settle();
  await expect(row(page, camille)).toContainText('Draft ready', { timeout: 40_000 });
});

test('filters count their reviews, and each row shows its state', async ({ page }) => {
  const daniel = { externalId: 'daniel', author: 'Daniel P.', createdAt: daysAgo(3.5) };
  await openInbox(demo, page, {
    backlog: [daniel, { ...hannah, reply: 'Thank you, Hannah!' }],
    arrived: [mori, camille],
  });
  await expect(choice(page, 'Unanswered 3')).toBeChecked();
  await expect(row(page, camille)).toContainText(/Draft ready.*French/);
  await expect(row(page, daniel)).toContainText(/Rating only.*Waiting 3 days/);

  await choice(page, 'Flagged 1').click();
  await expect(rows(page)).toHaveText([/K\. Mori.*Likely complaint/]);
  await choice(page, 'All 4').click();
  await expect(row(page, hannah)).toContainText('Replied');
});

test('search and stars narrow the list until the search is closed', async ({ page }) => {
  await openInbox(demo, page, { backlog: [camille, mori, { ...hannah, reply: 'Thanks!' }] });
  await button(page, 'Search and filter').click();
  await page.getByRole('searchbox').fill('wonderfully');
  await expect(shown(page, 'No matching reviews')).toBeVisible();
  await button(page, 'Search all reviews').click();
  await expect(rows(page)).toHaveText([/Hannah/]);

  await button(page, 'Clear').click();
  await choice(page, '2★').click();
  await expect(rows(page)).toHaveText([/Mori/]);
  await button(page, 'Close the search').click();
  await expect(rows(page)).toHaveCount(3);
});

test('scrolling reaches the oldest review without keeping every row', async ({ page }) => {
  const backlog = guests(120);
  await openInbox(demo, page, { backlog });
  await scrollTo(page, backlog[0], 4000);
  expect(await rows(page).count()).toBeLessThan(60);
});

test('back at the top, a reload leaves out the pages far below', async ({ page }) => {
  const backlog = guests(360);
  const shop = await openInbox(demo, page, { backlog });
  await scrollTo(page, backlog[0], 8000);
  await scrollTo(page, backlog.at(-1), -100_000);

  const pagesRead = [];
  page.on(
    'requestfinished',
    request => /\/reviews\?/.test(request.url()) && pagesRead.push(request),
  );
  await shop.changeAtGoogle({ ...backlog.at(-1), reply: 'Thank you!' });
  await demo.api.settle();
  await expect(row(page, backlog.at(-1))).toHaveCount(0, { timeout: 40_000 });
  expect(pagesRead).toHaveLength(5);
});

test('an import that is stuck on a page shows what it has, and how far it is', async ({ page }) => {
  await demo.api.addFault({ target: 'google', path: 'pageToken=from-100', status: 504 });
  await openInbox(demo, page, { backlog: guests(120) });
  await expect(shown(page, 'Importing from Google: 100 of 120')).toBeVisible();
  await expect(rows(page).first()).toContainText('Guest');
  await tab(page, 'Home').click();
  await expect(shown(page, '100 of 120 so far')).toBeVisible();

  await demo.api.clearFaults();
  await demo.api.settle(daysAgo(-0.01));
  await expect(shown(page, 'Bringing in your reviews')).toHaveCount(0);
  await tab(page, 'Reviews').click();
  await expect(choice(page, 'All 120')).toBeVisible();
  await expect(shown(page, 'Importing from Google')).toHaveCount(0);
});

test('the icon opens the shop’s reviews on Google', async ({ page }) => {
  const { owner, shopId } = await openInbox(demo, page, {});
  await page.evaluate(() => {
    window.open = url => void (document.title = url);
  });
  await button(page, 'Open the reviews on Google').click();
  await expect(page).toHaveTitle((await owner.send('GET', `/shops/${shopId}`)).body.reviewsUrl);
});

test('a list that fails to load can be tried again', async ({ page }) => {
  await demo.api.addFault({ target: 'api', path: '/reviews$' });
  await openInbox(demo, page, { backlog: [camille] });
  await expect(shown(page, 'This didn’t load')).toBeVisible();
  await demo.api.clearFaults();
  await button(page, 'Try again').click();
  await expect(row(page, camille)).toBeVisible();
});

test('a review opens with what the list knows, before its detail has loaded', async ({ page }) => {
  const release = await holdRequests(page, /\/reviews\/[\da-f-]{36}$/);
  await openInbox(demo, page, { arrived: [camille] });
  await row(page, camille).click();
  await expect(button(page, 'Back')).toBeVisible();
  await expect(shown(page, camille.comment)).toBeVisible();
  await expect(editor(page)).toBeHidden();
  release();
  await expect(editor(page)).toHaveValue(/Camille/);
});
