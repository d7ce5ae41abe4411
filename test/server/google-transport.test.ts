import 'reflect-metadata';
import { fastify } from 'fastify';
import { afterAll, describe, expect, test } from 'vitest';
import { Clock } from '../../server/src/common/clock';
import { Settings } from '../../server/src/common/config/settings';
import { GoogleOAuth } from '../../server/src/integrations/google/google-oauth';
import { GoogleReviews } from '../../server/src/integrations/google/google-reviews';
import { GoogleTransport } from '../../server/src/integrations/google/google-transport';

// Scripted answers, for the failures and oddities that the fake Google never produces.
const HANG_UP = 'hang up';
const SILENCE = 'silence';
let script = [];
let received = [];

function googleAnswers(...answers) {
  script = answers;
  received = [];
}

const server = fastify({ forceCloseConnections: true });
server.addContentTypeParser('*', { parseAs: 'string' }, (_, body, done) => done(null, body));
server.all('/*', (request, reply) => {
  if (request.url.endsWith(SILENCE)) return;
  received.push(request);
  const answer = script.length > 1 ? script.shift() : script[0];
  if (answer === HANG_UP) request.socket.destroy();
  else reply.status(answer[0]).send(answer[1]);
});
afterAll(() => server.close());

const settings = {
  ...new Settings(),
  GOOGLE_BASE_URL: await server.listen({ port: 0, host: '127.0.0.1' }),
  GOOGLE_CLIENT_ID: 'id',
  GOOGLE_CLIENT_SECRET: 'secret',
  GOOGLE_REQUESTS_PER_MINUTE: 1e6,
  GOOGLE_TIMEOUT_MS: 600_000,
};
const transport = new GoogleTransport(settings);
const access = {
  accountId: '1',
  locationId: '2',
  token: async rejected => (rejected ? 'new' : 'old'),
};

const url = 'https://example.googleapis.com/v1/things';
const read = () => transport.read(access, url);
const write = () => transport.send(access, { method: 'PUT', url, body: {} });
const failure = (code, fields = {}) => [code, { error: { code, ...fields } }];

describe('requests', () => {
  test('go through the base URL, in one language, with lists as repeated parameters', async () => {
    googleAnswers([200, {}]);
    await transport.read(access, url, { metric: ['A', 'B'], day: 0, pageToken: undefined });
    expect(received[0].url).toBe('/example.googleapis.com/v1/things?metric=A&metric=B&day=0');
    expect(received[0].headers).toMatchObject({
      authorization: 'Bearer old',
      'accept-language': 'en',
    });
  });

  test('a read outlasts two passing faults, but not three', async () => {
    googleAnswers(failure(503), HANG_UP, [200, { ok: true }]);
    expect(await read()).toEqual({ ok: true });

    googleAnswers(failure(429));
    await expect(read()).rejects.toMatchObject({ problem: 'unavailable', outcomeUnknown: false });
    expect(received).toHaveLength(3);
  });

  test.each([
    ['a 500', failure(500), { outcomeUnknown: true, unanswered: false }],
    ['a dropped connection', HANG_UP, { outcomeUnknown: true, unanswered: true }],
    ['a cut-off answer', [200, '{"comm'], { outcomeUnknown: true, unanswered: true }],
    ['a 429', failure(429), { outcomeUnknown: false }],
    ['a 400', failure(400), { outcomeUnknown: false }],
  ])('a write is not repeated after %s', async (_, answer, outcome) => {
    googleAnswers(answer);
    await expect(write()).rejects.toMatchObject(outcome);
    expect(received).toHaveLength(1);
  });

  test('a 401 is tried once more, with another token', async () => {
    googleAnswers(failure(401));
    await expect(write()).rejects.toMatchObject({ problem: 'needs_relink' });
    expect(received.map(({ headers }) => headers.authorization)).toEqual([
      'Bearer old',
      'Bearer new',
    ]);
  });

  test('silence ends at the timeout, or sooner at a person’s deadline', async () => {
    const request = { method: 'PUT', url: `${url}/${SILENCE}` };
    const unanswered = { problem: 'unavailable', outcomeUnknown: true };
    const impatient = new GoogleTransport({ ...settings, GOOGLE_TIMEOUT_MS: 20 });
    await expect(impatient.send(access, request)).rejects.toMatchObject(unanswered);

    const hurried = { ...access, deadline: performance.now() + 20 };
    await expect(transport.send(hurried, request)).rejects.toMatchObject(unanswered);
  });

  test('a write whose token does not come by the deadline is known not to have happened', async () => {
    const stuck = { deadline: performance.now(), token: () => new Promise(() => {}) };
    await expect(transport.send(stuck, { method: 'PUT', url })).rejects.toMatchObject({
      problem: 'unavailable',
      outcomeUnknown: false,
    });
  });
});

test.each([
  ['bad input', failure(400), 'google_refused'],
  ['no access', failure(403, { status: 'PERMISSION_DENIED' }), 'link_broken'],
  [
    'a missing scope',
    failure(403, { details: [{ reason: 'ACCESS_TOKEN_SCOPE_INSUFFICIENT' }] }),
    'link_broken',
  ],
  [
    'a disabled API',
    failure(403, { details: [{ reason: 'SERVICE_DISABLED' }] }),
    'google_not_configured',
  ],
  [
    'the same in the older shape',
    failure(403, { errors: [{ reason: 'accessNotConfigured' }] }),
    'google_not_configured',
  ],
  [
    'a quota of zero',
    failure(429, { details: [{ metadata: { quota_limit_value: '0' } }] }),
    'google_not_configured',
  ],
  ['something gone', failure(404, { status: 'NOT_FOUND' }), 'google_not_found'],
  ['an HTML 404', [404, '<!DOCTYPE html>'], 'google_unavailable'],
])('tells %s from other failures', async (_, answer, code) => {
  googleAnswers(answer);
  await expect(read()).rejects.toMatchObject({ kind: { code } });
});

describe('reviews', () => {
  const reviews = new GoogleReviews(transport);

  test('an empty answer is an empty page', async () => {
    googleAnswers([200, {}]);
    expect(await reviews.listPage(access)).toEqual({ reviews: [], total: 0, nextPageToken: null });
  });

  test('unknown values and unstorable text spoil no page', async () => {
    const createTime = '2026-03-01T10:00:00.123456789Z';
    const reviewReply = { comment: 'Thanks', updateTime: createTime, reviewReplyState: 'NEW_KIND' };
    const odd = {
      reviewId: 'odd',
      starRating: 'TWO',
      comment: 'a\0b\ud83c',
      createTime,
      reviewReply,
    };
    const unrated = { reviewId: 'unrated', starRating: 'STAR_RATING_UNSPECIFIED', createTime };
    googleAnswers([200, { reviews: [odd, unrated] }]);

    expect((await reviews.listPage(access)).reviews).toMatchObject([
      {
        stars: 2,
        text: 'ab\ufffd',
        author: '',
        updatedAt: new Date('2026-03-01T10:00:00.123Z'),
        reply: { text: 'Thanks' },
      },
    ]);
  });

  test('a 404 means deleted only while listing works', async () => {
    googleAnswers(failure(404), [200, {}]);
    expect(await reviews.get(access, 'a')).toBeNull();

    googleAnswers(failure(404));
    await expect(reviews.get(access, 'a')).rejects.toMatchObject({ problem: 'not_found' });
  });
});

describe('OAuth', () => {
  const oauth = new GoogleOAuth(settings, new Clock());

  test.each([
    [[400, { error: 'invalid_grant', error_description: 'Bad Request' }], 'needs_relink'],
    [[401, { error: 'invalid_client' }], 'operator'],
    [[503, '<!DOCTYPE html>'], 'unavailable'],
    [HANG_UP, 'unavailable'],
  ])('a refresh answered with %j is %s', async (answer, problem) => {
    googleAnswers(answer);
    await expect(oauth.refresh('token')).rejects.toMatchObject({ problem });
    expect(received).toHaveLength(1);
  });

  test('uses Google’s own host unless told otherwise', async () => {
    const direct = new GoogleOAuth({ ...settings, GOOGLE_BASE_URL: undefined }, new Clock());
    expect((await direct.beginConsent('state')).url).toContain(
      'https://accounts.google.com/o/oauth2/v2/auth?',
    );
  });

  test('says so when the server has no OAuth client', async () => {
    await expect(
      new GoogleOAuth(new Settings(), new Clock()).beginConsent('state'),
    ).rejects.toMatchObject({
      kind: { code: 'google_not_configured', status: 503 },
    });
  });
});
