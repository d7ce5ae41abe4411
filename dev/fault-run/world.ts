import { DAY, SECOND } from '@shopbell/shared/durations';
import { Settings } from '../../server/src/common/config/settings';
import { ReviewEntity } from '../../server/src/reviews/entities/review.entity';
import type { Fault } from '../fakes/faults';
import type { FakeLocation } from '../fakes/google/directory';
import { Dice } from '../seed/dice';
import { locationOf } from '../stand-in/shop-locations';
import type { StandIn } from '../stand-in/stand-in';
import { startStandIn } from '../stand-in/start-stand-in';
import { addTestShop } from '../stand-in/test-shops';
import type { Environment } from './built-server';
import type { Report } from './report';

const REVIEWS_PER_SHOP = 100;
const GOOGLE_TIMEOUT = 3 * SECOND;
const STALL = GOOGLE_TIMEOUT + 2 * SECOND;

/** A call that stalls before its effect still has it, after its sender has given up. */
const troubles: Omit<Fault, 'target'>[] = [
  { status: 503 },
  { status: 500, afterEffect: true },
  { delayMs: STALL },
  { delayMs: STALL, afterEffect: true },
];

export interface Shop {
  shopId: string;
  token: string;
  location: FakeLocation;
  reviews: ReviewEntity[];
}

/** Has a stand-in link and import the shops, then closes its server and keeps only its fakes. */
export async function buildWorld(databaseUrl: string, shopCount: number, report: Report) {
  const standIn = await startStandIn({
    DATABASE_URL: databaseUrl,
    GOOGLE_TIMEOUT_MS: String(GOOGLE_TIMEOUT),
  });
  const shops: Shop[] = [];
  while (shops.length < shopCount) shops.push(await addShop(standIn));
  const env: Environment = Object.fromEntries(
    Object.entries(standIn.app.get(Settings)).map(([name, value]) => [name, String(value ?? '')]),
  );
  await standIn.app.close();
  troubleGoogle(standIn, report);
  return { shops, env };
}

async function addShop(standIn: StandIn): Promise<Shop> {
  const { shopId, token } = await addTestShop(standIn, {
    language: 'en',
    reviews: Array.from({ length: REVIEWS_PER_SHOP }, (_, index) => ({
      externalId: `r${index}`,
      comment: 'The ramen was delicious.',
      createdAt: standIn.clock.before(60 * DAY),
    })),
  });
  const reviews = await standIn.database.repository(ReviewEntity).findBy({ shopId });
  return { shopId, token, reviews, location: await locationOf(standIn, shopId) };
}

function troubleGoogle({ google, faults }: StandIn, report: Report): void {
  const dice = new Dice('google');
  google.server.server.prependListener('request', () => {
    report.count('calls to Google');
    if (!dice.chance(0.1)) return;
    report.count('calls to Google that failed or stalled');
    faults.add({ ...dice.deal(troubles), target: 'google', times: 1 });
  });
}
