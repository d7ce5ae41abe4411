import { Jobs } from '../../../server/src/common/jobs/jobs';
import { syncListingJob } from '../../../server/src/listing/sync/listing-sync.jobs';
import type { GoogleSync } from '../settle';

export const sync: GoogleSync = ({ app }, shops) => app.get(Jobs).enqueue(syncListingJob, ...shops);
