import { randomUUID } from 'node:crypto';
import { ShopEntity } from '../../../server/src/shops/entities/shop.entity';
import { arrivals, type ArrivalKind } from '../../seed/arrivals';
import { forGoogle } from '../../seed/dated-reviews';
import { receiveReviews } from '../../seed/locations';
import { finishJobs } from '../settle';
import type { StandIn } from '../stand-in';

const kinds = Object.keys(arrivals);

export function addControls(standIn: StandIn): void {
  const { http, database, clock } = standIn;
  const turns = new Map<ArrivalKind, number>();

  function nextReviews(kind: ArrivalKind) {
    const turn = turns.get(kind) ?? 0;
    turns.set(kind, (turn + 1) % arrivals[kind].length);
    return arrivals[kind]
      .slice(turn, turn + 1)
      .map(review => forGoogle({ ...review, externalId: randomUUID(), createdAt: clock.now() }));
  }

  http.post<{ Body?: { kind?: ArrivalKind } }>('/__dev/demo/review', async ({ body }, reply) => {
    const kind = body?.kind ?? 'praise';
    if (!kinds.includes(kind)) {
      return reply
        .status(422)
        .send({ code: 'invalid_input', message: `kind is one of: ${kinds.join(', ')}` });
    }
    const reviews = nextReviews(kind);
    const linked = await database.repository(ShopEntity).findBy({ linkState: 'linked' });
    for (const { id } of linked) await receiveReviews(standIn, id, reviews);
    await finishJobs(standIn);
    return reviews[0];
  });
}
