import { assistants } from '@shopbell/shared/api/diagnosis';
import { WEEK } from '@shopbell/shared/durations';
import { foldKeyword } from '@shopbell/shared/keywords/fold';
import type { DisplayLanguage } from '@shopbell/shared/languages';
import { AioRunEntity } from '../../../server/src/diagnosis/entities/aio-run.entity';
import { RankCheckEntity } from '../../../server/src/diagnosis/entities/rank-check.entity';
import { KeywordEntity } from '../../../server/src/keywords/entities/keyword.entity';
import { KeywordsService } from '../../../server/src/keywords/keywords.service';
import { ShopsService } from '../../../server/src/shops/shops.service';
import { TodoEntity } from '../../../server/src/todos/entities/todo.entity';
import { TodoBuilder } from '../../../server/src/todos/todo-builder';
import { assistantsOf, OTHERS_ONLY, recommending } from '../../fakes/ai/fake-assistants';
import { locationOf } from '../../stand-in/shop-locations';
import type { StandIn } from '../../stand-in/stand-in';
import type { SeedStep } from '../seed';

/** For a shop's keywords in order, week by week from this one back. A run lists each assistant's mentions. */
// prettier-ignore
const pasts = [
  { ranks: [3, 5, 5, 6, 8, 7, 11, 12], runs: [[3, 2, 2], [2, 2, 1], [2, 1, 1], [1, 1, 1]] },
  { ranks: [2, 2, 3, 2, 4, 4, 5, 7], runs: [[2, 3, 1], [2, 3, 1], [2, 2, 1], [1, 2, 1]] },
  { ranks: [8, 7, 9, 12, 12, 15, 14, 19], runs: [[1, 1, 1], [1, 2, 1], [1, 1, 0], [0, 1, 0]] },
  { ranks: [17, 21, 24, 23, 31, 38, 52, null], runs: [[0, 1, 0], [0, 0, 0], [0, 0, 0], [0, 0, 0]] },
];

const QUESTIONS = 3;

async function addRanks(standIn: StandIn, keyword: KeywordEntity, ranks: (number | null)[]) {
  const { database, clock, google } = standIn;
  const { id: keywordId, shopId, text } = keyword;
  const checks = database.repository(RankCheckEntity);
  await checks.delete({ keywordId });
  await checks.insert(
    ranks.map((rank, age) => ({ keywordId, rank, createdAt: clock.before(age * WEEK) })),
  );
  await database.repository(KeywordEntity).update(keywordId, { rank: ranks[0] });
  google.writeState(await locationOf(standIn, shopId), { ranks: { [text]: ranks[0] } });
}

async function addRuns(
  { app, ai, database, clock }: StandIn,
  keyword: KeywordEntity,
  runs: number[][],
) {
  const { id: keywordId, shopId, text } = keyword;
  const countsOf = (mentions: number[] = []) =>
    assistants.map((assistant, place) => ({
      assistant,
      answers: QUESTIONS,
      mentions: mentions[place] ?? 0,
    }));
  await database.repository(AioRunEntity).delete({ keywordId });
  await database.repository(AioRunEntity).insert(
    runs.map((mentions, age) => ({
      shopId,
      keywordId,
      keywordKey: foldKeyword(text),
      state: 'done' as const,
      countsQuota: age < runs.length - 1,
      counts: countsOf(mentions),
      createdAt: clock.before(age * WEEK),
    })),
  );

  const naming = recommending((await app.get(ShopsService).get(shopId)).name);
  const scripts = countsOf(runs[0]).map(({ assistant, mentions }) => {
    const answers = new Array<string>(QUESTIONS).fill(OTHERS_ONLY).fill(naming, 0, mentions);
    return [assistant, answers] as const;
  });
  assistantsOf(ai).script(text, Object.fromEntries(scripts));
}

async function diagnose(
  standIn: StandIn,
  shopId: string,
  language: DisplayLanguage,
  doneTitle: string,
) {
  const { app, database, clock } = standIn;
  for (const [place, keyword] of (await app.get(KeywordsService).ofShop(shopId)).entries()) {
    const past = pasts[place];
    if (!past) break;
    await addRanks(standIn, keyword, past.ranks);
    await addRuns(standIn, keyword, past.runs);
  }
  await database.repository(TodoEntity).save({
    shopId,
    title: doneTitle,
    state: 'done',
    target: 'reviews',
    finding: { check: 'replyRate', figure: 96, fixed: true },
    figureBefore: 58,
    createdAt: clock.before(20 * WEEK),
  });
  await app.get(TodoBuilder).build(shopId, language);
}

export const step: SeedStep = async (standIn, { kyoto, madrid }) => {
  await diagnose(standIn, kyoto.shopId, 'ja', 'たまった口コミに返信する');
  await diagnose(standIn, madrid.shopId, 'es', 'Responde a las reseñas atrasadas');
};
