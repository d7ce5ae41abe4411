import seedrandom from 'seedrandom';
import {
  addDays,
  addMonths,
  dateParts,
  listDays,
  pastMonths,
  weekdayOf,
  type Day,
} from '@shopbell/shared/numbers/calendar';
import { cutIntoBuckets } from '@shopbell/shared/numbers/ranges';
import type { MonthlyTerm } from '../fakes/google/performance';
import type { DailyMetrics } from '../../server/src/integrations/google/google-performance';

interface Audience {
  /** The same seed always gives the same figures. */
  seed: string;
  today: Day;
  /** On an ordinary day at the end of the period. */
  dailyViews: number;
  months?: number;
}

const HISTORY_MONTHS = 18;
const LAG_DAYS = 3;
/** How much of today's audience the shop had at the start. */
const STARTING_SIZE = 0.7;

const fromMonday = [0.78, 0.74, 0.84, 0.92, 1.12, 1.4, 1.2];
// Blossom in spring, the rains in June, holidays in August and leaves in November.
const fromJanuary = [0.92, 0.86, 1.06, 1.18, 1.06, 0.88, 0.92, 1, 0.92, 1.04, 1.16, 1.04];

/** Daily figures with a weekly and a seasonal rhythm, steady growth and Google's lag. */
export function generateMetrics(audience: Audience): DailyMetrics[] {
  const { seed, today, dailyViews, months = HISTORY_MONTHS } = audience;
  const around = scatter(seed);
  const days = listDays({ from: addMonths(today, -months), to: addDays(today, -LAG_DAYS) });
  return days.map((date, index) => {
    const growth = STARTING_SIZE + ((1 - STARTING_SIZE) * index) / days.length;
    const rhythm = (fromMonday[weekdayOf(date) - 1] ?? 1) * seasonOf(date);
    const views = around(dailyViews * growth * rhythm, 0.12);
    return {
      date,
      views,
      mapsViews: around(views * 0.64, 0.08),
      calls: around(views * 0.011, 0.5),
      routes: around(views * 0.045, 0.2),
      web: around(views * 0.019, 0.35),
    };
  });
}

/** Monthly counts for terms listed from the most searched down, with a long tail. */
export function generateSearchTerms(audience: Audience & { terms: string[] }): MonthlyTerm[] {
  const { seed, today, dailyViews, terms, months = HISTORY_MONTHS } = audience;
  const around = scatter(seed);
  return cutIntoBuckets(pastMonths(today, months), 'month').flatMap(({ from }) =>
    terms.map((text, rank) => ({
      text,
      month: from.slice(0, 7),
      count: around(dailyViews * 3 * seasonOf(from) * 0.52 ** rank, 0.15),
    })),
  );
}

const seasonOf = (date: Day) => fromJanuary[dateParts(date).month - 1] ?? 1;

/** Whole numbers within a share of a mean, rounded at random so that small means hold too. */
function scatter(seed: string) {
  const random = seedrandom(seed);
  return (mean: number, spread: number) =>
    Math.floor(mean * (1 + spread * (2 * random() - 1)) + random());
}
