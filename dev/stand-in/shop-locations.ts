import { isUUID } from 'class-validator';
import { commonErrors } from '@shopbell/shared/api/errors';
import { AppError } from '../../server/src/common/app-error';
import { fingerprint } from '../../server/src/common/security/tokens';
import { ConsentService } from '../../server/src/link/consent.service';
import { ConsentRequestEntity } from '../../server/src/link/entities/consent-request.entity';
import { LinkingService } from '../../server/src/link/linking.service';
import { ShopEntity } from '../../server/src/shops/entities/shop.entity';
import type { FakeLocation, FakeUser } from '../fakes/google/directory';
import { finishJobs } from './settle';
import type { StandIn } from './stand-in';

/** The shop's location at the fake Google. One that is not there yet starts with `firstState`. */
export async function locationOf(
  standIn: StandIn,
  shopId: string,
  firstState: (location: FakeLocation) => object = () => ({}),
): Promise<FakeLocation> {
  const { google } = standIn;
  const { gbpLocationId, name, industry, language, timeZone } = await findShop(standIn, shopId);
  // Not a counter: a database can outlive the fake, and its shops keep their locations' ids.
  const id = gbpLocationId ?? String(parseInt(shopId.slice(-12), 16));
  const known = google.directory.locations.get(id);
  if (known) return known;

  const location = google.directory.addLocation({ id, title: name, industry, language, timeZone });
  google.writeState(location, firstState(location), { creating: true });
  return location;
}

/** Walks the server's OAuth flow as the shop's owner, and waits for the work that follows. */
export async function linkShop(standIn: StandIn, shopId: string): Promise<void> {
  const { app, google } = standIn;
  const location = await locationOf(standIn, shopId);
  const { ownerId } = await findShop(standIn, shopId);
  if (!ownerId) throw new AppError(commonErrors.not_found);
  const linker = { shopId, userId: ownerId };

  const asked = new URL(await app.get(ConsentService).begin(linker));
  const answered = google.grants.answerConsent(
    Object.fromEntries(asked.searchParams),
    location.owner,
  );
  const { ticket, failure } = await app
    .get(ConsentService)
    .finish(Object.fromEntries(answered.searchParams));
  if (!ticket) throw new Error(`Linking ended as ${failure}`);
  await app.get(LinkingService).complete(linker, { ticket, locationId: location.id });
  await finishJobs(standIn);
}

/** Spares people a Google login: whoever opens the consent page owns the shop's location. */
export async function ownerBehind(standIn: StandIn, state: string): Promise<FakeUser> {
  const { database, google } = standIn;
  const request = await database
    .repository(ConsentRequestEntity)
    .findOneBy({ stateHash: fingerprint(state) });
  if (!request) return google.directory.user('0');
  return (await locationOf(standIn, request.shopId, google.freshState)).owner;
}

async function findShop({ database }: StandIn, id: string): Promise<ShopEntity> {
  const shop = isUUID(id) && (await database.repository(ShopEntity).findOneBy({ id }));
  if (!shop) throw new AppError(commonErrors.not_found);
  return shop;
}
