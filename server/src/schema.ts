import { sqlMigration } from './common/database/sql-migration';

const entityFiles = import.meta.glob<Record<string, new () => object>>('./*/entities/*.entity.ts', {
  eager: true,
});
const migrationFiles = import.meta.glob<string>('./migrations/*.sql', {
  eager: true,
  query: '?raw',
  import: 'default',
});

export const schema = {
  entities: Object.values(entityFiles).flatMap(file => Object.values(file)),
  migrations: Object.entries(migrationFiles).map(([path, sql]) => sqlMigration(path, sql)),
};
