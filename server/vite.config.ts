import { defineConfig } from 'vite';

// Nest and TypeORM read decorator metadata, which Node's own type stripping drops.
export default defineConfig({
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  ssr: { noExternal: ['@shopbell/shared'] },
  build: { ssr: 'src/cli.ts', target: 'node20', sourcemap: true },
});
