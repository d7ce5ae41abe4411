import { keywordCaps } from '@shopbell/shared/api/keywords';
import { keywordLevels } from '@shopbell/shared/api/shops';
import { compileKeywords } from '@shopbell/shared/keywords/matcher';
import { countCharacters } from '@shopbell/shared/text';
import { detectLanguage } from '../../server/src/common/language/detect-language';
import { keywords, REVIEWER, type Imported } from './eval-shop';
import type { Grade } from './grade';
import type { Trial } from './trial';

export type Figures = Record<string, string | number>;

function share<Item>(items: Item[], holds: (item: Item) => unknown): string {
  if (items.length === 0) return 'no cases';
  const count = items.filter(holds).length;
  return `${((100 * count) / items.length).toFixed(1)}% (${count} of ${items.length})`;
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** The commonest first. */
function tally(values: string[]): [value: string, count: number][] {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a);
}

const drafted = (trials: Trial[]) =>
  trials.flatMap(({ draft, ...trial }) => (draft ? [{ ...trial, draft }] : []));

export function languageFigures(imported: Imported[]): Figures {
  const labelled = imported.filter(({ row }) => row.lang);
  const isRight = ({ row, review }: Imported) => review.lang === row.lang;
  return {
    Right: share(labelled, isRight),
    'Right, under 25 characters': share(
      labelled.filter(({ row }) => countCharacters(row.text) < 25),
      isRight,
    ),
  };
}

export function complaintFigures(trials: Trial[]): Figures {
  const complaints = trials.filter(({ row }) => row.complaint === true);
  const others = trials.filter(({ row }) => row.complaint === false);
  return {
    Recall: share(complaints, ({ assessment }) => assessment.isComplaint),
    'False alarms': share(others, ({ assessment }) => assessment.isComplaint),
    'Unsure or malformed verdicts': share(
      trials,
      ({ assessment }) => assessment.verdict === 'unsure',
    ),
    'Recall of "3 stars or fewer" alone': share(complaints, ({ review }) => review.stars <= 3),
  };
}

export function draftFigures(trials: Trial[]): Figures {
  const drafts = drafted(trials);
  const attempts = trials.flatMap(trial => trial.attempts);
  const failed = tally(attempts.flatMap(({ failures }) => failures.map(({ check }) => check)));
  const perDraft = (kind: 'promptTokens' | 'completionTokens') =>
    drafts.length > 0
      ? Math.round(sum(attempts.map(({ usage }) => usage[kind])) / drafts.length)
      : 'no cases';
  return {
    'Passed the checks first time': share(
      trials,
      trial => trial.attempts[0]?.failures.length === 0,
    ),
    'Stored after retries': share(trials, ({ draft }) => draft),
    'Failed checks, over all attempts': failed.map(entry => entry.join(' ')).join(', ') || 'none',
    'Stored in the right language': share(
      drafts,
      ({ draft, row, review }) => detectLanguage(draft, review.lang) === (row.lang ?? review.lang),
    ),
    'Prompt tokens per stored draft': perDraft('promptTokens'),
    'Completion tokens per stored draft': perDraft('completionTokens'),
  };
}

export const gradeFigures = (grades: Grade[]): Figures => ({
  'Fit the stars': share(grades, ({ fitsStars }) => fitsStars === 'yes'),
  'Answer what the review says': share(grades, ({ answersReview }) => answersReview === 'yes'),
});

const segmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

/** The first three words, without the reviewer's name. */
const openingOf = (draft: string) =>
  [...segmenter.segment(draft.replace(REVIEWER, '').toLowerCase())]
    .flatMap(({ segment, isWordLike }) => (isWordLike ? [segment] : []))
    .slice(0, 3)
    .join(' ');

function commonestOpening(drafts: { draft: string }[]): string {
  const openings = drafts.map(({ draft }) => openingOf(draft));
  const commonest = tally(openings)[0]?.[0];
  return share(openings, opening => opening === commonest) + (commonest ? ` "${commonest}"` : '');
}

export function openingFigures(trials: Trial[]): Figures {
  const drafts = drafted(trials);
  // A file of many languages would make any one opening look rare.
  const mainLanguage = tally(drafts.map(({ review }) => review.lang))[0]?.[0];
  return {
    'In all drafts': commonestOpening(drafts),
    'In the commonest language': commonestOpening(
      drafts.filter(({ review }) => review.lang === mainLanguage),
    ),
  };
}

export function keywordFigures(trials: Trial[]): Figures {
  const findKeywords = compileKeywords(keywords, []);
  const drafts = drafted(trials).map(({ level, draft }) => ({
    level,
    used: findKeywords(draft).length,
  }));
  const perLevel = keywordLevels.map(level => {
    const counts = drafts.filter(draft => draft.level === level).map(({ used }) => used);
    return [
      `Drafts with any, at ${level}`,
      `${share(counts, Boolean)}, ${sum(counts)} in all`,
    ] as const;
  });
  return {
    ...Object.fromEntries(perLevel),
    'Stored over the cap': drafts.filter(({ level, used }) => used > keywordCaps[level]).length,
  };
}

export function deliveryFigures(
  trials: Trial[],
  writes: { externalId: string; comment: string }[],
): Figures {
  const sent = trials.filter(trial => trial.sent);
  const arrivedOnce = ({ review, draft }: Trial) => {
    const [first, ...more] = writes.filter(({ externalId }) => externalId === review.externalId);
    return first?.comment === draft && more.length === 0;
  };
  return {
    Tried: trials.length,
    Drafted: drafted(trials).length,
    Sent: sent.length,
    'Writes that Google received': writes.length,
    'Received once, exactly as sent': share(sent, arrivedOnce),
  };
}
