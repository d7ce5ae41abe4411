import { button, expect, field, openFromMore, ownDemo, shown, tab, test } from '../helpers/browser';

const demo = ownDemo();

async function openInNewShop(page, row, options = {}) {
  const shop = await demo.api.addShop({ language: 'en', ...options });
  await demo.api.settle();
  await demo.openAs(page, shop);
  await openFromMore(page, row);
  return {
    read: async (path = '') => (await shop.owner.send('GET', `/shops/${shop.shopId}${path}`)).body,
  };
}

const radio = (page, name) => page.getByRole('radio', { name });

async function saveSheet(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

test.describe('Keywords', () => {
  test('adds a typed and a recommended one, and says why it refuses a twin', async ({ page }) => {
    const reviews = [{ externalId: 'a', stars: 5, reply: 'Glad you liked the Homemade Gyoza!' }];
    await openInNewShop(page, 'Keywords', { reviews });
    await expect(shown(page, 'No keywords yet')).toBeVisible();

    await field(page, 'New keyword').fill(' homemade  gyoza ');
    await field(page, 'New keyword').press('Enter');
    await expect(button(page, /^homemade gyoza/)).toContainText('In 1 reply · 8 languages');
    await expect(field(page, 'New keyword')).toHaveValue('');
    await button(page, 'Back').click();
    await button(page, 'Keywords').click();

    await button(page, 'Recommend keywords').click();
    await button(page, 'Add rich broth').click();
    await expect(button(page, /^rich broth/)).toContainText('Not used yet');
    await expect(button(page, /^Add (rich broth|homemade gyoza)/)).toHaveCount(0);

    await field(page, 'New keyword').fill('自家製餃子');
    await button(page, 'Add').click();
    await expect(shown(page, 'You already have this')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Cancel').click();
    await expect(field(page, 'New keyword')).toHaveValue('自家製餃子');
  });

  test('respells one, switches it off, and removes it after asking', async ({ page }) => {
    const spellings = [
      { lang: 'fr', text: 'raviolis' },
      { lang: 'de', text: 'Teigtaschen' },
    ];
    const keywords = [{ text: 'dumplings', spellings }, 'ramen'];
    const { read } = await openInNewShop(page, 'Keywords', { keywords });
    await button(page, /^dumplings/).click();

    await button(page, /^French/).click();
    await field(page, 'Spelling').fill('Ramen');
    await button(page, 'Save').click();
    await expect(shown(page, 'You already have this')).toBeVisible();
    await field(page, 'Spelling').fill('gyozas maison');
    await saveSheet(page);

    await button(page, 'Add a language').click();
    await field(page, 'Spelling').fill('만두');
    await button(page, /^Language/).click();
    await radio(page, 'Korean').click();
    await expect(radio(page, 'Korean')).toBeHidden();
    await saveSheet(page);

    await button(page, 'Delete: German').click();
    await button(page, 'Delete').click();
    await expect(shown(page, 'German')).toBeHidden();
    await page.getByRole('switch', { name: 'Use in replies' }).click();
    await button(page, 'Back').click();
    await expect(button(page, /^dumplings/)).toContainText('Off for replies');
    expect((await read('/keywords')).items[0]).toMatchObject({
      usedInReplies: false,
      spellings: [
        { lang: 'fr', text: 'gyozas maison' },
        { lang: 'ko', text: '만두' },
      ],
    });

    await button(page, /^dumplings/).click();
    await button(page, 'Remove keyword').click();
    await button(page, 'Remove').click();
    await expect(shown(page, '1 of 50')).toBeVisible();
    expect((await read('/keywords')).items).toMatchObject([{ text: 'ramen' }]);
  });
});

test.describe('Reply settings', () => {
  const keywords = ['homemade gyoza', 'rich broth'];

  async function openReplySettings(page) {
    const opened = await openInNewShop(page, 'Settings', { keywords });
    await tab(page, 'Reply settings').click();
    return opened;
  }

  test('shows a marked sample at each keyword amount, and saves the amount', async ({ page }) => {
    const { read } = await openReplySettings(page);
    await expect(radio(page, 'Medium: at most 1')).toBeChecked();
    for (const [cap, name] of ['Low', 'Medium', 'High'].entries()) {
      await radio(page, `${name}: at most ${cap}`).click();
      await expect(shown(page, `Keywords ${cap} of ${cap} · ${name}`)).toBeVisible();
      await expect(page.getByTestId('keyword-mark')).toHaveCount(cap);
    }
    await expect.poll(() => read()).toMatchObject({ keywordLevel: 'high' });
  });

  test('keeps every change to the voice, though the first save is slow', async ({ page }) => {
    const { read } = await openReplySettings(page);
    await demo.api.addFault({ target: 'api', method: 'PUT', delayMs: 800, times: 1 });
    await radio(page, 'Friendly').click();
    await radio(page, 'Short').click();
    await page.getByRole('switch', { name: 'Use the reviewer’s name' }).click();

    await button(page, /^Signature/).click();
    await field(page, 'Sign replies as').fill('Aki, maker of rich broth');
    await saveSheet(page);
    await expect(shown(page, /\S\s+Aki, maker of rich broth$/)).toBeVisible();
    await expect(shown(page, 'Keywords 1 of 1 · Medium')).toBeVisible();

    await button(page, 'Add a fact').click();
    await field(page, 'Fact').fill('In May, the terrace opens');
    await saveSheet(page);
    await button(page, 'Add a word').click();
    await field(page, 'Word or phrase').fill('cheap, greasy、激安');
    await saveSheet(page);
    await button(page, 'Delete: greasy').click();
    await button(page, 'Delete').click();

    await expect
      .poll(() => read('/voice'))
      .toEqual({
        tone: 'friendly',
        length: 'short',
        useReviewerName: false,
        signature: 'Aki, maker of rich broth',
        facts: ['In May, the terrace opens'],
        avoidWords: ['cheap', '激安'],
      });
  });

  test('shows a failed save or sample, and loses no typed text', async ({ page }) => {
    await demo.api.addFault({ target: 'ai' });
    await openReplySettings(page);
    await expect(button(page, 'Try again')).toBeVisible();

    await demo.api.addFault({ target: 'api', method: 'PUT' });
    await radio(page, 'Formal').click();
    await expect(shown(page, 'Something went wrong')).toBeVisible();
    await expect(radio(page, 'Polite')).toBeChecked();

    await button(page, 'Add a fact').click();
    await field(page, 'Fact').fill('Closed on Mondays');
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog').getByText('Something went wrong')).toBeVisible();
    await button(page, 'Close').click();
    await expect(shown(page, 'Discard your changes?')).toBeVisible();

    await demo.api.clearFaults();
    await saveSheet(page);
    await expect(button(page, 'Closed on Mondays')).toBeVisible();
    await expect(page.getByTestId('keyword-mark')).toHaveCount(1);
  });
});
