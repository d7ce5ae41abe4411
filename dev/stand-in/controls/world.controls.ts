import { PgBoss } from 'pg-boss';
import { mailCodeJob } from '../../../server/src/accounts/accounts.jobs';
import type { Fault } from '../../fakes/faults';
import { settle } from '../settle';
import type { StandIn } from '../stand-in';

export function addControls(standIn: StandIn): void {
  const { app, http, clock, faults, smtp } = standIn;

  http.post<{ Body?: { now?: string; exceptShops?: string[] } }>(
    '/__dev/settle',
    async ({ body }) => {
      if (body?.now) clock.hold(new Date(body.now));
      await settle(standIn, body?.exceptShops);
      return { now: clock.now() };
    },
  );

  http.post<{ Body: Fault }>('/__dev/faults', ({ body }) => {
    faults.add(body);
    return body;
  });

  http.delete('/__dev/faults', () => {
    faults.clear();
    return {};
  });

  http.get('/__dev/mail', async () => {
    await app.get(PgBoss).drain(mailCodeJob.name);
    return smtp.inbox;
  });
}
