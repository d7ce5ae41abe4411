import { describe, expect, test } from 'vitest';
import { voiceApi } from '@shopbell/shared/api/voice';
import { compileKeywords } from '@shopbell/shared/keywords/matcher';
import { phrasebooks } from '../../../../dev/fakes/ai/phrasebook';
import { readBrief } from '../../../../dev/fakes/ai/read-brief';
import { draftingStandIn, GOOD_REPLY, PRAISE } from '../../../../test/helpers/drafting';

const { standIn, ai, shopWith, modelWrites, replyRequests } = await draftingStandIn();

const keywords = [
  { text: '自家製餃子', lang: 'ja', spellings: [{ lang: 'fr', text: 'gyozas maison' }] },
  { text: '鶏白湯ラーメン', lang: 'ja', spellings: [] },
  { text: '深夜営業', lang: 'ja', spellings: [], usedInReplies: false },
];
const keywordsIn = text =>
  compileKeywords(keywords)(text).map(({ start, end }) => text.slice(start, end));
const JAPANESE = { comment: 'とても美味しかったです。また来ます。' };
const lastBrief = () => readBrief(replyRequests().at(-1));

describe('the voice', () => {
  test('is saved tidily, and shapes the prompt and the signature', async () => {
    const { review, owner, shopId, setVoice } = await shopWith([{}], { keywords });
    const signature = '自家製餃子と鶏白湯ラーメンの鈴屋';
    await setVoice({
      tone: 'formal',
      length: 'short',
      signature: ` ${signature} `,
      facts: ['Open late', ' ', 'Open late'],
    });
    expect(await owner.call(voiceApi.read, { shopId })).toMatchObject({
      signature,
      facts: ['Open late'],
    });

    modelWrites(GOOD_REPLY);
    const { text } = await review.draft();
    expect(text).toBe(`${GOOD_REPLY}\n\n${signature}`);
    expect(replyRequests()[0].reminder).toMatch(/Sound formal.*one or two short sentences/s);
    expect((await review.draft({ rewrite: 'warmer', baseText: text })).text).toBe(text);
    expect(lastBrief()).toMatchObject({ draft: GOOD_REPLY, facts: ['Open late'] });
  });

  test.each(['Best regards,\nThe Kamo Inn Team', 'Warmly,\n\nJohn Smith, Manager'])(
    'takes the place of the model’s own %j, but not of the owner’s',
    async ending => {
      const { review, setVoice } = await shopWith();
      await setVoice({ signature: 'Yamada' });
      const letter = `Dear guest,\n\n${GOOD_REPLY}\n\n${ending}`;
      modelWrites(letter);
      expect((await review.draft()).text).toBe(`Dear guest,\n\n${GOOD_REPLY}\n\nYamada`);
      expect((await review.draft({ rewrite: 'warmer', baseText: letter })).text).toContain(ending);
    },
  );

  test('shows how a like reply began, and not what it was about', async () => {
    const { reviews } = await shopWith([{ stars: 1 }, { stars: 5 }, { stars: 3 }]);
    modelWrites('我们非常抱歉听到您提到的卫生问题。', '谢谢您！');
    for (const review of reviews) await review.draft({ lang: 'zh-Hans' });
    expect(replyRequests().map(({ data }) => data.recentOpenings)).toEqual([
      undefined,
      undefined,
      ['我们非常抱歉听到'],
    ]);
  });

  test('is learned from what people wrote, without the names in it', async () => {
    const { reviews } = await shopWith([
      { author: 'Robert Smith', reply: 'Cheers Robert, you made our day!' },
      { author: 'Yuki Mori' },
      {},
      {},
    ]);
    await reviews[1].send('Thanks Yuki, slurp again soon!');
    modelWrites(GOOD_REPLY, 'How kind of you!');
    await reviews[2].send((await reviews[2].draft()).text);
    await reviews[3].draft();
    expect(lastBrief().ownersReplies.sort()).toEqual([
      'Cheers, you made our day!',
      'Thanks, slurp again soon!',
    ]);
    expect(lastBrief().recentOpenings).toContain('Thank you for your');
    expect(JSON.stringify(ai.requests)).not.toMatch(/Robert|Yuki/);
  });
});

describe('the reviewer’s name', () => {
  test('is put in by code, and never reaches the model', async () => {
    const { review } = await shopWith([
      { author: 'Marie Dubois', comment: `${PRAISE} Marie Dubois` },
    ]);
    expect((await review.draft()).text).toContain('Hello Marie Dubois,');
    const warmer = await review.draft({ rewrite: 'warmer', baseText: 'Thank you, Marie!' });
    expect(warmer.text).toContain('Thank you, Marie!');
    expect(JSON.stringify(ai.requests)).not.toMatch(/Marie|Dubois/);
  });

  test.each([
    ['en', 'Thank you, Mr. {{name}}!', 'Thank you, Alex!'],
    ['fr', 'Monsieur/Madame {{name}}, merci !', 'Alex, merci !'],
    ['es', 'Gracias, Señorita {{name}}.', 'Gracias, Alex.'],
    ['zh-Hans', '{{name}}先生/女士，谢谢您！', 'Alex，谢谢您！'],
  ])('gets no guessed title in %s', async (lang, answer, published) => {
    const { review } = await shopWith([{ author: 'Alex' }]);
    modelWrites(answer);
    expect((await review.draft({ lang })).text).toBe(published);
  });

  test('cannot hide an offer from the checks', async () => {
    const { review } = await shopWith([{ author: 'The House' }]);
    modelWrites('Thank you! Your next bowl is on the house.');
    expect((await review.tryDraft()).body.details).toEqual({ check: 'offer' });
  });

  test.each([
    ['the reviewer is anonymous', null, true],
    ['the owner prefers it', 'Marie', false],
    ['it is a link', 'cheap-pills.com', true],
    ['it holds a keyword', '自家製餃子ファン', true],
  ])('is left out when %s', async (_, author, useReviewerName) => {
    const { review, setVoice } = await shopWith([{ author }], { keywords });
    await setVoice({ useReviewerName });
    modelWrites('Thank you, {{name}}! See you soon.');
    expect((await review.draft()).text).toBe('Thank you! See you soon.');
  });
});

describe('keywords', () => {
  test('take turns, unless the review names one', async () => {
    const named = { comment: '深夜営業で、自家製餃子がとても美味しかったです。' };
    const { reviews } = await shopWith([JAPANESE, JAPANESE, JAPANESE, named], { keywords });
    const used = [];
    for (const review of reviews) {
      standIn.clock.hold(standIn.clock.after(1));
      used.push(...keywordsIn((await review.draft()).text));
    }
    expect(used).toEqual(['自家製餃子', '鶏白湯ラーメン', '自家製餃子', '自家製餃子']);
    expect(replyRequests().map(({ data }) => data.doNotUse)).toEqual([
      undefined,
      undefined,
      undefined,
      ['深夜営業'],
    ]);
  });

  test('are not held up by one that the model never uses', async () => {
    const comments = ['', '！', '！！'].map(end => ({ comment: JAPANESE.comment + end }));
    const { reviews } = await shopWith(comments, { keywords });
    modelWrites('ありがとうございます。');
    for (const review of reviews) await review.draft();
    const offered = replyRequests().map(({ data }) => data.toRecommend.join());
    expect(new Set(offered)).toEqual(new Set(['自家製餃子', '鶏白湯ラーメン']));
  });

  test('come in the reply’s own spelling, and never in an apology', async () => {
    const { reviews } = await shopWith([JAPANESE, { ...JAPANESE, stars: 1 }], { keywords });
    expect(keywordsIn((await reviews[0].draft({ lang: 'fr' })).text)).toEqual(['gyozas maison']);
    await reviews[1].draft();
    expect(lastBrief().keywords).toEqual([]);
  });

  test('show in a sample reply at each level', async () => {
    const { owner, shopId } = await shopWith([], { keywords });
    for (const [count, keywordLevel] of ['low', 'medium', 'high'].entries()) {
      const { text } = await owner.call(voiceApi.sample, { shopId, keywordLevel });
      expect(keywordsIn(text)).toHaveLength(count);
    }
  });
});

describe('a near copy of a recent reply', () => {
  const COPY = GOOD_REPLY.replace('soon.', 'soon!');

  test.each([
    [
      'is replaced by fresh words',
      PRAISE,
      'How kind!',
      { text: 'How kind!', repetitive: false },
      2,
    ],
    ['comes with a hint the second time', PRAISE, COPY, { text: COPY, repetitive: true }, 2],
    [
      'is kept if the next try is unfit',
      PRAISE,
      'Have a refund!',
      { text: COPY, repetitive: true },
      2,
    ],
    ['is fine for a rating alone', '', 'How kind!', { text: COPY, repetitive: false }, 1],
  ])('%s', async (_, comment, secondAnswer, expected, calls) => {
    const { review } = await shopWith([{ comment }, { reply: GOOD_REPLY }]);
    modelWrites(COPY, secondAnswer);
    expect(await review.draft({ lang: 'en' })).toMatchObject(expected);
    expect(replyRequests()).toHaveLength(calls);
  });
});

describe('the stand-in’s canned replies', () => {
  test('pass the checks first time, for every language and kind of review', async () => {
    const kinds = [{}, { stars: 3 }, { stars: 1 }, { comment: '' }, { stars: 2, comment: '' }];
    const { reviews } = await shopWith(kinds, { keywords });
    for (const { language } of phrasebooks) {
      await Promise.all(reviews.map(review => review.draft({ lang: language })));
    }
    expect(replyRequests()).toHaveLength(phrasebooks.length * kinds.length);
  });

  test('stay distinct over a run of like reviews', async () => {
    const { reviews } = await shopWith(Array(25).fill(JAPANESE), { keywords });
    for (const review of reviews) {
      const { text, repetitive } = await review.draft();
      expect(repetitive).toBe(false);
      await review.send(text);
    }
  });
});
