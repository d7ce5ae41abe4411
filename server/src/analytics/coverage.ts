import {
  addDays,
  earlier,
  later,
  monthsEarlier,
  stretchBefore,
  type Day,
  type Span,
} from '@shopbell/shared/numbers/calendar';

/** Google is at most this late, so older zeros are real. */
const LONGEST_LAG_DAYS = 5;

export function lastReportedDay(lastActiveDay: Day | null, syncDay: Day, today: Day): Day {
  const certain = addDays(syncDay, -LONGEST_LAG_DAYS);
  return earlier(later(lastActiveDay ?? certain, certain), today);
}

/** The stretches that equal a range's reported part, where the shop's data covers them. */
export function comparableStretches(
  range: Span,
  data: Span | null,
): Record<'previous' | 'lastYear', Span | null> {
  if (!data || data.to < range.from) return { previous: null, lastYear: null };
  const reported = { from: range.from, to: data.to };
  const ifCovered = (span: Span) => (span.from >= data.from ? span : null);
  return {
    previous: ifCovered(stretchBefore(reported)),
    lastYear: ifCovered(monthsEarlier(reported, 12)),
  };
}
