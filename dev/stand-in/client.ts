import {
  fillPath,
  type ArgumentsOf,
  type Endpoint,
  type Method,
  type OutputOf,
} from '@shopbell/shared/api/endpoint';
import type { SentMail } from '../fakes/fake-smtp';
import type { Fault } from '../fakes/faults';

interface Answer {
  status: number;
  body: unknown;
}

/** Calls a server over HTTP as one caller, for tests, benchmarks and the preview's panel. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  as(token: string): ApiClient {
    return new ApiClient(this.url, token);
  }

  /** The endpoint's answer. Throws on any error. */
  async call<E extends Endpoint>(endpoint: E, args?: ArgumentsOf<E>): Promise<OutputOf<E>> {
    return bodyOf(await this.attempt(endpoint, args), endpoint.path) as OutputOf<E>;
  }

  /** The status and body, whatever they are. */
  attempt({ method, path }: Endpoint, args: object = {}): Promise<Answer> {
    const { url, input } = fillPath(path, args);
    if (method !== 'GET') return this.send(method, url, input);
    const given = Object.entries(input).filter(([, value]) => value !== undefined);
    return this.send(method, `${url}?${new URLSearchParams(given).toString()}`);
  }

  async send(method: Method, path: string, body?: unknown): Promise<Answer> {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(this.token && { authorization: `Bearer ${this.token}` }),
      },
      body: JSON.stringify(body),
      redirect: 'manual',
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  }
}

function bodyOf({ status, body }: Answer, path: string): unknown {
  if (status >= 400) throw new Error(`${path} answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export interface TestShop {
  shopId: string;
  userId: string;
  email: string;
  token: string;
  agencyToken?: string;
}

/** An anonymous caller that also works the stand-in's controls. */
export class StandInClient extends ApiClient {
  private readonly shopsByTest: string[][] = [];

  /** From here on, `settle` spends no time on the shops that earlier tests added. */
  beginTest(): void {
    this.shopsByTest.unshift([]);
  }

  async control<Result>(method: Method, path: string, body?: object): Promise<Result> {
    return bodyOf(await this.send(method, `/__dev${path}`, body), path) as Result;
  }

  async addShop(options: object = {}): Promise<TestShop & { owner: ApiClient }> {
    const shop = await this.control<TestShop>('POST', '/shops', options);
    this.shopsByTest[0]?.push(shop.shopId);
    return { ...shop, owner: this.as(shop.token) };
  }

  changeGoogle(shopId: string, changes: object): Promise<void> {
    return this.control('PUT', `/shops/${shopId}/google`, changes);
  }

  readGoogle(shopId: string): Promise<{ replyWrites: { externalId: string; comment: string }[] }> {
    return this.control('GET', `/shops/${shopId}/google`);
  }

  settle(now?: string | Date): Promise<void> {
    return this.control('POST', '/settle', { now, exceptShops: this.shopsByTest.slice(1).flat() });
  }

  addFault(fault: Fault): Promise<void> {
    return this.control('POST', '/faults', fault);
  }

  clearFaults(): Promise<void> {
    return this.control('DELETE', '/faults');
  }

  async mailTo(address: string): Promise<SentMail[]> {
    return (await this.control<SentMail[]>('GET', '/mail')).filter(mail => mail.to === address);
  }

  async lastCodeFor(address: string): Promise<string | undefined> {
    return (await this.mailTo(address)).at(-1)?.text.match(/^\d{6}$/m)?.[0];
  }
}
