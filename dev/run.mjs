// Runs a TypeScript entry, built as the server is: node dev/run.mjs <file> [arguments]
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build } from 'vite';

const [entry] = process.argv.splice(2, 1);
const root = resolve(import.meta.dirname, '../server');

// Built inside the server's folder, from where its dependencies and the workspace's both resolve.
const cache = join(root, 'node_modules/.cache');
mkdirSync(cache, { recursive: true });
const outDir = mkdtempSync(join(cache, 'run-'));
process.on('exit', () => rmSync(outDir, { recursive: true, force: true }));

await build({
  root,
  logLevel: 'warn',
  build: {
    ssr: resolve(entry),
    outDir,
    rolldownOptions: { output: { entryFileNames: 'entry.mjs', codeSplitting: false } },
  },
});
process.setSourceMapsEnabled(true);
await import(pathToFileURL(join(outDir, 'entry.mjs')).href);
