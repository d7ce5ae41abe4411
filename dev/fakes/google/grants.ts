import { hash } from 'node:crypto';
import { SECOND } from '@shopbell/shared/durations';
import type { Clock } from '../../../server/src/common/clock';
import type { FakeUser } from './directory';

export const CLIENT = {
  id: 'stand-in.apps.googleusercontent.com',
  secret: 'stand-in-client-secret',
};

const ACCESS_SECONDS = 3599;

export type OAuthParameters = Partial<Record<string, string>>;

interface Token {
  user: FakeUser;
  grant: FakeUser['grant'];
  scope?: string;
}

/** The codes and tokens of the fake OAuth server. A method gives `undefined` for a bad grant. */
export class Grants {
  private readonly codes = new Map<string, { user: FakeUser; asked: OAuthParameters }>();
  private readonly refreshTokens = new Map<string, Token>();
  private readonly accessTokens = new Map<string, Token & { expiresAt: Date }>();
  private issued = 0;

  constructor(private readonly clock: Clock) {}

  /** Where the browser goes once `user` has allowed the request, or nobody has. */
  answerConsent(asked: OAuthParameters, user?: FakeUser): URL {
    const url = new URL(asked.redirect_uri ?? '');
    url.searchParams.set('state', asked.state ?? '');
    if (user) url.searchParams.set('code', this.issue('code', this.codes, { user, asked }));
    else url.searchParams.set('error', 'access_denied');
    return url;
  }

  exchange({ code = '', code_verifier = '', redirect_uri }: OAuthParameters): object | undefined {
    const consent = this.codes.get(code);
    this.codes.delete(code);
    if (!consent) return undefined;
    const { user, asked } = consent;
    const challenge =
      asked.code_challenge_method === 'S256'
        ? hash('sha256', code_verifier, 'base64url')
        : code_verifier;
    if (challenge !== asked.code_challenge || redirect_uri !== asked.redirect_uri) return undefined;

    if (user.grant.revoked) user.grant = { revoked: false };
    const token = { user, grant: user.grant, scope: asked.scope };
    const isLasting = asked.access_type === 'offline' && asked.prompt === 'consent';
    return {
      ...this.accessAnswer(token),
      refresh_token: isLasting ? this.issue('refresh', this.refreshTokens, token) : undefined,
    };
  }

  refresh({ refresh_token = '' }: OAuthParameters): object | undefined {
    const token = this.refreshTokens.get(refresh_token);
    return token && !token.grant.revoked ? this.accessAnswer(token) : undefined;
  }

  revoke({ token = '' }: OAuthParameters): object | undefined {
    const { grant } = this.refreshTokens.get(token) ?? this.accessTokens.get(token) ?? {};
    if (!grant || grant.revoked) return undefined;
    grant.revoked = true;
    return {};
  }

  holderOf(accessToken: string): FakeUser | undefined {
    const token = this.accessTokens.get(accessToken);
    return token && !token.grant.revoked && token.expiresAt > this.clock.now()
      ? token.user
      : undefined;
  }

  private accessAnswer(token: Token): object {
    const expiresAt = this.clock.after(ACCESS_SECONDS * SECOND);
    return {
      access_token: this.issue('access', this.accessTokens, { ...token, expiresAt }),
      expires_in: ACCESS_SECONDS,
      token_type: 'Bearer',
      scope: token.scope,
    };
  }

  private issue<Entry extends { user: FakeUser }>(
    kind: string,
    register: Map<string, Entry>,
    entry: Entry,
  ): string {
    const value = `fake-${kind}-${entry.user.id}-${++this.issued}`;
    register.set(value, entry);
    return value;
  }
}
