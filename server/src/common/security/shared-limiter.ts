import type { QueryConfig } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database } from '../database/database';
import { fingerprint } from './tokens';

/**
 * Counts in the database, so that neither another process nor a restart adds to the allowance.
 * `consume` rejects with a `RateLimiterRes` past the limit, and with an `Error` if it cannot count.
 */
export class SharedLimiter extends RateLimiterPostgres {
  constructor(database: Database, name: string, points: number, seconds: number) {
    super({
      storeClient: { query: ({ text, values }: QueryConfig) => database.execute(text, values) },
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: name,
      points,
      duration: seconds,
    });
  }

  /** Keeps e-mail and network addresses out of the table, and every key within its width. */
  override getKey(key: string | number): string {
    return super.getKey(fingerprint(String(key)));
  }
}
