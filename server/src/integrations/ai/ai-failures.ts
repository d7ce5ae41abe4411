import { APIError } from 'openai';
import { aiErrors } from '@shopbell/shared/api/ai';
import type { ErrorKind } from '@shopbell/shared/api/errors';
import { AppError } from '../../common/app-error';
import type { Usage } from './usage';

/** The model answered, but with nothing to use: cut off, filtered, refused, empty or malformed. */
export class UnusableAnswer extends AppError {
  constructor(
    kind: ErrorKind,
    readonly usage: Usage,
  ) {
    super(kind);
  }
}

/** The model gave no answer at all, so the same call may well succeed later. */
export const isOutage = (error: unknown): boolean =>
  error instanceof AppError && error.kind.code in aiErrors && !(error instanceof UnusableAnswer);

const isApiError = (error: unknown): error is APIError => error instanceof APIError;

/** A wrong key, model or setting, or an empty account: asking again would change nothing. */
function isRejection({ status, code }: APIError): boolean {
  if (code === 'insufficient_quota') return true;
  return status !== undefined && status < 500 && ![408, 409, 429].includes(status);
}

export const isWorthRetryingNow = (error: unknown): boolean =>
  isApiError(error) && !isRejection(error) && !error.headers?.has('retry-after');

/** The service's own message is dropped, because it can quote the prompt or the key. */
export function toAiFailure(error: unknown): AppError {
  if (!isApiError(error)) return new AppError(aiErrors.ai_unavailable);
  const cause = new Error(`Status ${error.status ?? 'none'}, code ${error.code ?? 'none'}`, {
    cause: error.cause,
  });
  return new AppError(aiErrors[isRejection(error) ? 'ai_rejected' : 'ai_unavailable'], { cause });
}
