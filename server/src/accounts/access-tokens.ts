import { createSecretKey, type KeyObject } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { LRUCache } from 'lru-cache';
import { MINUTE, SECOND } from '@shopbell/shared/durations';
import { Settings } from '../common/config/settings';

/** A token only names rows. What they allow is read from the database on every call. */
export interface TokenClaims {
  sessionId: string;
  proxyId?: string;
}

type VerifiedClaims = TokenClaims & { exp: number };

@Injectable()
export class AccessTokens {
  private readonly jwt = new JwtService();
  private readonly verified = new LRUCache<string, VerifiedClaims>({ max: 20_000 });
  private readonly secret: KeyObject;

  constructor(settings: Settings) {
    this.secret = createSecretKey(settings.TOKEN_SECRET, 'utf8');
  }

  issue(claims: TokenClaims, lifetime = 15 * MINUTE): string {
    return this.jwt.sign(claims, { secret: this.secret, expiresIn: lifetime / SECOND });
  }

  read(token: string): TokenClaims | undefined {
    const claims = this.verified.get(token) ?? this.verify(token);
    return claims && claims.exp * SECOND > Date.now() ? claims : undefined;
  }

  private verify(token: string): VerifiedClaims | undefined {
    try {
      const claims = this.jwt.verify<VerifiedClaims>(token, {
        secret: this.secret,
        algorithms: ['HS256'],
      });
      this.verified.set(token, claims);
      return claims;
    } catch {
      return undefined;
    }
  }
}
