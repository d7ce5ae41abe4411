import { Injectable } from '@nestjs/common';
import { Database } from '../common/database/database';

/** Jobs have no foreign keys, so deletion does not cascade to them. */
@Injectable()
export class JobPurge {
  constructor(private readonly database: Database) {}

  /** Deletes each job that names the address, one of these users and shops, or a row of theirs. */
  async purge(email: string, ownerIds: string[]): Promise<void> {
    const lookups = await this.database.rows<{ sql: string }>(
      `SELECT format('SELECT id::text FROM %I WHERE %I = ANY($2)', table_name, owner.column_name) AS sql
       FROM information_schema.columns owner JOIN information_schema.columns id USING (table_schema, table_name)
       WHERE table_schema = current_schema AND id.column_name = 'id' AND owner.column_name IN ('shopId', 'userId')`,
    );
    const names = [
      'SELECT $1::text',
      'SELECT unnest($2::uuid[])::text',
      ...lookups.map(({ sql }) => sql),
    ];
    await this.database.execute(
      `DELETE FROM pgboss.job WHERE id IN (
         SELECT job.id FROM pgboss.job, jsonb_path_query(data, '$.*') named
         WHERE named #>> '{}' IN (${names.join(' UNION ALL ')}))`,
      [email, ownerIds],
    );
  }
}
