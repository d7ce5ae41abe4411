import { hash, randomBytes } from 'node:crypto';

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** What is stored in place of a random token. Guessable secrets need a keyed or slow hash. */
export const fingerprint = (token: string): string => hash('sha256', token, 'base64url');
