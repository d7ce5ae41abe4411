import { fastify } from 'fastify';
import type { Clock } from '../../../server/src/common/clock';
import type { Faults } from '../faults';

export class FakeGoogle {
  private readonly server = fastify({ forceCloseConnections: true });

  constructor(
    faults: Faults,
    readonly clock: Clock,
  ) {
    faults.applyTo(this.server, 'google', code => ({
      error: { code, message: 'The service is unavailable.' },
    }));
  }

  /** Gives the settings that point the server here. */
  async start(): Promise<Record<string, string>> {
    return { GOOGLE_BASE_URL: await this.server.listen({ port: 0, host: '127.0.0.1' }) };
  }

  stop(): Promise<void> {
    return this.server.close();
  }
}
