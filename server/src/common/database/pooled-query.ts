import type { Pool, QueryConfig, QueryResult } from 'pg';

/** A lost connection also fails its query, which is where it is reported. */
const ignore = () => undefined;

/**
 * Does what `pool.query` does, without its callbacks. They hold on to the result, and V8 sometimes
 * decides that they are long-lived: every row then waits for a full collection, at hundreds of MB.
 */
export async function pooledQuery(pool: Pool, query: QueryConfig): Promise<QueryResult> {
  const client = await pool.connect();
  let failed = false;
  try {
    return await client.on('error', ignore).query(query);
  } catch (error) {
    failed = true;
    throw error;
  } finally {
    client.off('error', ignore).release(failed);
  }
}
