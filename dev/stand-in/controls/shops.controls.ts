import type { AboutShop } from '../../../server/src/shops/shops.events';
import { linkShop, locationOf, ownerBehind } from '../shop-locations';
import type { StandIn } from '../stand-in';
import { addTestShop, type TestShopOptions } from '../test-shops';

export function addControls(standIn: StandIn): void {
  const { http, google } = standIn;
  google.whoConsents = state => ownerBehind(standIn, state);

  http.post<{ Body?: TestShopOptions }>('/__dev/shops', async ({ body }, reply) =>
    reply.status(201).send(await addTestShop(standIn, body)),
  );

  http.put<{ Params: AboutShop; Body: Record<string, unknown> }>(
    '/__dev/shops/:shopId/google',
    async ({ params, body }) => {
      google.writeState(await locationOf(standIn, params.shopId), body);
      return {};
    },
  );

  http.get<{ Params: AboutShop }>('/__dev/shops/:shopId/google', async ({ params }) =>
    google.readState(await locationOf(standIn, params.shopId)),
  );

  http.post<{ Params: AboutShop }>('/__dev/shops/:shopId/relink', async ({ params }) => {
    await linkShop(standIn, params.shopId);
    return {};
  });
}
