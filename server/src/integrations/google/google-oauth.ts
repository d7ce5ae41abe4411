import { Injectable } from '@nestjs/common';
import { CodeChallengeMethod, gaxios, OAuth2Client, type Credentials } from 'google-auth-library';
import { linkApi } from '@shopbell/shared/api/link';
import { Clock } from '../../common/clock';
import { Settings } from '../../common/config/settings';
import { routed } from './addresses';
import { GoogleError, type GoogleProblem } from './google-error';

interface AccessToken {
  accessToken: string;
  expiresAt: Date;
}

export interface GoogleTokens extends AccessToken {
  refreshToken: string;
}

const SCOPE = 'https://www.googleapis.com/auth/business.manage';

const oauthProblems: Record<string, GoogleProblem> = {
  invalid_grant: 'needs_relink',
  admin_policy_enforced: 'needs_relink',
  invalid_client: 'operator',
  unauthorized_client: 'operator',
  redirect_uri_mismatch: 'operator',
};

@Injectable()
export class GoogleOAuth {
  constructor(
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  /** The consent page, and the secret without which its code is worthless. */
  async beginConsent(state: string): Promise<{ url: string; codeVerifier: string }> {
    const client = this.client();
    const { codeVerifier, codeChallenge } = await client.generateCodeVerifierAsync();
    const url = client.generateAuthUrl({
      scope: SCOPE,
      state,
      access_type: 'offline',
      // Without it, only the first consent brings a refresh token.
      prompt: 'consent',
      code_challenge: codeChallenge,
      code_challenge_method: CodeChallengeMethod.S256,
    });
    return { url, codeVerifier };
  }

  /** Null if the person signed in but withheld the permission. */
  async exchange(code: string, codeVerifier: string): Promise<GoogleTokens | null> {
    const { tokens } = await this.client().getToken({ code, codeVerifier }).catch(explain);
    if (!tokens.scope?.split(' ').includes(SCOPE)) return null;
    if (!tokens.refresh_token) throw new GoogleError('unavailable', 'No refresh token came');
    return { ...this.accessTokenIn(tokens), refreshToken: tokens.refresh_token };
  }

  async refresh(refreshToken: string): Promise<AccessToken> {
    const client = this.client();
    client.setCredentials({ refresh_token: refreshToken });
    const { credentials } = await client.refreshAccessToken().catch(explain);
    return this.accessTokenIn(credentials);
  }

  /** Withdraws the Google user's whole grant, not just this token. */
  async revoke(refreshToken: string): Promise<void> {
    await this.client().revokeToken(refreshToken).catch(explain);
  }

  private accessTokenIn({ access_token, expiry_date }: Credentials): AccessToken {
    if (!access_token || !expiry_date) throw new GoogleError('unavailable', 'No access token came');
    return { accessToken: access_token, expiresAt: this.clock.after(expiry_date - Date.now()) };
  }

  private client(): OAuth2Client {
    const { settings } = this;
    if (!settings.GOOGLE_CLIENT_ID || !settings.GOOGLE_CLIENT_SECRET) {
      throw new GoogleError('operator', 'GOOGLE_CLIENT_ID or GOOGLE_CLIENT_SECRET is missing');
    }
    return new OAuth2Client({
      clientId: settings.GOOGLE_CLIENT_ID,
      clientSecret: settings.GOOGLE_CLIENT_SECRET,
      redirectUri: settings.PUBLIC_URL + linkApi.callback.path,
      endpoints: {
        oauth2AuthBaseUrl: routed('https://accounts.google.com/o/oauth2/v2/auth', settings),
        oauth2TokenUrl: routed('https://oauth2.googleapis.com/token', settings),
        oauth2RevokeUrl: routed('https://oauth2.googleapis.com/revoke', settings),
      },
      transporterOptions: {
        fetchImplementation: fetch,
        timeout: settings.GOOGLE_TIMEOUT_MS,
        retryConfig: { retry: 0 },
      },
    });
  }
}

// The library's error is not kept as the cause, because its message can quote a token.
function explain(error: unknown): never {
  const response = error instanceof gaxios.GaxiosError ? error.response : undefined;
  if (!response) throw new GoogleError('unavailable', 'Google’s OAuth server gave no answer');
  const body = response.data as { error?: unknown } | undefined;
  const code = typeof body?.error === 'string' ? body.error : '';
  throw new GoogleError(
    oauthProblems[code] ?? 'unavailable',
    `Google’s OAuth server answered ${response.status} ${code}`,
  );
}
