import axios, { isAxiosError, isCancel } from 'axios';
import { accountsApi, type SignedIn } from '@shopbell/shared/api/accounts';
import {
  fillPath,
  type ArgumentsOf,
  type Endpoint,
  type OutputOf,
} from '@shopbell/shared/api/endpoint';
import { commonErrors, type ErrorBody } from '@shopbell/shared/api/errors';
import type { ShopProxy } from '@shopbell/shared/api/proxy';
import { SECOND } from '@shopbell/shared/durations';
import { serverUrl } from '../config';
import { currentLanguage, i18n } from '../i18n';
import { CallFailure } from './callFailure';
import { noteUnreachable } from './connectivity';
import { amendSession, dropSession, session } from './session';
import { toast } from './toast';

export const CALL_TIMEOUT = 20 * SECOND;

/** Calls an endpoint as the person who is logged in. Rejects with a `CallFailure`. */
export function callApi<E extends Endpoint>(
  endpoint: E,
  args: ArgumentsOf<E>,
  signal?: AbortSignal,
): Promise<OutputOf<E>> {
  return withSession(token => exchange(endpoint, args, token, signal));
}

/** Makes an attempt with the access token, and once more with a renewed one if that was refused. */
export async function withSession<Result>(
  attempt: (token?: string) => Promise<Result>,
): Promise<Result> {
  const used = session.get();
  // What a proxy asked is never repeated with the agency user's own token.
  if (used?.proxy) return attempt(used.proxy.accessToken).catch(leaveProxyIfDead(used.proxy));
  try {
    return await attempt(used?.accessToken);
  } catch (error) {
    if (!used || !isDeadToken(error)) throw error;
    if (isCurrent(used)) await renewOnce(used);
    const renewed = session.get();
    // One person's request is never repeated in another's name.
    if (renewed?.user.id !== used.user.id) throw error;
    return attempt(renewed.accessToken).catch(endSessionIfDead(renewed));
  }
}

export const headersFor = (token?: string): Record<string, string> => ({
  'Accept-Language': currentLanguage(),
  ...(token && { Authorization: `Bearer ${token}` }),
});

/** An answer without our error shape came from something in between, or from nothing at all. */
export function failureOf(status: number, body: unknown): CallFailure {
  if (typeof (body as Partial<ErrorBody> | undefined)?.code === 'string')
    return new CallFailure(status, body as ErrorBody);
  noteUnreachable();
  return CallFailure.unanswered('unreachable');
}

let renewal: Promise<void> | undefined;

function renewOnce(stale: SignedIn): Promise<void> {
  renewal ??= exchange(accountsApi.refresh, { refreshToken: stale.refreshToken })
    .then(async tokens => {
      if (isCurrent(stale)) await amendSession(tokens);
    }, endSessionIfDead(stale))
    .finally(() => (renewal = undefined));
  return renewal;
}

const isCurrent = ({ refreshToken }: SignedIn) => session.get()?.refreshToken === refreshToken;

const isDeadToken = (error: unknown) =>
  error instanceof CallFailure && error.is(commonErrors.unauthenticated);

const endSessionIfDead = (tried: SignedIn) => async (error: unknown) => {
  if (isDeadToken(error) && isCurrent(tried)) await dropSession();
  throw error;
};

const leaveProxyIfDead = (tried: ShopProxy) => async (error: unknown) => {
  if (isDeadToken(error) && session.get()?.proxy?.id === tried.id) {
    toast.done(i18n.t('agency.proxy.ended'));
    await amendSession({ proxy: undefined });
  }
  throw error;
};

const asUpload = (file: unknown, token?: string) => ({
  data: file,
  headers: { ...headersFor(token), 'Content-Type': 'application/octet-stream' },
  // axios takes a phone's Blob for a plain object, and would send it as JSON.
  transformRequest: [],
});

async function exchange<E extends Endpoint>(
  { method, path }: E,
  args: ArgumentsOf<E>,
  token?: string,
  signal?: AbortSignal,
): Promise<OutputOf<E>> {
  const { url, input } = fillPath(path, args);
  try {
    const { data } = await axios.request<OutputOf<E>>({
      method,
      url: serverUrl + url,
      [method === 'GET' ? 'params' : 'data']: input,
      headers: headersFor(token),
      ...('file' in input && asUpload(input.file, token)),
      timeout: CALL_TIMEOUT,
      transitional: { clarifyTimeoutError: true },
      signal,
    });
    return data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const { code, response } = error;
    if (isCancel(error)) throw CallFailure.unanswered('cancelled');
    throw code === 'ETIMEDOUT'
      ? CallFailure.unanswered('timeout')
      : failureOf(response?.status ?? 0, response?.data);
  }
}
