import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { SECOND } from '@shopbell/shared/durations';

const OUTAGE = 5 * SECOND;
const CRASH = ['stop', '--mode=immediate'];

const outputOf = (command: string, ...args: string[]) =>
  execFileSync(command, args, { encoding: 'utf8' }).trim();

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  const user = process.getuid?.() === 0 ? ['postgres'] : [];
  return { uid: Number(outputOf('id', '-u', ...user)), gid: Number(outputOf('id', '-g', ...user)) };
}

/** A PostgreSQL server on loopback that lasts as long as this process. Needs `pg_config`. */
export async function startCluster() {
  const programs = outputOf('pg_config', '--bindir');
  const [folder, port, owner] = [mkdtempSync('/tmp/shopbell-'), await freePort(), clusterOwner()];
  chownSync(folder, owner.uid, owner.gid);

  const options = { ...owner, cwd: folder, env: { PGDATA: 'data', LC_ALL: 'C' } };
  const run = (program: string, args: string[]) =>
    promisify(execFile)(join(programs, program), args, options);
  const start = () =>
    run('pg_ctl', ['start', '--log=log', `--options=-h 127.0.0.1 -p ${port} -k ${folder}`]);
  process.on('exit', () => {
    spawnSync(join(programs, 'pg_ctl'), CRASH, options);
    rmSync(folder, { recursive: true });
  });

  await run('initdb', ['--username=postgres', '--auth=trust', '--encoding=UTF8']);
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async crashAndRestart() {
      await run('pg_ctl', CRASH);
      await sleep(OUTAGE);
      await start();
    },
  };
}
