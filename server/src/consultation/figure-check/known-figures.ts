import type { DisplayLanguage } from '@shopbell/shared/languages';
import type { Facts } from '../shop-facts';
import { quotedFigures, type Figure } from './quoted-figures';

/** A number is about whatever the keys that lead to it say. */
function figuresIn(fact: unknown, about: string, language: DisplayLanguage): Figure[] {
  if (typeof fact === 'string') return quotedFigures(fact, language);
  if (typeof fact !== 'number') {
    return Object.entries(fact ?? {}).flatMap(([key, part]) =>
      figuresIn(part, `${about} ${key}`, language),
    );
  }
  // Single reviews' stars would vouch for any count from 1 to 5.
  if (about.endsWith('stars')) return [];
  const isPercent = about.endsWith('shareOfAnswers');
  return [{ value: isPercent ? fact * 100 : fact, isPercent, about }];
}

function changes(about: string, now: unknown, ...earlier: unknown[]): Figure[] {
  return earlier.flatMap(before => {
    if (typeof now !== 'number' || typeof before !== 'number') return [];
    const value = Math.abs(now - before);
    return [
      { value, isPercent: false, about },
      { value: (value / before) * 100, isPercent: true, about },
    ];
  });
}

const changesOfEach = (now?: object | null, ...earlier: (object | null | undefined)[]) =>
  Object.entries(now ?? {}).flatMap(([key, value]) =>
    changes(key, value, ...earlier.map((period): unknown => Reflect.get(period ?? {}, key))),
  );

/** What the model was told, and the comparisons that it can rightly work out from that. */
export function knownFigures(facts: Facts, language: DisplayLanguage): Figure[] {
  const { figures, rating, newReviewsUpToThisDayOfTheMonth: reviews } = facts;
  const activity = figures?.lastThreeMonths.profileActivity;
  return [
    ...figuresIn(facts, '', language),
    ...changes('rating', rating.goal, rating.average),
    ...changes('reviews', reviews.thisMonth, reviews.lastMonth, reviews.lastYear),
    ...changesOfEach(figures?.thisMonthSoFar, figures?.allOfLastMonth),
    ...(typeof activity === 'object'
      ? changesOfEach(activity.totals, activity.previous, activity.lastYear)
      : []),
  ];
}
