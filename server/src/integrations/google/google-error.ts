import { googleErrors } from '@shopbell/shared/api/link';
import { AppError } from '../../common/app-error';

const errorKinds = {
  /** Google understood and said no. Asking again changes nothing. */
  refused: googleErrors.google_refused,
  not_found: googleErrors.google_not_found,
  needs_relink: googleErrors.link_broken,
  /** The server's settings or its Cloud project are at fault, so relinking would not help. */
  operator: googleErrors.google_not_configured,
  unavailable: googleErrors.google_unavailable,
};

export type GoogleProblem = keyof typeof errorKinds;

interface Circumstances {
  outcomeUnknown?: boolean;
  unanswered?: boolean;
  reasons?: string[];
  cause?: unknown;
}

export class GoogleError extends AppError {
  /** The write may have taken effect. Read before writing again. */
  readonly outcomeUnknown: boolean;
  /** The request timed out or was cut off, so Google may still be working on it. */
  readonly unanswered: boolean;
  /** Google's codes for what it refused, such as `INVALID_PHONE_NUMBER`. */
  readonly reasons: string[];

  /** `summary` is logged, so it holds statuses and reason codes, never a token or anyone's text. */
  constructor(
    readonly problem: GoogleProblem,
    summary: string,
    { outcomeUnknown = false, unanswered = false, reasons = [], cause }: Circumstances = {},
  ) {
    super(errorKinds[problem], { cause: new Error(summary, { cause }) });
    this.outcomeUnknown = outcomeUnknown;
    this.unanswered = unanswered;
    this.reasons = reasons;
  }
}

export const isGoogleProblem = (error: unknown, problem: GoogleProblem): boolean =>
  error instanceof GoogleError && error.problem === problem;
