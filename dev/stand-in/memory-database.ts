import { existsSync, openAsBlob } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { PGlite } from '@electric-sql/pglite';

// Under node_modules, so that installing another PGlite discards it.
const SNAPSHOT = 'node_modules/.cache/shopbell/empty-database.tar';

/** An empty in-memory database, loaded from a snapshot because creating one takes seconds. */
export async function openMemoryDatabase(): Promise<PGlite> {
  if (existsSync(SNAPSHOT)) return PGlite.create({ loadDataDir: await openAsBlob(SNAPSHOT) });

  const engine = await PGlite.create();
  const unfinished = `${SNAPSHOT}.${process.pid}`;
  await mkdir(dirname(SNAPSHOT), { recursive: true });
  await writeFile(unfinished, Buffer.from(await (await engine.dumpDataDir('none')).arrayBuffer()));
  await rename(unfinished, SNAPSHOT);
  return engine;
}
