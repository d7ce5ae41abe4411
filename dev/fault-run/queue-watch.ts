import pg from 'pg';
import { MINUTE, SECOND } from '@shopbell/shared/durations';
import { keepTrying } from './patience';
import type { Report } from './report';

const LONGEST_NEGLECT = 2 * MINUTE;

const NEGLECT = `
  SELECT coalesce(extract(epoch FROM max(now() - greatest(start_after, started_on, heartbeat_on))), 0)::int AS figure
  FROM pgboss.job WHERE state <= 'active'`;

const RETRIED = `SELECT count(*)::int AS figure FROM pgboss.job WHERE retry_count > 0`;
const FAILED = `SELECT count(*)::int AS figure FROM pgboss.job WHERE state = 'failed'`;

/** Jobs left from before an instant, and sweeps of every minute that have not run since. */
const BEHIND = `
  SELECT count(*)::int AS figure FROM (
    SELECT name FROM pgboss.job WHERE state <= 'active' AND created_on < $1
    UNION ALL (
      SELECT name FROM pgboss.schedule WHERE cron = '* * * * *'
      EXCEPT SELECT name FROM pgboss.job WHERE state = 'completed' AND created_on >= $1)
  ) behind`;

/** Looks on as the jobs of killed workers are taken up again. */
export function watchQueues(databaseUrl: string, report: Report) {
  // The watch outlasts the database's restart, and just misses those readings.
  const ignore = () => undefined;
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1 }).on('error', ignore);
  const read = async (query: string, ...values: unknown[]) =>
    Number((await pool.query<{ figure: number }>(query, values)).rows[0]?.figure);

  const neglect: number[] = [];
  const takeReading = async () => neglect.push(await read(NEGLECT));
  const timer = setInterval(() => void takeReading().catch(ignore), SECOND);

  return {
    async expectRecovery() {
      const calmSince = new Date();
      const isLevel = async () => (await read(BEHIND, calmSince)) === 0;
      report.forbid('The queues', { blocked: !(await keepTrying(isLevel, LONGEST_NEGLECT)) });
    },
    async end() {
      clearInterval(timer);
      await takeReading();
      const longest = Math.max(...neglect);
      report.count('jobs taken up again', await read(RETRIED));
      report.count('longest that a job lay untouched, in seconds', longest);
      report.forbid('A job', {
        'lay untouched too long': longest * SECOND > LONGEST_NEGLECT,
        'was given up': (await read(FAILED)) > 0,
      });
      await pool.end();
    },
  };
}
