import type { Assumptions } from './assumptions';
import type { Span } from './calendar';
import type { BucketSpan } from './ranges';

/** The two actions that can end in a sale. */
export interface Leads {
  calls: number;
  routes: number;
}

/** Everything that an estimate is made from, apart from the assumptions. */
export interface LeadCounts {
  range: Leads & Span;
  /** The range by calendar month. */
  months: (Leads & BucketSpan)[];
  /** Null where the data does not cover the stretch. */
  previous: (Leads & Span) | null;
  lastYear: (Leads & Span) | null;
  /** Null for a shop that has never been linked. */
  sinceLinked: (Leads & Span) | null;
  /** The last 30 reported days: the month that a what-if starts from. */
  recentMonth: Leads;
}

/** In minor units. The two parts add up to the revenue. */
export interface Sales {
  revenue: number;
  fromCalls: number;
  fromRoutes: number;
}

export interface SalesComparison {
  revenue: number;
  /** What the range brought beyond that. Negative for a fall. */
  gain: number;
}

export interface Estimate extends Sales {
  /** At two thirds and four thirds of the conversion, which stops at 100%. */
  band: { low: number; high: number };
  /** These add up to the whole, part by part. */
  byMonth: (Sales & BucketSpan)[];
  previous: SalesComparison | null;
  lastYear: SalesComparison | null;
  sinceLinked: number | null;
}

export const countLeads = ({ calls, routes }: Leads): number => calls + routes;

export const PER_MILLE = 1000n;

/** What a thousand leads bring, which is always a whole number of minor units. */
export const salesPerMille = ({ averageSpend, conversionPercent }: Assumptions): bigint =>
  BigInt(Math.round(conversionPercent * 10)) * BigInt(averageSpend);

/** Leads × conversion × spend × a fraction: exact, then rounded half up once. */
export function revenueOf(leads: number, assumptions: Assumptions, times = 1, over = 1): number {
  const exact = BigInt(leads) * salesPerMille(assumptions) * BigInt(times);
  const divisor = PER_MILLE * BigInt(over);
  return Number((exact + divisor / 2n) / divisor);
}

/** The whole simulation. The server answers with it, and the app reruns it on every keystroke. */
export function simulate(counts: LeadCounts, assumptions: Assumptions): Estimate {
  const price = (leads: Leads) => revenueOf(countLeads(leads), assumptions);
  const revenue = price(counts.range);
  const fromCalls = revenueOf(counts.range.calls, assumptions);
  const compare = (leads: Leads) => ({ revenue: price(leads), gain: revenue - price(leads) });
  return {
    revenue,
    fromCalls,
    fromRoutes: revenue - fromCalls,
    band: bandAround(countLeads(counts.range), assumptions),
    byMonth: splitByMonth(counts, assumptions),
    previous: counts.previous && compare(counts.previous),
    lastYear: counts.lastYear && compare(counts.lastYear),
    sinceLinked: counts.sinceLinked && price(counts.sinceLinked),
  };
}

function bandAround(leads: number, assumptions: Assumptions): Estimate['band'] {
  const ifAllBought = revenueOf(leads, { ...assumptions, conversionPercent: 100 });
  return {
    low: revenueOf(leads, assumptions, 2, 3),
    high: Math.min(revenueOf(leads, assumptions, 4, 3), ifAllBought),
  };
}

/** Parts rounded alone would miss the whole, so each is a step of one rounded running total. */
function splitByMonth(counts: LeadCounts, assumptions: Assumptions): Estimate['byMonth'] {
  const step = (before: number, leads: number) =>
    revenueOf(before + leads, assumptions) - revenueOf(before, assumptions);
  let beforeCalls = 0;
  let beforeRoutes = counts.range.calls;
  return counts.months.map(({ from, to, partial, calls, routes }) => {
    const fromCalls = step(beforeCalls, calls);
    const fromRoutes = step(beforeRoutes, routes);
    beforeCalls += calls;
    beforeRoutes += routes;
    return { from, to, partial, revenue: fromCalls + fromRoutes, fromCalls, fromRoutes };
  });
}
