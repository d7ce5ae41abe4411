import { existsSync, readFileSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import tailwind from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const project = resolve(import.meta.dirname, '../..');
const twins = join(import.meta.dirname, 'twins');

/** A file under twins/ replaces the app's file at the same path. */
const browserTwins: Plugin = {
  name: 'browser-twins',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^\./ },
    async handler(source, importer) {
      if (!importer || importer.includes('node_modules')) return null;
      const original = await this.resolve(source, importer);
      const twin = original && join(twins, relative(project, original.id));
      return twin && twin !== importer && existsSync(twin) ? twin : original;
    },
  },
};

/** Babel is slow, so it sees only the files whose animations would freeze without it. */
const holdsWorklets = (file: string) =>
  /'worklet'|useAnimated|useDerivedValue/.test(readFileSync(file, 'utf8'));

export default defineConfig({
  root: import.meta.dirname,
  base: './',
  logLevel: 'warn',
  plugins: [
    browserTwins,
    rnw({
      jsxImportSource: 'nativewind',
      babel: id => (holdsWorklets(id) ? { plugins: ['react-native-worklets/plugin'] } : {}),
    }),
  ],
  css: { postcss: { plugins: [tailwind(join(project, 'tailwind.config.js'))] } },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      checks: { bundlerTimings: false },
      // An import that React Native no longer has would otherwise crash only when it is used.
      onLog: (level, log, report) => report(log.code === 'SHIMMED_EXPORT' ? 'error' : level, log),
    },
  },
});
