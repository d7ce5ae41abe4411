import type { SendFailure } from '@shopbell/shared/api/replies';
import { GoogleError, type GoogleProblem } from '../integrations/google/google-error';

const failures: Record<GoogleProblem, SendFailure> = {
  refused: 'google_refused',
  needs_relink: 'link_broken',
  not_found: 'google_unavailable',
  operator: 'google_unavailable',
  unavailable: 'google_unavailable',
};

/** Undefined for an error that is not Google's. */
export const sendFailureOf = (error: unknown): SendFailure | undefined =>
  error instanceof GoogleError ? failures[error.problem] : undefined;
