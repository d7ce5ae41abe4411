import type { FakeAi } from '../fake-ai';
import { shopfront } from '../shopfront';

/** A prompt with this word is blocked, as the real service's moderation would block others. */
const BLOCKED_WORD = /\bgore\b/i;

export function addRoutes({ server }: FakeAi): void {
  server.post<{ Body: { prompt: string } }>('/v1/images/generations', async ({ body }, reply) => {
    if (!BLOCKED_WORD.test(body.prompt))
      return { data: [{ b64_json: (await shopfront()).toString('base64') }] };
    return reply
      .status(400)
      .send({ error: { code: 'moderation_blocked', message: 'Rejected by the safety system.' } });
  });
}
