import { expect, test } from 'vitest';
import { menuApi } from '@shopbell/shared/api/menu';
import { addListedShop, lostAnswer } from '../../../../test/helpers/listed-shop';
import { ownStandIn } from '../../../../test/helpers/stand-in';

const { api } = await ownStandIn();
const { add, addMany, approve, list, remove, status, update } = menuApi;

const itemsOf = async shop => (await shop.call(list)).items;
const nothingWaiting = { added: 0, edited: 0, removed: 0 };
const labels = displayName => [{ displayName, languageCode: 'ja' }];
const yen = units => ({ currencyCode: 'JPY', units });

test('names are trimmed and counted in characters, and prices are taken as typed', async () => {
  const shop = await addListedShop(api);
  for (const [input, saved] of [
    [{ name: ` ${'🍜'.repeat(100)}\u3000`, price: 0 }, { name: '🍜'.repeat(100) }],
    [{ name: 'Ramen', price: '１，２００円' }, { price: 1200 }],
    [{ name: 'Ramen', price: 10_000_000 }, { state: 'new' }],
  ]) {
    expect(await shop.attempt(add, input)).toMatchObject({ status: 201, body: saved });
  }
  for (const [field, value] of [
    ['name', ''],
    ['name', ' \u3000'],
    ['name', 'a'.repeat(101)],
    ['price', -1],
    ['price', 1.5],
    ['price', 10_000_001],
    ['price', '$5'],
  ]) {
    const answer = await shop.attempt(add, { name: 'Ramen', price: 900, [field]: value });
    expect([answer.status, ...Object.keys(answer.body.fields)]).toEqual([422, field]);
  }
  expect(await itemsOf(shop)).toHaveLength(3);
});

test('a bulk entry is saved whole or not at all, in its order, up to the limit', async () => {
  const shop = await addListedShop(api);
  const items = Array.from({ length: 500 }, (_, price) => ({ name: `No. ${price}`, price }));
  const refused = await shop.attempt(addMany, {
    items: [items[0], { name: 'Tea', price: 'free' }],
  });
  expect(Object.keys(refused.body.fields)).toEqual(['items.1.price']);

  await shop.call(addMany, { items });
  const { nextCursor: cursor } = await shop.call(list, { limit: 100 });
  expect((await shop.call(list, { cursor })).items).toMatchObject(items.slice(100, 120));
  expect((await shop.attempt(add, items[0])).body.code).toBe('menu_full');
});

test('changes wait for approval, and what the app does not edit stays on Google', async () => {
  const ramen = {
    labels: [...labels('ラーメン'), { displayName: 'Ramen', languageCode: 'en' }],
    attributes: { price: yen('900'), allergen: ['WHEAT'] },
  };
  const unpriced = { labels: labels('本日の一杯') };
  const menuWith = (...noodles) => [
    {
      labels: labels('お品書き'),
      cuisines: ['JAPANESE'],
      sections: [
        { labels: labels('麺'), items: noodles },
        {
          labels: labels('酒'),
          items: [{ labels: labels('ビール'), attributes: { price: yen('500') } }],
        },
      ],
    },
  ];
  const shop = await addListedShop(api, { foodMenus: menuWith(ramen) });
  const [first, second] = await itemsOf(shop);
  await shop.call(update, { menuItemId: first.id, name: '醤油ラーメン', price: 950 });
  await shop.call(remove, { menuItemId: second.id });
  await shop.call(add, { name: '餃子', price: 450 });
  await api.settle();
  expect((await shop.call(status)).waiting).toEqual({ added: 1, edited: 1, removed: 1 });
  expect((await shop.google()).listingWrites).toEqual([]);

  await shop.changeGoogle({ foodMenus: menuWith(unpriced, ramen) });
  expect((await shop.call(approve)).waiting).toEqual(nothingWaiting);
  const edited = {
    labels: [...labels('醤油ラーメン'), ramen.labels[1]],
    attributes: { price: yen('950'), allergen: ['WHEAT'] },
  };
  expect((await shop.google()).foodMenus).toMatchObject([
    {
      cuisines: ['JAPANESE'],
      sections: [
        { labels: labels('麺'), items: [unpriced, edited] },
        { labels: labels('メニュー'), items: [{ labels: labels('餃子') }] },
      ],
    },
  ]);
});

test('the menu follows Google, and what is already there is marked fixed', async () => {
  const [tea, cake, pie] = ['Tea', 'Cake', 'Pie'].map(name => ({ name, price: 400 }));
  const shop = await addListedShop(api, { menu: [tea, cake] });
  await shop.call(add, pie);
  await shop.follow({ menu: [pie, { ...tea, price: 450 }] });
  expect(await itemsOf(shop)).toMatchObject([
    { name: 'Tea', price: 450, state: 'fixed' },
    { name: 'Pie', state: 'fixed' },
  ]);
});

test('approving again after a lost answer makes no twins, even of items that share a name', async () => {
  const shop = await addListedShop(api, { menu: [{ name: 'Tea', price: 400 }] });
  const [{ id: menuItemId }] = await itemsOf(shop);
  await shop.call(update, { menuItemId, name: 'Coffee', price: 400 });
  await shop.call(add, { name: 'Coffee', price: 600 });
  await api.addFault(lostAnswer);
  expect((await shop.attempt(approve)).status).toBe(502);

  expect((await shop.call(approve)).waiting).toEqual(nothingWaiting);
  const menu = [400, 600].map(price => ({ name: 'Coffee', price }));
  expect(await shop.google()).toMatchObject({ menu, listingWrites: ['foodMenus'] });
  expect(await itemsOf(shop)).toMatchObject(menu);
});

test('a salon’s menu becomes its services, beside those that Google defines', async () => {
  const haircut = { structuredServiceItem: { serviceTypeId: 'job_type_id:haircut' } };
  const listing = { serviceItems: [haircut] };
  const shop = await addListedShop(api, {
    industry: 'hair',
    currency: 'EUR',
    displayLanguage: 'es',
    listing,
  });
  await shop.call(add, { name: 'Tinte', price: '12,5' });
  expect((await shop.call(approve)).waiting).toEqual(nothingWaiting);
  expect((await shop.google()).listing.serviceItems).toMatchObject([
    haircut,
    {
      price: { currencyCode: 'EUR', units: '12', nanos: 500_000_000 },
      freeFormServiceItem: {
        category: 'categories/gcid:service_establishment',
        label: { displayName: 'Tinte' },
      },
    },
  ]);
});

test('a shop that Google allows no menu keeps it in the app and is told so', async () => {
  const shop = await addListedShop(api, { menuKind: 'none' });
  await shop.call(add, { name: 'Gift wrap', price: 100 });
  expect((await shop.attempt(approve)).body.code).toBe('menu_not_allowed');
  await api.settle();
  expect((await shop.call(status)).keptInApp).toBe(true);
  expect(await itemsOf(shop)).toHaveLength(1);
});
