import { expect, test } from 'vitest';
import { shopsApi } from '@shopbell/shared/api/shops';
import { skinsApi } from '@shopbell/shared/api/skins';
import { DAY } from '@shopbell/shared/durations';
import { standardColors } from '@shopbell/shared/skins/colors';
import { plainPicture, uploadAs } from '../../../test/helpers/pictures';
import { ownStandIn } from '../../../test/helpers/stand-in';
import { AgencyEntity } from '../accounts/entities/agency.entity';

const { api, standIn } = await ownStandIn();
const green = { ...standardColors, brand: '#1F6350' };

async function addAgency(...ancestors) {
  const { shopId, owner, agencyToken } = await api.addShop({ agency: true });
  const { agencyId: id } = await owner.call(shopsApi.read, { shopId });
  const ancestorIds = ancestors.map(ancestor => ancestor.id);
  await standIn.database
    .repository(AgencyEntity)
    .update(id, { parentId: ancestorIds[0] ?? null, ancestorIds });
  const user = api.as(agencyToken);
  return {
    id,
    user,
    save: skin => user.attempt(skinsApi.save, { colors: green, ...skin }),
    shopSkin: async () => (await owner.call(skinsApi.ofShop, { shopId })).skin,
    addImage: async () =>
      (await uploadAs(user, '/agency/images', await plainPicture().png().toBuffer())).body,
  };
}

test('a shop wears the skin of its nearest agency that has one', async () => {
  const top = await addAgency();
  const middle = await addAgency(top);
  const family = [
    top,
    middle,
    await addAgency(middle, top),
    await addAgency(top),
    await addAgency(),
  ];
  const worn = () => Promise.all(family.map(async agency => (await agency.shopSkin())?.subtitle));

  await top.save({ subtitle: 'top' });
  expect(await worn()).toEqual(['top', 'top', 'top', 'top', undefined]);
  await middle.save({ subtitle: 'middle' });
  expect(await worn()).toEqual(['top', 'middle', 'middle', 'top', undefined]);
  expect(await middle.user.call(skinsApi.revert)).toMatchObject({
    own: null,
    inherited: { subtitle: 'top' },
  });
  expect(await worn()).toEqual(['top', 'top', 'top', 'top', undefined]);
});

test('a saved skin is tidied, and keeps its images past the sweep', async () => {
  const agency = await addAgency();
  const [logo, banner, unused] = [
    await agency.addImage(),
    await agency.addImage(),
    await agency.addImage(),
  ];
  await agency.save({
    colors: { ...green, brand: ' #1f6350 ' },
    logoId: logo.id,
    bannerIds: [banner.id],
    notices: [' 年末年始は休業します ', ''],
    links: ['instagram.com/bell', ' Https://instagram.com/bell', '', 'ｈｔｔｐｓ：／／x.com/bell'],
  });
  expect(await agency.shopSkin()).toEqual({
    agencyName: 'Test Agency',
    colors: green,
    logoUrl: logo.url,
    banners: [banner.url],
    subtitle: '',
    notices: ['年末年始は休業します'],
    links: ['https://instagram.com/bell', 'https://x.com/bell'],
  });
  await api.settle(new Date(standIn.clock.now().getTime() + 8 * DAY));
  const statuses = [logo, banner, unused].map(async ({ url }) => (await fetch(url)).status);
  expect(await Promise.all(statuses)).toEqual([200, 200, 404]);
});

test('unreadable colours, unsafe links and another agency’s image are refused', async () => {
  const [agency, other] = [await addAgency(), await addAgency()];
  const refusals = [
    [{ colors: { ...green, brand: '#FFE600' } }, 'skin_unreadable'],
    [{ colors: { ...green, background: green.text } }, 'skin_unreadable'],
    [{ colors: { ...green, text: 'transparent' } }, 'invalid_input'],
    [{ logoId: (await other.addImage()).id }, 'image_gone'],
    ...[
      'http://x.com',
      'javascript:alert(1)',
      'shopbell://link',
      'https://x.com@example.com',
      '@bell',
      'a.com b.com',
    ].map(link => [{ links: [link] }, 'invalid_input']),
  ];
  for (const [skin, code] of refusals)
    expect(await agency.save(skin), JSON.stringify(skin)).toMatchObject({
      status: 422,
      body: { code },
    });
  expect(await agency.shopSkin()).toBeNull();
});

test('the AI proposes exactly three, each fit to save, and none applies by itself', async () => {
  const agency = await addAgency();
  const glaring = {
    name: 'Neon',
    subtitle: '',
    colors: { brand: '#ffff00', background: '#101010', text: '#eeeeee' },
  };
  const sound = (await agency.user.call(skinsApi.propose)).proposals;
  standIn.ai.script('skin_proposals', [
    { first: sound[0], second: sound[1], third: glaring },
    { first: sound[0], second: sound[1] },
  ]);

  const { proposals } = await agency.user.call(skinsApi.propose, { wish: 'ネオン' });
  expect(proposals).toEqual([sound[0], sound[1], expect.objectContaining({ name: 'Neon' })]);
  expect((await agency.user.attempt(skinsApi.propose)).body.code).toBe('ai_unusable');
  expect(await agency.shopSkin()).toBeNull();
  for (const proposal of proposals) expect((await agency.save(proposal)).status).toBe(200);
});
