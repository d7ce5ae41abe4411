import type { MigrationInterface, QueryRunner } from 'typeorm';

/** A migration from a file named like `0040-keywords.sql`. Its number sets the order. */
export function sqlMigration(path: string, sql: string): new () => MigrationInterface {
  const [, order, label] = /(\d+)-([\w-]+)\.sql$/.exec(path) ?? [];
  if (!order) throw new Error(`${path} is not named like a migration`);
  // TypeORM reads the order from a name's last 13 characters.
  const name = `${label}-${order.padStart(13, '0')}`;

  return class implements MigrationInterface {
    name = name;

    async up(runner: QueryRunner): Promise<void> {
      await runner.query(sql);
    }

    down(): Promise<void> {
      return Promise.reject(new Error('Migrations only run forwards. Restore a backup instead.'));
    }
  };
}
