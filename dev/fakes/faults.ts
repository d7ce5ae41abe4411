import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance, FastifyRequest } from 'fastify';

export interface Fault {
  target: 'api' | 'google' | 'ai' | 'smtp';
  method?: string;
  /** A regular expression, tried on the path with and without its query. */
  path?: string;
  /** 500 by default. A fault with only a delay is slow but succeeds. */
  status?: number;
  delayMs?: number;
  /** Does the work first, then fails. */
  afterEffect?: boolean;
  /** Without it, the fault lasts until it is deleted. */
  times?: number;
}

export class Faults {
  private active: Fault[] = [];

  add(fault: Fault): void {
    this.active.push({ ...fault });
  }

  clear(): void {
    this.active = [];
  }

  take(target: Fault['target'], method = '', url = ''): Fault | undefined {
    const fault = this.active.find(
      ({ path = '', ...candidate }) =>
        candidate.target === target &&
        candidate.times !== 0 &&
        (candidate.method?.toUpperCase() ?? method) === method &&
        [url, url.replace(/\?.*/, '')].some(form => new RegExp(path).test(form)),
    );
    if (fault?.times) fault.times -= 1;
    return fault;
  }

  /** Makes an HTTP server obey this target's faults, failing in that service's own error shape. */
  applyTo(
    server: FastifyInstance,
    target: Fault['target'],
    errorBody: (status: number, request: FastifyRequest) => object,
  ): void {
    const afterwards = new WeakMap<FastifyRequest, Fault>();

    server.addHook('preHandler', async (request, reply) => {
      const fault = request.url.startsWith('/__dev/')
        ? undefined
        : this.take(target, request.method, request.url);
      if (fault?.afterEffect) return void afterwards.set(request, fault);
      const status = fault && (await suffer(fault));
      if (status) return reply.status(status).send(errorBody(status, request));
    });

    server.addHook('onSend', (request, reply, payload, done) => {
      const fault = afterwards.get(request);
      if (!fault) return done(null, payload);
      void suffer(fault).then(status => {
        if (status) void reply.status(status).type('application/json');
        done(null, status ? JSON.stringify(errorBody(status, request)) : payload);
      });
    });
  }
}

/** Waits out a fault's delay, and gives the status to fail with, if any. */
export async function suffer({ delayMs, status }: Fault): Promise<number | undefined> {
  await sleep(delayMs ?? 0, undefined, { ref: false });
  return status ?? (delayMs ? undefined : 500);
}
