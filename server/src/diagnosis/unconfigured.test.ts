import { expect, test } from 'vitest';
import { diagnosisApi } from '@shopbell/shared/api/diagnosis';
import { ownStandIn } from '../../../test/helpers/stand-in';

const { api } = await ownStandIn({ PLACES_API_KEY: '', GEMINI_API_KEY: '', AIMODE_MODEL: '' });
const { owner, shopId } = await api.addShop({ keywords: ['自家製餃子'] });
await api.settle();

test('without a Places key, rank is not measured and nothing is concluded from it', async () => {
  expect(await owner.call(diagnosisApi.ranks, { shopId })).toMatchObject({
    obstacle: 'not_configured',
    keywords: [{ latest: null, attempt: null }],
  });
  const { findings } = await owner.call(diagnosisApi.improvable, { shopId });
  expect(findings.map(({ check }) => check)).not.toContain('rank');
});

test('an assistant without settings has no result, and no other answers for it', async () => {
  const { keywords } = await owner.call(diagnosisApi.mentions, { shopId });
  expect(keywords[0].latest.results).toEqual([
    { assistant: 'chatgpt', answers: 3, mentions: 0, mentionRate: 0 },
  ]);
});
