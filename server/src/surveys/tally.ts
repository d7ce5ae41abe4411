import { starRatings, type AnswerValue, type Question } from '@shopbell/shared/api/surveys';
import { sumBy } from '@shopbell/shared/numbers/arithmetic';

/** The guests who gave one question the same answer. Written answers make one group without values. */
export interface AnswerGroup {
  questionId: string;
  value: AnswerValue;
  count: number;
}

export function tally({ options, ...question }: Question, allGroups: AnswerGroup[]) {
  const groups = allGroups.filter(({ questionId }) => questionId === question.id);
  const rated = question.type === 'stars';
  const offered = rated ? starRatings.toReversed().map(String) : options;

  const counts = new Map(offered.map(value => [value, 0]));
  for (const { value, count } of groups) {
    for (const chosen of [value].flat().map(String))
      counts.set(chosen, (counts.get(chosen) ?? 0) + count);
  }

  const answerCount = sumBy(groups, ({ count }) => count);
  return {
    ...question,
    answerCount,
    counts: [...counts].map(([value, count]) => ({
      value,
      count,
      retired: !offered.includes(value),
    })),
    averageStars:
      rated && answerCount > 0
        ? sumBy(groups, ({ value, count }) => Number(value) * count) / answerCount
        : null,
  };
}
