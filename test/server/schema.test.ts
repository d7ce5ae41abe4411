import { expect, test } from 'vitest';
import { schema } from '../../server/src/schema';
import { ownStandIn } from '../helpers/stand-in';

const { database } = (await ownStandIn()).standIn;

test.each(schema.entities.map(entity => [entity.name, entity]))(
  'the migrations build the table of %s',
  async (_, entity) => {
    const { tableName, columns } = database.repository(entity).metadata;
    const built = await database.rows(
      `SELECT column_name AS name, is_nullable = 'YES' AS nullable FROM information_schema.columns
     WHERE table_schema = 'public' AND table_name = $1`,
      [tableName],
    );
    const declared = columns.map(column => ({
      name: column.databaseName,
      nullable: column.isNullable,
    }));
    expect(built).toEqual(expect.arrayContaining(declared));
  },
);

test('every reference says what deletion does to it', async () => {
  const undecided = await database.rows(
    `SELECT conname FROM pg_constraint
     WHERE contype = 'f' AND connamespace = 'public'::regnamespace AND confdeltype NOT IN ('c', 'n')`,
  );
  expect(undecided).toEqual([]);
});

test('every reference leads an index, so that a deletion reads no whole table', async () => {
  const unindexed = await database.rows(
    `SELECT conname FROM pg_constraint
     WHERE contype = 'f' AND connamespace = 'public'::regnamespace
       AND NOT EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1])`,
  );
  expect(unindexed).toEqual([]);
});
