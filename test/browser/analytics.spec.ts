import { button, choice, expect, field, ownDemo, shown, tab, test } from '../helpers/browser';
import { storedOnDevice } from '../helpers/device-storage';
import { addFigureShop } from '../helpers/figure-shops';
import { addInbox, camille, editor, hannah, mori, rows } from '../helpers/inbox';

const demo = ownDemo();

async function openAnalytics(page) {
  const shop = await addFigureShop(demo.api, 'full');
  await demo.openAs(page, shop);
  await tab(page, 'Analytics').click();
  return {
    ask: async path => (await shop.owner.send('GET', `/shops/${shop.shopId}/${path}`)).body,
  };
}

test('a chart gives its total, its changes, a summary and the value under a finger', async ({
  page,
}) => {
  await openAnalytics(page);
  await choice(page, 'Routes').click();
  await expect(shown(page, '+20% on the 27 days before')).toBeVisible();
  await expect(shown(page, '+20% on last year')).toBeVisible();
  await expect(shown(page, 'The last 3 days are not reported yet')).toBeVisible();
  await expect(shown(page, 'Maps8,100 · 60%')).toBeVisible();
  await expect(shown(page, 'Actions per 100 views4.6')).toBeVisible();

  const chart = page.getByRole('img', { name: /Routes by day.*Latest: May 20 · 12/ });
  await chart.click({ position: { x: 2, y: 90 } });
  await expect(shown(page, 'Apr 24 · 12')).toBeVisible();
  const { x, y, width } = await chart.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width - 2, y + 90);
  await page.mouse.up();
  await expect(shown(page, 'May 23 · not reported yet')).toBeVisible();

  await choice(page, '12M').click();
  await expect(page.getByRole('img', { name: 'Latest: May 2026 (part) · 240' })).toBeVisible();
  // The data starts less than two years ago.
  await expect(shown(page, /days before|on last year/)).toHaveCount(0);
});

test('a search term becomes a keyword', async ({ page }) => {
  const { ask } = await openAnalytics(page);
  await button(page, 'Add “late night gyoza” as a keyword').click();
  await expect(shown(page, /^Keyword$/)).toHaveCount(2);
  const { items } = await ask('keywords');
  expect(items.map(({ text }) => text)).toEqual(['ramen kyoto', 'late night gyoza']);
});

test('a count of reviews opens those of the range alone', async ({ page }) => {
  const reviews = [
    {
      externalId: 'a',
      author: 'Recent Guest',
      createdAt: '2026-05-05T03:00:00Z',
      reply: 'Thanks!',
      repliedAt: '2026-05-05T06:00:00Z',
    },
    { externalId: 'b', author: 'Former Guest', createdAt: '2026-01-05T03:00:00Z' },
    { externalId: 'c', author: 'Cross Guest', createdAt: '2026-05-06T03:00:00Z', stars: 2 },
  ].map(review => ({ stars: 5, ...review }));
  await demo.openAs(page, await addFigureShop(demo.api, 'new', { reviews }));
  await button(page, /^Reviews/).click();
  await expect(shown(page, '50%Reply rate3 hMedian time to reply')).toBeVisible();
  await button(page, '5 stars: 1').click();
  await expect(shown(page, / Guest/)).toHaveText(['Recent Guest']);
});

test('a topic and a language each open the reviews that they count', async ({ page }) => {
  const arrived = [camille, mori, { ...hannah, comment: 'The staff were wonderfully friendly.' }];
  await demo.openAs(page, await addInbox(demo, { arrived }));
  await button(page, /^Reviews/).click();
  await button(page, 'French: 1').click();
  await expect(rows(page)).toHaveText([/Camille/]);
  await button(page, 'Back').click();
  await button(page, /^Wait.*: 1$/).click();
  await expect(rows(page)).toHaveText([/Mori/]);
  await rows(page).click();
  await expect(editor(page)).toBeVisible();
});

test('inputs that were not saved outlive a restart, until they are undone', async ({ page }) => {
  await openAnalytics(page);
  await field(page, 'Average spend').fill('８５０円');
  await expect.poll(() => storedOnDevice(page)).toContain('８５０円');
  await page.reload();
  await tab(page, 'Analytics').click();
  await expect(field(page, 'Average spend')).toHaveValue('８５０円');
  await button(page, 'Undo changes').click();
  await expect.poll(() => storedOnDevice(page)).not.toContain('８５０円');
});

test('the estimate follows the typing into the simulation, and is saved on request', async ({
  page,
}) => {
  const { ask } = await openAnalytics(page);
  await expect(shown(page, 'assumptions for your industry')).toBeVisible();
  await field(page, 'Average spend').fill('８５０円');
  await field(page, 'Conversion').fill('29');
  await expect(shown(page, '(108 calls + 324 routes) × 29% × ¥850')).toBeVisible();
  await expect(shown(page, '¥106,488')).toBeVisible();

  await button(page, 'See the full simulation').click();
  await expect(shown(page, 'Low¥70,992High¥141,984')).toBeVisible();
  await expect(shown(page, 'On last year+¥19,966')).toBeVisible();
  await expect(shown(page, '10% more routes¥8,726 a month')).toBeVisible();
  await field(page, 'Monthly sales target').fill('20万');
  await expect(shown(page, 'Routes needed610256 more a month')).toBeVisible();
  expect(await ask('simulation')).toMatchObject({ assumed: true });

  await button(page, 'Save for this shop').click();
  await expect(button(page, 'Save for this shop')).toHaveCount(0);
  expect(await ask('simulation')).toMatchObject({ averageSpend: 850, revenue: 106_488 });
  await button(page, 'Back').click();
  await tab(page, 'Home').click();
  await expect(shown(page, '¥78,880')).toBeVisible();
});

test('a refused input says why, and a failed save keeps what was typed', async ({ page }) => {
  await openAnalytics(page);
  await field(page, 'Conversion').fill('-5');
  await expect(shown(page, 'This cannot be negative.')).toBeVisible();
  await expect(shown(page, '¥155,520')).toHaveCount(0);
  await expect(button(page, 'Save for this shop')).toBeDisabled();

  await demo.api.addFault({ target: 'api', method: 'PUT', path: 'simulation' });
  await field(page, 'Conversion').fill('50');
  await button(page, 'Save for this shop').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(field(page, 'Conversion')).toHaveValue('50');
  await button(page, 'Undo changes').click();
  await expect(shown(page, '¥155,520')).toBeVisible();
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es' });

  test('euros are typed and shown with a decimal comma', async ({ page }) => {
    await demo.openAs(page, await addFigureShop(demo.api, 'full', { currency: 'EUR' }));
    await button(page, /^Ventas estimadas/).click();
    await field(page, 'Gasto medio').fill('12,35 €');
    await field(page, 'Conversión').fill('12,5');
    await button(page, 'Guardar para este negocio').click();
    await expect(field(page, 'Gasto medio')).toHaveValue('12,35');
    await expect(shown(page, '666,90 €')).toBeVisible();
  });
});
