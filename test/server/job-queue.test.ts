import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { Jobs } from '../../server/src/common/jobs/jobs';
import { syncSearchTermsJob } from '../../server/src/analytics/sync/sync.jobs';
import { ownStandIn } from '../helpers/stand-in';

const { standIn } = await ownStandIn();

test('the planner learns of a large batch at once', async () => {
  const shops = Array.from({ length: 1000 }, () => ({ shopId: randomUUID() }));
  await standIn.app.get(Jobs).enqueue(syncSearchTermsJob, ...shops);
  const [{ 'QUERY PLAN': plans }] = await standIn.database.rows(
    `EXPLAIN (FORMAT JSON) SELECT FROM pgboss.job WHERE name = '${syncSearchTermsJob.name}'`,
  );
  expect(plans[0].Plan['Plan Rows']).toBeGreaterThan(900);
});
