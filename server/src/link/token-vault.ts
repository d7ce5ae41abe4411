import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Settings } from '../common/config/settings';
import { GoogleError } from '../integrations/google/google-error';
import type { GoogleTokens } from '../integrations/google/google-oauth';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Encrypts Google's tokens for the database. */
@Injectable()
export class TokenVault {
  private readonly key: Buffer;

  constructor({ ENCRYPTION_SECRET }: Settings) {
    this.key = Buffer.from(hkdfSync('sha256', ENCRYPTION_SECRET, '', 'google-tokens', 32));
  }

  seal(tokens: GoogleTokens): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.key, nonce);
    const parts = [
      nonce,
      cipher.update(JSON.stringify(tokens)),
      cipher.final(),
      cipher.getAuthTag(),
    ];
    return Buffer.concat(parts).toString('base64');
  }

  open(sealed: string): GoogleTokens {
    const tokens = JSON.parse(this.decrypt(Buffer.from(sealed, 'base64'))) as Record<
      keyof GoogleTokens,
      string
    >;
    return { ...tokens, expiresAt: new Date(tokens.expiresAt) };
  }

  private decrypt(bytes: Buffer): string {
    try {
      const decipher = createDecipheriv(CIPHER, this.key, bytes.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      const body = decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES));
      return Buffer.concat([body, decipher.final()]).toString();
    } catch (cause) {
      throw new GoogleError('operator', 'ENCRYPTION_SECRET does not open the tokens', {
        cause,
      });
    }
  }
}
