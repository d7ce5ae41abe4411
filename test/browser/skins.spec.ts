import { drawBanner, drawLogo } from '../../dev/seed/artwork';
import { agencyBuilder } from '../helpers/agencies';
import { button, expect, field, ownDemo, shown, tab, test } from '../helpers/browser';
import { choosePicture } from '../helpers/skins';

const demo = ownDemo();

const STANDARD = 'rgb(45, 70, 144)';
const FOREST = 'rgb(31, 99, 80)';
const PLUM = 'rgb(107, 52, 128)';

const pick = (page, name) => page.getByRole('radio', { name }).click();
const expectBrand = (control, color) => expect(control).toHaveCSS('background-color', color);

test('a skin applies only once it is saved, and then reaches the agency’s shops', async ({
  page,
  browser,
}) => {
  const client = await agencyBuilder(demo.api).addAgency();
  await demo.openAs(page, client.agent);
  await tab(page, 'Skin').click();
  const save = button(page, 'Save skin');

  await pick(page, 'Gold');
  await pick(page, 'Lightness 5');
  await save.click();
  await expect(shown(page, /so they can’t be saved/)).toBeVisible();
  await button(page, 'Make it readable').click();
  await expect(shown(page, /hard to read/)).toHaveCount(0);

  await button(page, 'Propose 3 skins').click();
  await expect(page.getByRole('radio', { name: /Forest|Sunset|Plum/ })).toHaveCount(3);
  await pick(page, 'Forest');
  await choosePicture(page, 'Choose a logo', await drawLogo());
  await expect(button(page, 'Remove the logo')).toBeVisible();
  await choosePicture(page, 'Add a banner', await drawBanner());
  await expect(button(page, 'Remove banner 1')).toBeVisible();
  await field(page, 'Notices').fill('Closed on Friday');
  await field(page, 'Social links').fill('http://instagram.com/bell');
  await save.click();
  await expect(shown(page, /starting with https/)).toBeVisible();
  await expectBrand(save, STANDARD);

  await field(page, 'Social links').fill('instagram.com/bell');
  await save.click();
  await expectBrand(save, FOREST);

  const owner = await browser.newPage();
  await demo.openAs(owner, client);
  await expectBrand(tab(owner, 'Home'), FOREST);
  for (const text of ['Growing with local shops', 'Closed on Friday', 'Instagram'])
    await expect(shown(owner, text)).toBeVisible();
  await expect(owner.getByAltText('Banner from Test Agency')).toHaveJSProperty('naturalWidth', 900);
  await owner.close();
});

test('a sub-agency makes its own skin, and reverts to its parent’s', async ({ page }) => {
  const build = agencyBuilder(demo.api);
  const { agency } = await build.addAgency();
  await agency.send('PUT', '/agency/skin', {
    colors: { brand: '#1F6350', background: '#FFFFFF', text: '#000000' },
  });
  await demo.openAs(page, await build.addSubAgency(agency));
  await tab(page, 'Skin').click();
  const start = button(page, 'Make our own skin');
  await expectBrand(start, FOREST);

  await start.click();
  await button(page, 'Propose 3 skins').click();
  await pick(page, 'Plum');
  await button(page, 'Save skin').click();
  await expectBrand(button(page, 'Save skin'), PLUM);

  await button(page, 'Revert to the skin of Test Agency').click();
  await button(page, 'Delete and revert').click();
  await expectBrand(start, FOREST);
});
