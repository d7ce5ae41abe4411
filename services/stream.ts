import { readJson } from '@shopbell/shared/json';
import EventSource from 'react-native-sse';
import {
  fillPath,
  type ArgumentsOf,
  type Endpoint,
  type OutputOf,
} from '@shopbell/shared/api/endpoint';
import { serverUrl } from '../config';
import { CallFailure } from './callFailure';
import { CALL_TIMEOUT, failureOf, headersFor, withSession } from './http';

interface Listening<Progress> {
  onProgress: (progress: Progress) => void;
  signal: AbortSignal;
}

/** Like `callApi`, for an endpoint that reports progress before its answer. Silence times it out. */
export function streamApi<E extends Endpoint, Progress>(
  endpoint: E,
  args: ArgumentsOf<E>,
  listening: Listening<Progress>,
): Promise<OutputOf<E>> {
  return withSession(token => listen(endpoint, args, token, listening));
}

function listen<Output, Progress>(
  { method, path }: Endpoint,
  args: object,
  token: string | undefined,
  { onProgress, signal }: Listening<Progress>,
): Promise<Output> {
  if (signal.aborted) return Promise.reject(CallFailure.unanswered('cancelled'));
  const { url, input } = fillPath(path, args);
  const source = new EventSource<'progress' | 'result' | 'failure'>(serverUrl + url, {
    method,
    headers: { ...headersFor(token), 'Content-Type': 'application/json' },
    body: JSON.stringify(input),
    // The library would otherwise wait before connecting, and repeat the request after it ends.
    timeoutBeforeConnection: 0,
    pollingInterval: 0,
    lineEndingCharacter: '\n',
  });
  let silence: ReturnType<typeof setTimeout>;

  return new Promise<Output>((resolve, reject) => {
    const awaitNextEvent = () =>
      setTimeout(() => reject(CallFailure.unanswered('timeout')), CALL_TIMEOUT);
    silence = awaitNextEvent();
    signal.addEventListener('abort', () => reject(CallFailure.unanswered('cancelled')));

    source.addEventListener('progress', ({ data }) => {
      clearTimeout(silence);
      silence = awaitNextEvent();
      onProgress(readJson(data) as Progress);
    });
    source.addEventListener('result', ({ data }) => resolve(readJson(data) as Output));
    source.addEventListener('failure', ({ data }) => {
      const { status, body } = readJson(data) as { status: number; body: unknown };
      reject(failureOf(status, body));
    });
    source.addEventListener('error', event => {
      if (event.type !== 'error') reject(CallFailure.unanswered('unreachable'));
      else if (event.xhrState === XMLHttpRequest.DONE)
        reject(failureOf(event.xhrStatus, readJson(event.message)));
    });
  }).finally(() => {
    clearTimeout(silence);
    source.removeAllEventListeners();
    source.close();
  });
}

/** A gateway's error page is not JSON. */
