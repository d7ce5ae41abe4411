import type { Pool, PoolClient, QueryConfig, QueryResult } from 'pg';

/** A lost connection also fails its query, which is where it is reported. */
const ignore = () => undefined;

/** The listener is added at once: an error that comes before it would end the process. */
const checkOut = (pool: Pool) =>
  new Promise<PoolClient>((resolve, reject) =>
    pool.connect((error, client) =>
      error ? reject(error) : resolve((client as PoolClient).on('error', ignore)),
    ),
  );

/**
 * Does what `pool.query` does, without its callbacks. They hold on to the result, and V8 sometimes
 * decides that they are long-lived: every row then waits for a full collection, at hundreds of MB.
 */
export async function pooledQuery(pool: Pool, query: QueryConfig): Promise<QueryResult> {
  const client = await checkOut(pool);
  let failed = false;
  try {
    return await client.query(query);
  } catch (error) {
    failed = true;
    throw error;
  } finally {
    client.off('error', ignore).release(failed);
  }
}
