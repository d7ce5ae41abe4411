import { fastify, type FastifyRequest } from 'fastify';
import type { Clock } from '../../../server/src/common/clock';
import type { Faults } from '../faults';
import { Directory, type FakeLocation, type FakeUser } from './directory';
import { GoogleRefusal, errorBody, notFound } from './google-refusal';
import type { StatePart } from './google-state';
import { CLIENT, Grants } from './grants';
import { sampleReviews } from './sample-reviews';

const apis = import.meta.glob<(google: FakeGoogle) => void>('./apis/*.api.ts', {
  eager: true,
  import: 'addRoutes',
});
const stateParts = import.meta.glob<StatePart>('./state/*.state.ts', {
  eager: true,
  import: 'state',
});

/** Serves what Google has at `https://HOST/PATH` as `/HOST/PATH`. */
export class FakeGoogle {
  readonly server = fastify({
    forceCloseConnections: true,
    routerOptions: { maxParamLength: 1000 },
  });
  readonly directory = new Directory();
  readonly grants: Grants;

  /** Who is signed in to Google in the browser that brings this OAuth `state`. */
  whoConsents?: (state: string) => Promise<FakeUser>;

  /** The state of the location that a new owner is offered. */
  freshState: (location: FakeLocation) => object = () => ({ reviews: sampleReviews(this.clock) });

  constructor(
    faults: Faults,
    readonly clock: Clock,
  ) {
    this.grants = new Grants(clock);
    faults.applyTo(this.server, 'google', code => errorBody(code, 'The request failed.'));
    this.server.setErrorHandler<Partial<GoogleRefusal>>(
      ({ statusCode = 500, message = '', details }, _, reply) =>
        reply.status(statusCode).send(errorBody(statusCode, message, details)),
    );
    this.server.setNotFoundHandler((_, reply) =>
      reply
        .status(404)
        .type('text/html')
        .send('<!DOCTYPE html><title>Error 404 (Not Found)</title>'),
    );
    for (const addRoutes of Object.values(apis)) addRoutes(this);
  }

  /** Gives the settings that point the server here. */
  async start(): Promise<Record<string, string>> {
    return {
      GOOGLE_BASE_URL: await this.server.listen({ port: 0, host: '127.0.0.1' }),
      GOOGLE_CLIENT_ID: CLIENT.id,
      GOOGLE_CLIENT_SECRET: CLIENT.secret,
    };
  }

  stop(): Promise<void> {
    return this.server.close();
  }

  writeState(location: FakeLocation, changes: object, { creating = false } = {}): void {
    for (const part of Object.values(stateParts))
      part.write(location, changes, { google: this, creating });
  }

  readState(location: FakeLocation): object {
    return Object.values(stateParts).reduce(
      (state, part) => ({ ...state, ...part.read?.(location) }),
      {},
    );
  }

  callerOf({ headers }: FastifyRequest): FakeUser {
    const user = this.grants.holderOf(headers.authorization?.replace('Bearer ', '') ?? '');
    if (!user) throw new GoogleRefusal(401, 'Request had invalid authentication credentials.');
    return user;
  }

  /** The location, if the request's token may reach it, through that account if one is named. */
  openLocation(request: FastifyRequest, locationId: string, accountId?: string): FakeLocation {
    const { accounts } = this.callerOf(request);
    const location = this.directory.locations.get(locationId);
    if (!location) throw notFound();
    const isReached = accounts.some(
      ({ id, locations }) => id === (accountId ?? id) && locations.includes(location),
    );
    if (!isReached || !location.verified)
      throw new GoogleRefusal(403, 'The caller does not have permission');
    return location;
  }
}
