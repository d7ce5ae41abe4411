import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { postsApi, type Post } from '@shopbell/shared/api/posts';
import { shopsApi } from '@shopbell/shared/api/shops';
import { SECOND } from '@shopbell/shared/durations';
import { FakeSmtp } from '../fakes/fake-smtp';
import { Faults } from '../fakes/faults';
import { Dice } from '../seed/dice';
import { ApiClient } from '../stand-in/client';
import { TEST_PASSWORD } from '../stand-in/test-logins';
import { COMMAND, startBuiltServer, type BuiltServer } from './built-server';
import { Report } from './report';

const WRITERS = 4;
const login = { email: 'owner@shopbell.test', password: TEST_PASSWORD };
const dice = new Dice('embedded');

/** Kills a server on the embedded database during its first start, then again and again as it writes. */
export async function killEmbedded(kills: number): Promise<Report> {
  const report = new Report('One process on the embedded database');
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'shopbell-'));
  process.on('exit', () => rmSync(DATA_DIR, { recursive: true, maxRetries: 3 }));
  const smtp = new FakeSmtp(new Faults());
  const env = { ...(await smtp.start()), DATA_DIR, REQUESTS_PER_MINUTE: '1000000' };

  await killFirstStart(DATA_DIR, report);
  let server = await startBuiltServer('serve', env);
  const { shopId, accessToken } = await openShop(server, smtp);
  const owner = () => new ApiClient(server.url, accessToken);
  const saved: Post[] = [];
  for (let kill = 1; kill < kills; kill++) {
    saved.push(...(await writeUntilKilled(server, owner(), shopId)));
    report.count('kills while writing');
    server = await startBuiltServer('serve', env);
  }

  for (const { id: postId, text } of saved) {
    const found = await owner()
      .call(postsApi.read, { postId })
      .catch(() => null);
    report.forbid(`The draft ${postId}`, { lost: found?.text !== text });
  }
  report.count('acknowledged writes', saved.length);
  report.forbid('The embedded database', { 'took no write': saved.length === 0 });
  await server.stop();
  report.forbid('"serve" on SIGTERM', { 'ended with a failure': (await server.exitCode) !== 0 });
  return report;
}

/** Strikes once the first of the database's files are on disk. */
async function killFirstStart(DATA_DIR: string, report: Report): Promise<void> {
  const child = spawn(process.execPath, [COMMAND, 'serve'], { env: { DATA_DIR, PORT: '0' } });
  const exited = once(child, 'exit');
  while (child.exitCode === null && !existsSync(join(DATA_DIR, 'database.new/base')))
    await sleep(5);
  child.kill('SIGKILL');
  await exited;
  report.count('kills during the first start');
  report.forbid('The first kill', { 'came too late': existsSync(join(DATA_DIR, 'database')) });
}

async function openShop(server: BuiltServer, smtp: FakeSmtp) {
  const api = new ApiClient(server.url);
  await api.call(accountsApi.signUp, login);
  const code = smtp.inbox[0]?.text.match(/\d{6}/)?.[0] ?? '';
  const { accessToken } = await api.call(accountsApi.confirm, { ...login, code });
  const shop = await api
    .as(accessToken)
    .call(shopsApi.create, { name: 'Suzuya', industry: 'cafe' });
  return { shopId: shop.id, accessToken };
}

/** Gives the drafts that the server said it had saved. */
async function writeUntilKilled(
  server: BuiltServer,
  owner: ApiClient,
  shopId: string,
): Promise<Post[]> {
  const saved: Post[] = [];
  const writers = Array.from({ length: WRITERS }, async () => {
    for (;;) saved.push(await owner.call(postsApi.create, { shopId, text: randomUUID() }));
  });
  const kill = sleep(dice.between(SECOND / 2, 2 * SECOND)).then(() => server.stop('SIGKILL'));
  await Promise.allSettled([...writers, kill]);
  return saved;
}
