import type { DailyMetrics } from '../../../../server/src/integrations/google/google-performance';
import type { StatePart } from '../google-state';
import { performanceOf, type MonthlyTerm } from '../performance';

interface PerformanceChanges {
  /** Each replaces its day. */
  metrics?: (Partial<DailyMetrics> & Pick<DailyMetrics, 'date'>)[];
  metricsLagDays?: number;
  searchTerms?: MonthlyTerm[];
}

export const state: StatePart<PerformanceChanges> = {
  write(location, { metrics = [], metricsLagDays, searchTerms }) {
    const performance = performanceOf(location);
    performance.lagDays = metricsLagDays ?? performance.lagDays;
    performance.searchTerms = searchTerms ?? performance.searchTerms;
    for (const { views = 0, ...given } of metrics) {
      const unsaid = { mapsViews: Math.ceil(views / 2), calls: 0, routes: 0, web: 0 };
      performance.days.set(given.date, { views, ...unsaid, ...given });
    }
  },

  read: location => ({ metricReads: performanceOf(location).reads }),
};
