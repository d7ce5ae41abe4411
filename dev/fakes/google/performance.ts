import type { Day, Span } from '@shopbell/shared/numbers/calendar';
import type { DailyMetrics } from '../../../server/src/integrations/google/google-performance';
import { perLocation } from './directory';

export interface MonthlyTerm {
  text: string;
  /** `YYYY-MM`. */
  month: string;
  count: number;
}

export const performanceOf = perLocation(() => ({
  days: new Map<Day, DailyMetrics>(),
  /** This many of the latest days, today included, look like zeros whatever they hold. */
  lagDays: 0,
  searchTerms: [] as MonthlyTerm[],
  /** The span of each request for metrics that was answered. */
  reads: [] as Span[],
}));
