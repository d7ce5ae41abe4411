import { resolve } from 'node:path';
import staticFiles from '@fastify/static';
import type { StandIn } from '../stand-in';

export const PREVIEW_PATH = '/__dev/preview/';

/** Serves the browser preview, once it has been built, from the API's own origin. */
export function addControls({ http }: StandIn): void {
  void http.register(staticFiles, {
    root: resolve('dev/preview/dist'),
    prefix: PREVIEW_PATH,
    suppressWarning: true,
  });
  http.get('/', (_, reply) => reply.redirect(PREVIEW_PATH));
}
