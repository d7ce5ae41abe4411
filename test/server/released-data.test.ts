import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { homeApi } from '@shopbell/shared/api/home';
import { shopsApi } from '@shopbell/shared/api/shops';
import { ApiClient } from '../../dev/stand-in/client';
import { openMemoryDatabase } from '../../dev/stand-in/memory-database';
import { standInSettings } from '../../dev/stand-in/start-stand-in';
import { TEST_PASSWORD, testLogins } from '../../dev/stand-in/test-logins';
import { Clock } from '../../server/src/common/clock';
import { loadSettings } from '../../server/src/common/config/load-settings';
import { createServer } from '../../server/src/create-server';
import { TokenVault } from '../../server/src/link/token-vault';

const DUMPS = 'dev/released-databases';

async function readTables(engine) {
  const { rows } = await engine.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const read = async ({ tablename }) => [
    tablename,
    (await engine.query(`SELECT * FROM ${tablename} t ORDER BY t::text`)).rows,
  ];
  return Object.fromEntries(await Promise.all(rows.map(read)));
}

test.each(readdirSync(DUMPS))('the database in %s opens whole', async dump => {
  const engine = await openMemoryDatabase();
  await engine.exec(`${gunzipSync(readFileSync(`${DUMPS}/${dump}`))}; RESET ALL`);
  const { migrations, ...released } = await readTables(engine);

  const app = await createServer(loadSettings(standInSettings), new Clock(), engine);
  onTestFinished(() => app.close());
  expect(await readTables(engine)).toMatchObject(released);
  expect(app.get(TokenVault).open(released.links[0].sealedTokens)).toHaveProperty('refreshToken');

  await app.listen(0, '127.0.0.1');
  const api = new ApiClient(await app.getUrl());
  const { accessToken } = await api.call(accountsApi.logIn, {
    email: testLogins.kyoto.email,
    password: TEST_PASSWORD,
  });
  const owner = api.as(accessToken);
  const [shop] = (await owner.call(shopsApi.list)).items;
  expect((await owner.call(homeApi.read, { shopId: shop.id })).tiles.reviews.total).toBe(640);
});
