import { expect, test } from 'vitest';
import { keywordsApi } from '@shopbell/shared/api/keywords';
import { voiceApi } from '@shopbell/shared/api/voice';
import { ownStandIn } from '../../../test/helpers/stand-in';

const { api } = await ownStandIn();

test('counts each published reply once, in any spelling, outside the name and signature', async () => {
  const replies = [
    { reply: '自家製餃子をありがとうございます。自家製餃子は毎朝包んでいます。' },
    { reply: 'Merci ! Nos Gyozas Maison vous attendent.' },
    { reply: '自家製餃子とつけ麺', replyModeration: 'rejected' },
    { reply: 'つけ麺つばきへようこそ。\nつけ麺職人 田中' },
    { comment: 'つけ麺が美味しい' },
  ];
  const { owner, shopId } = await api.addShop({
    name: 'つけ麺つばき',
    reviews: replies.map((reply, index) => ({ externalId: `r${index}`, stars: 5, ...reply })),
  });
  const voice = await owner.call(voiceApi.read, { shopId });
  await owner.call(voiceApi.save, { ...voice, shopId, signature: 'つけ麺職人 田中' });
  const gyoza = await owner.call(keywordsApi.add, { shopId, text: '自家製餃子' });
  const noodles = await owner.call(keywordsApi.add, { shopId, text: 'つけ麺' });
  await api.settle();

  expect(await owner.call(keywordsApi.usage, { shopId })).toEqual({
    replies: 3,
    byKeyword: { [gyoza.id]: 2, [noodles.id]: 0 },
  });
  const stranger = await api.addShop();
  expect((await stranger.owner.attempt(keywordsApi.usage, { shopId })).status).toBe(403);
  expect(await stranger.owner.call(keywordsApi.usage, { shopId: stranger.shopId })).toEqual({
    replies: 0,
    byKeyword: {},
  });
});
