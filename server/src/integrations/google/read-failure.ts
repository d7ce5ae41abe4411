import { GoogleError, type GoogleProblem } from './google-error';

interface WireError {
  status?: string;
  details?: { reason?: string; metadata?: { quota_limit_value?: string } }[];
  errors?: { reason?: string }[];
}

const PROJECT_REASONS = ['SERVICE_DISABLED', 'accessNotConfigured'];

const reasonsOf = ({ details = [], errors = [] }: WireError): string[] =>
  [...details, ...errors].flatMap(({ reason }) => reason ?? []);

function isProjectAtFault(error: WireError): boolean {
  const isUnapproved = error.details?.some(({ metadata }) => metadata?.quota_limit_value === '0');
  return isUnapproved || reasonsOf(error).some(reason => PROJECT_REASONS.includes(reason));
}

function problemOf(status: number, error?: WireError): GoogleProblem {
  // An HTML page comes from a front end or a gateway, and says nothing about what was asked for.
  if (!error) return 'unavailable';
  if (isProjectAtFault(error)) return 'operator';
  if (status === 401 || status === 403) return 'needs_relink';
  if (status === 404) return 'not_found';
  return status === 408 || status === 429 || status >= 500 ? 'unavailable' : 'refused';
}

export async function readFailure(response: Response, isWrite: boolean): Promise<GoogleError> {
  const body = (await response.json().catch(() => null)) as { error?: WireError } | null;
  const error = body?.error;
  const reasons = reasonsOf(error ?? {});
  const words = ['Google answered', response.status, error?.status, ...reasons];
  return new GoogleError(problemOf(response.status, error), words.filter(Boolean).join(' '), {
    outcomeUnknown: isWrite && response.status >= 500,
    reasons,
  });
}
