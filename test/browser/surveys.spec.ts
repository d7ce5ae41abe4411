import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { button, expect, field, openFromMore, ownDemo, shown, test } from '../helpers/browser';
import { printSign } from '../helpers/signs';

const demo = ownDemo();

async function openSurveys(page, shop) {
  await demo.openAs(page, shop);
  await openFromMore(page, 'Surveys');
}

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

test('a survey goes from the AI to a sign, whose code takes a guest’s answer to the totals', async ({
  page,
  browser,
}) => {
  await openSurveys(page, await demo.api.addShop({ language: 'en' }));
  await button(page, 'Create survey').click();
  await button(page, 'Save survey').click();
  await expect(shown(page, 'Add at least one question.')).toBeVisible();
  await button(page, 'Write the questions').click();
  await expect(field(page, 'Title')).toHaveValue('About your visit');

  await button(page, 'Add a question').click();
  await field(page, 'What you ask').fill('Who came with you?');
  await field(page, 'Options').fill('Family');
  await button(page, 'Save').click();
  await expect(shown(page, 'Give at least two different options.')).toBeVisible();
  await field(page, 'Options').fill('Family\n\n Colleagues \n');
  await button(page, 'Save').click();
  await button(page, 'Move up: Who came with you?').click();
  await button(page, 'Back').click();
  await expect(shown(page, 'Discard your changes?')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Save survey').click();

  const sign = await download(page, 'Save or share the sign');
  expect(sign.name).toBe('About your visit.pdf');
  const guest = await browser.newPage({ javaScriptEnabled: false, locale: 'en' });
  await guest.goto((await printSign(sign.bytes)).scanned);
  await expect(guest.locator('legend').nth(3)).toHaveText('Who came with you?');
  for (const choice of ['2 out of 5', 'Service', 'Price', 'Colleagues'])
    await guest.getByLabel(choice).check();
  await field(guest, 'What will you remember?').fill('The long wait & the 餃子');
  await button(guest, 'Send my answers').click();
  await expect(guest.getByRole('link', { name: 'Write a review on Google' })).toHaveAttribute(
    'href',
    /writereview\?placeid=/,
  );
  await guest.close();

  await button(page, 'Back').click();
  await button(page, /^About your visit/).click();
  await expect(shown(page, 'The long wait & the 餃子')).toBeVisible();
  await expect(shown(page, '100% (1)')).toHaveCount(4);

  await button(page, 'Edit survey').click();
  await button(page, 'Delete: 5 · Free text').click();
  await button(page, 'Delete').click();
  await button(page, 'Save survey').click();
  await expect(shown(page, 'No longer asked')).toBeVisible();
  await expect(shown(page, 'The long wait & the 餃子')).toBeVisible();

  await button(page, 'Delete survey').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No surveys yet')).toBeVisible();
});

test('12,000 answers export as a header and 10,000 rows, newest first', async ({ page }) => {
  const shop = await demo.api.addShop({ language: 'en' });
  const { body: survey } = await shop.owner.send('POST', `/shops/${shop.shopId}/surveys`, {
    title: 'Lunch / dinner',
    questions: [{ id: 'words', type: 'text', label: 'Anything else?' }],
  });
  await demo.api.control('POST', `/surveys/${survey.id}/answers`, {
    questionId: 'words',
    count: 12_000,
  });
  await openSurveys(page, shop);
  await button(page, /12,000 answers/).click();
  await expect(shown(page, 'The CSV holds the newest 10,000 answers.')).toBeVisible();

  const csv = await download(page, 'Export CSV');
  const [header, ...rows] = parse(csv.bytes, { bom: true });
  expect(csv.name).toBe('Lunch dinner.csv');
  expect(header).toEqual(['Anything else?', 'Answered at']);
  expect([rows.length, rows[0][0], rows.at(-1)[0]]).toEqual([10_000, '#12000', '#2001']);

  await shop.owner.send('DELETE', `/surveys/${survey.id}`);
  await button(page, 'Export CSV').click();
  await expect(shown(page, 'You are not permitted to do this.')).toBeVisible();
});

test('a sign that cannot print the shop’s name says which characters', async ({ page }) => {
  await openSurveys(page, await demo.api.addShop({ language: 'en', name: 'Kimchi 김치' }));
  await button(page, 'Create survey').click();
  await button(page, 'Write the questions').click();
  await expect(field(page, 'Title')).toHaveValue('About your visit');
  await button(page, 'Save survey').click();
  await button(page, 'Save or share the sign').click();
  await expect(shown(page, 'The sign can’t print “김 치”')).toBeVisible();
});
