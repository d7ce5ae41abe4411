import { expect, test } from 'vitest';
import { ownStandIn } from '../../../../test/helpers/stand-in';
import { sideBySide } from './side-by-side';

const { database } = (await ownStandIn()).standIn;

test('queries side by side each get their own values', async () => {
  const query = sideBySide(
    'SELECT $2::int - $1::int + $2 AS first',
    'SELECT 0 AS second',
    'SELECT $1::text AS third',
  );
  expect(await database.rows(query, [1, 10, 'own'])).toEqual([
    { first: 19, second: 0, third: 'own' },
  ]);
});

test('a transaction keeps all its statements while others begin and end', async () => {
  await database.execute('CREATE TABLE marks (name text)');
  const mark = name => database.execute('INSERT INTO marks VALUES ($1)', [name]);
  for (const name of ['kept', 'kept too']) {
    const kept = database.transaction(() => mark(name));
    const undone = database.transaction(async () => {
      await mark('before the other ends');
      await kept;
      await mark('after it');
      throw new Error('Undo');
    });
    await expect(undone).rejects.toThrow('Undo');
  }
  expect(await database.rows('TABLE marks ORDER BY name')).toEqual([
    { name: 'kept' },
    { name: 'kept too' },
  ]);
});

test('a statement that fails leaves nothing behind for the next, however often', async () => {
  for (let round = 0; round < 12; round++) {
    await expect(database.execute('BEGIN; SELECT 1 / 0; COMMIT')).rejects.toThrow('by zero');
    expect(await database.rows('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  }
});

test.skipIf(database.embedded)('a lost connection fails only its own query', async () => {
  await expect(database.execute('SELECT pg_terminate_backend(pg_backend_pid())')).rejects.toThrow(
    'terminating connection',
  );
  expect(await database.rows('SELECT 1 AS one')).toEqual([{ one: 1 }]);
});
