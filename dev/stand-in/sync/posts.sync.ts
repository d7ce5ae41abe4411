import { Jobs } from '../../../server/src/common/jobs/jobs';
import { syncPostsJob } from '../../../server/src/posts/publishing/post-mirror';
import type { GoogleSync } from '../settle';

export const sync: GoogleSync = ({ app }, shops) => app.get(Jobs).enqueue(syncPostsJob, ...shops);
