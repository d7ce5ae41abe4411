import type { FastifyReply } from 'fastify';
import { matchDisplayLanguage } from '@shopbell/shared/languages';
import { consentPage } from '../consent-page';
import type { FakeGoogle } from '../fake-google';
import { GoogleRefusal } from '../google-refusal';
import { CLIENT, type OAuthParameters } from '../grants';

interface OAuthRoute {
  Querystring: OAuthParameters;
  Body: OAuthParameters;
}

const CONSENT_PAGE = '/accounts.google.com/o/oauth2/v2/auth';

export function addRoutes(google: FakeGoogle): void {
  const { server, grants } = google;

  server.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_, form, done) => done(null, Object.fromEntries(new URLSearchParams(form))),
  );

  server.get<OAuthRoute>(CONSENT_PAGE, ({ query, headers }, reply) => {
    if (query.client_id !== CLIENT.id)
      throw new GoogleRefusal(401, 'The OAuth client was not found.');
    const language = matchDisplayLanguage(headers['accept-language'] ?? '') ?? 'en';
    return reply.type('text/html').send(consentPage(language));
  });

  server.post<OAuthRoute>(CONSENT_PAGE, async ({ query, body }, reply) => {
    const user =
      body.decision === 'allow' ? await google.whoConsents?.(query.state ?? '') : undefined;
    return reply.redirect(grants.answerConsent(query, user).href, 303);
  });

  server.post<OAuthRoute>('/oauth2.googleapis.com/token', ({ body }, reply) => {
    if (body.client_id !== CLIENT.id || body.client_secret !== CLIENT.secret) {
      return refuse(reply, 'invalid_client', 401);
    }
    const tokens =
      body.grant_type === 'refresh_token' ? grants.refresh(body) : grants.exchange(body);
    return tokens ?? refuse(reply, 'invalid_grant');
  });

  server.post<OAuthRoute>(
    '/oauth2.googleapis.com/revoke',
    ({ query, body }, reply) =>
      grants.revoke({ ...query, ...body }) ?? refuse(reply, 'invalid_token'),
  );
}

/** Unlike Google's APIs, its OAuth server gives `error` as a string. */
function refuse(reply: FastifyReply, error: string, status = 400): object {
  void reply.status(status);
  return { error, error_description: 'Bad Request' };
}
