import { createHmac, randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { CODE_DIGITS } from '@shopbell/shared/api/accounts';
import { Settings } from '../common/config/settings';

export const MAX_GUESSES = 5;

/** Codes that a person copies from a mail. */
@Injectable()
export class ShortCodes {
  constructor(private readonly settings: Settings) {}

  draw(): string {
    return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  }

  // Keyed, because a million codes are quickly tried against a plain hash.
  hash(code: string): string {
    return createHmac('sha256', this.settings.TOKEN_SECRET).update(code).digest('base64url');
  }
}
