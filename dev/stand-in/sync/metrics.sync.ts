import { syncMetricsJob, syncSearchTermsJob } from '../../../server/src/analytics/sync/sync.jobs';
import { Jobs } from '../../../server/src/common/jobs/jobs';
import type { GoogleSync } from '../settle';

export const sync: GoogleSync = async ({ app }, shops) => {
  await app.get(Jobs).enqueue(syncMetricsJob, ...shops);
  await app.get(Jobs).enqueue(syncSearchTermsJob, ...shops);
};
