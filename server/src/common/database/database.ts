import { AsyncLocalStorage } from 'node:async_hooks';
import { hash } from 'node:crypto';
import { Logger, type OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import {
  DataSource,
  MigrationExecutor,
  type DataSourceOptions,
  type EntityManager,
  type EntityTarget,
  type ObjectLiteral,
  type Repository,
} from 'typeorm';
import type { Settings } from '../config/settings';
import type { EmbeddedConnection } from './embedded-connection';
import { pooledQuery } from './pooled-query';

// A calendar day has no zone, and every count and sum here is far below 2^53.
pg.types.setTypeParser(pg.types.builtins.DATE, day => day);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export interface PreparedQuery {
  name: string;
  text: string;
}

/** For the reads that the benchmark names: PostgreSQL parses and plans them once per connection. */
export const prepared = (text: string): PreparedQuery => ({ name: hash('sha1', text), text });

/**
 * The way to the database. Whatever runs inside `transaction`, queued jobs included, joins it.
 * Never call an outside service there: the embedded database has a single connection.
 */
export class Database implements OnApplicationShutdown {
  private readonly openTransaction = new AsyncLocalStorage<EntityManager>();
  private transactionCount = 0;

  private constructor(
    private readonly source: DataSource,
    readonly embedded?: EmbeddedConnection,
  ) {}

  static async open(
    settings: Settings,
    schema: Pick<DataSourceOptions, 'entities' | 'migrations'>,
    embedded?: EmbeddedConnection,
  ): Promise<Database> {
    const source = new DataSource({
      ...schema,
      type: 'postgres',
      driver: pg,
      url: settings.DATABASE_URL,
      poolSize: settings.DATABASE_POOL_SIZE,
      extra: embedded?.poolConfig(),
      uuidExtension: 'pgcrypto',
      installExtensions: false,
      poolErrorHandler: (err: unknown) =>
        Logger.warn({ msg: 'A database connection was lost', err }),
    });
    const database = new Database(await source.initialize(), embedded);
    await database.migrate();
    return database;
  }

  /** Ask for it at each use: a repository that is kept would miss the open transaction. */
  repository<Entity extends ObjectLiteral>(entity: EntityTarget<Entity>): Repository<Entity> {
    return this.manager().getRepository(entity);
  }

  async transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.manager().queryRunner) return work();
    this.transactionCount++;
    try {
      return await this.source.transaction(manager => this.openTransaction.run(manager, work));
    } finally {
      // Before Node 24, a storage that is enabled slows every promise. `run` enables it again.
      if (--this.transactionCount === 0) this.openTransaction.disable();
    }
  }

  /** A transaction that waits for every other one of the same name, in any process. */
  exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
    return this.transaction(async () => {
      await this.execute('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
      return work();
    });
  }

  async rows<Row>(query: string | PreparedQuery, values?: unknown[]): Promise<Row[]> {
    return (await this.execute(query, values)).rows as Row[];
  }

  async execute(query: string | PreparedQuery, values?: unknown[]): Promise<pg.QueryResult> {
    const config =
      typeof query === 'string'
        ? { text: query, values }
        : { name: query.name, text: query.text, values };
    const runner = this.manager().queryRunner;
    if (!runner) return pooledQuery(this.pool(), config);
    return ((await runner.connect()) as pg.PoolClient).query(config);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.source.destroy();
    await this.embedded?.engine.close();
  }

  private manager(): EntityManager {
    return this.openTransaction.getStore() ?? this.source.manager;
  }

  private pool(): pg.Pool {
    return (this.source.driver as unknown as { master: pg.Pool }).master;
  }

  private async migrate(): Promise<void> {
    await this.exclusively('migrations', () =>
      new MigrationExecutor(this.source, this.manager().queryRunner).executePendingMigrations(),
    );
  }
}
