import { PgBoss } from 'pg-boss';
import { Not } from 'typeorm';
import { Jobs } from '../../../server/src/common/jobs/jobs';
import { ReviewImportEntity } from '../../../server/src/reviews/entities/review-import.entity';
import { fullImportJob } from '../../../server/src/reviews/import/full-import.service';
import { pollJob } from '../../../server/src/reviews/import/import.jobs';
import type { GoogleSync } from '../settle';

export const sync: GoogleSync = async ({ app, database }, shops) => {
  const jobs = app.get(Jobs);

  // An interrupted import goes on from the middle, so it must end before one that sees every page.
  const interrupted = await database
    .repository(ReviewImportEntity)
    .find({ select: { shopId: true }, where: { phase: Not('idle') } });
  await jobs.enqueue(pollJob, ...interrupted);
  await jobs.enqueue(fullImportJob, ...interrupted);
  await app.get(PgBoss).drain(fullImportJob.name);

  await jobs.enqueue(fullImportJob, ...shops);
};
