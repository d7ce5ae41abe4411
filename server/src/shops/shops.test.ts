import { expect, test } from 'vitest';
import { shopsApi } from '@shopbell/shared/api/shops';
import { addTestUser } from '../../../dev/stand-in/test-users';
import { ownStandIn } from '../../../test/helpers/stand-in';

const { api, standIn } = await ownStandIn({ REQUESTS_PER_MINUTE: '20' });

const newUser = async (fields?) => api.as((await addTestUser(standIn, fields)).token);
const cafe = { name: 'Suzuya', industry: 'cafe' };

test('a new shop takes its owner’s language and safe defaults', async () => {
  const owner = await newUser({ language: 'es' });
  expect(await owner.attempt(shopsApi.create, { ...cafe, name: '　Suzuya ' })).toMatchObject({
    status: 201,
    body: {
      name: 'Suzuya',
      language: 'es',
      currency: 'JPY',
      keywordLevel: 'medium',
      linkState: 'unlinked',
      ratingGoal: null,
    },
  });
});

test('only owners create shops', async () => {
  const staff = await newUser({ role: 'staff' });
  expect((await staff.attempt(shopsApi.create, cafe)).status).toBe(403);
});

test('a change touches only the fields that it may name', async () => {
  const owner = await newUser();
  const shop = await owner.call(shopsApi.create, cafe);
  const changes = {
    shopId: shop.id,
    keywordLevel: 'high',
    currency: ' eur',
    linkState: 'linked',
    ownerId: shop.id,
  };
  expect(await owner.call(shopsApi.update, { shopId: shop.id })).toEqual(shop);
  expect(await owner.call(shopsApi.update, changes)).toEqual({
    ...shop,
    keywordLevel: 'high',
    currency: 'EUR',
  });
});

test.each([
  ['name', ' \u200b'],
  ['name', null],
  ['name', 'a\0b'],
  ['name', '\ud83c'],
  ['name', '𠮷'.repeat(101)],
  ['name', JSON.parse(`${'['.repeat(500)}${']'.repeat(500)}`)],
  ['timeZone', 'Mars/Olympus'],
  ['currency', 'YEN'],
  ['language', 'xx'],
])('a bad %s is refused by name (%#)', async (field, value) => {
  const { status, body } = await (
    await newUser()
  ).attempt(shopsApi.create, { ...cafe, [field]: value });
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
});

test('the list pages through shops made at the same instant', async () => {
  standIn.clock.hold(new Date());
  const owner = await newUser();
  for (const name of ['a', 'b', 'c']) await owner.call(shopsApi.create, { ...cafe, name });
  const first = await owner.call(shopsApi.list, { limit: 2 });
  const second = await owner.call(shopsApi.list, { limit: 2, cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(shop => shop.name).sort()).toEqual(['a', 'b', 'c']);
  expect(second.nextCursor).toBeNull();
  expect((await owner.attempt(shopsApi.list, { cursor: 'nonsense' })).status).toBe(422);
});

test('too large a body and too many calls are refused, in the caller’s language', async () => {
  const owner = await newUser({ language: 'ja' });
  expect((await owner.attempt(shopsApi.create, { name: 'a'.repeat(300_000) })).status).toBe(413);
  const answers = await Promise.all(Array.from({ length: 21 }, () => owner.attempt(shopsApi.list)));
  expect(answers.filter(({ status }) => status !== 200)).toMatchObject([
    { status: 429, body: { message: expect.stringContaining('多すぎます') } },
  ]);
});

test('time zones and currencies are offered in the reader’s language', async () => {
  const { timeZones, currencies } = await (
    await newUser({ language: 'ja' })
  ).call(shopsApi.localeChoices, {});
  expect(timeZones).toContainEqual({ code: 'Asia/Tokyo', name: '日本標準時' });
  expect(currencies).toContainEqual({ code: 'EUR', name: 'ユーロ' });
});
