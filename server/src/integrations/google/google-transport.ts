import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import pRetry from 'p-retry';
import { Settings } from '../../common/config/settings';
import { routed } from './addresses';
import type { GoogleAccess } from './google-access';
import { GoogleError, isGoogleProblem } from './google-error';
import { Pacer } from './pacer';
import { pagesOf, type Paged } from './pages';
import { readFailure } from './read-failure';

/** A list repeats its parameter, and `undefined` leaves it out. */
export type Query = Record<string, string | number | readonly string[] | undefined>;

interface GoogleRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Google's own address, without a query. */
  url: string;
  query?: Query;
  body?: object;
}

const HEADERS = {
  // The language decides how Google marks the translations that it inserts, so it never varies.
  'accept-language': 'en',
  'x-goog-api-format-version': '2',
};

const QUICK_RETRIES = { retries: 2, minTimeout: 100, randomize: true };

/** Fails only with a GoogleError. Google omits zeros, `false` and empty lists from its answers. */
@Injectable()
export class GoogleTransport {
  private readonly pacer: Pacer;

  constructor(private readonly settings: Settings) {
    this.pacer = new Pacer(settings.GOOGLE_REQUESTS_PER_MINUTE);
  }

  read<Answer>(access: GoogleAccess, url: string, query?: Query): Promise<Answer> {
    return pRetry(() => this.send<Answer>(access, { method: 'GET', url, query }), {
      ...QUICK_RETRIES,
      shouldRetry: ({ error }) =>
        isGoogleProblem(error, 'unavailable') && timeUntil(access.deadline) > 0,
    });
  }

  readPages<Page>(access: GoogleAccess, url: string, query: Query, mostPages?: number) {
    return pagesOf(
      pageToken => this.read<Page & Paged>(access, url, { ...query, pageToken }),
      mostPages,
    );
  }

  /** Repeats the request only after a 401, which proves that it had no effect. */
  async send<Answer>(access: GoogleAccess, request: GoogleRequest): Promise<Answer> {
    const token = await this.getReady(access);
    let response = await this.fetch(request, token, access.deadline);
    if (response.status === 401) {
      response = await this.fetch(request, await this.getReady(access, token), access.deadline);
    }
    if (response.ok) return response.json().catch(noAnswerTo(request)) as Promise<Answer>;
    const failure = await readFailure(response, isWrite(request));
    if (failure.problem === 'needs_relink') await access.onDenied?.();
    throw failure;
  }

  /** Waits for a turn, and gives the token to use in it. */
  private getReady(access: GoogleAccess, rejected?: string): Promise<string> {
    const { deadline } = access;
    const turn = deadline ? this.pacer.nextTurn() : this.pacer.backgroundTurn();
    const token = turn.then(() => access.token(rejected));
    return deadline ? Promise.race([failAt(deadline), token]) : token;
  }

  private fetch(request: GoogleRequest, token: string, deadline?: number): Promise<Response> {
    const { method, url, query, body } = request;
    return fetch(withQuery(routed(url, this.settings), query), {
      method,
      headers: {
        ...HEADERS,
        authorization: `Bearer ${token}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(Math.min(this.settings.GOOGLE_TIMEOUT_MS, timeUntil(deadline))),
    }).catch(noAnswerTo(request));
  }
}

const timeUntil = (deadline = Infinity): number =>
  Math.max(0, Math.ceil(deadline - performance.now()));

const isWrite = ({ method }: GoogleRequest): boolean => method !== 'GET';

const noAnswerTo = (request: GoogleRequest) => (cause: unknown) => {
  throw new GoogleError('unavailable', 'Google gave no usable answer', {
    outcomeUnknown: isWrite(request),
    unanswered: true,
    cause,
  });
};

async function failAt(deadline: number): Promise<never> {
  await sleep(timeUntil(deadline), undefined, { ref: false });
  throw new GoogleError('unavailable', 'Time ran out before the request was sent');
}

function withQuery(address: string, query: Query = {}): URL {
  const url = new URL(address);
  for (const [name, value = []] of Object.entries(query)) {
    for (const item of [value].flat()) url.searchParams.append(name, String(item));
  }
  return url;
}
