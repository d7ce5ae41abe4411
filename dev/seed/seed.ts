import { UserEntity } from '../../server/src/accounts/entities/user.entity';
import { ShopEntity } from '../../server/src/shops/entities/shop.entity';
import type { TestShop } from '../stand-in/client';
import { finishJobs } from '../stand-in/settle';
import type { StandIn } from '../stand-in/stand-in';
import { anyShop } from './any-shop';
import { arrivals } from './arrivals';
import { kyoto } from './kyoto/kyoto';
import { freshLocation, restoreLocation } from './locations';
import { madrid } from './madrid/madrid';
import { seedShop } from './seed-shop';
import type { ShopStory } from './story';
import { teachKeywords, teachPhrasebook, teachReviews } from './teach-fake-ai';

/** Each `steps/NN-name.seed.ts` exports one as `step`. They run in order, once per database. */
export type SeedStep = (
  standIn: StandIn,
  shops: Record<'kyoto' | 'madrid', TestShop>,
) => Promise<void>;

const steps = import.meta.glob<SeedStep>('./steps/*.seed.ts', { eager: true, import: 'step' });

/** Adds the two sample shops. Where the database has them already, it keeps what is there. */
export async function seed(standIn: StandIn): Promise<void> {
  stockFakes(standIn);
  const found = [await reconnect(standIn, kyoto), await reconnect(standIn, madrid)];
  if (found.includes(true)) return;

  const shops = { kyoto: await seedShop(standIn, kyoto), madrid: await seedShop(standIn, madrid) };
  for (const step of Object.values(steps)) await step(standIn, shops);
  await finishJobs(standIn);
}

function stockFakes({ ai, google, clock }: StandIn): void {
  for (const story of [kyoto, madrid]) {
    teachPhrasebook(ai, story.phrasebook);
    teachReviews(ai, story.waiting);
    teachKeywords(ai, story);
  }
  teachPhrasebook(ai, anyShop);
  teachReviews(ai, Object.values(arrivals).flat());
  google.freshState = location => freshLocation(clock, location);
}

/** False if no earlier run has added this story's owner. */
async function reconnect(standIn: StandIn, story: ShopStory): Promise<boolean> {
  const { database } = standIn;
  const owner = await database.repository(UserEntity).findOneBy({ email: story.email });
  if (!owner) return false;
  const shop = await database
    .repository(ShopEntity)
    .findOne({ where: { ownerId: owner.id }, order: { createdAt: 'ASC' } });
  if (shop && shop.linkState !== 'unlinked') await restoreLocation(standIn, shop.id, story);
  return true;
}
