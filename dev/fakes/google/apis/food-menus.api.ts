import type { FastifyRequest } from 'fastify';
import type { WireFoodMenu } from '../../../../server/src/integrations/google/menu-entries';
import type { FakeGoogle } from '../fake-google';
import { invalidArgument } from '../google-refusal';
import { listingOf } from '../listing';
import { refusal } from '../listing-rules';

interface MenusRequest {
  Params: { accountId: string; id: string };
  Body: { menus?: WireFoodMenu[] };
}

const FOOD_MENUS = '/mybusiness.googleapis.com/v4/accounts/:accountId/locations/:id/foodMenus';

function assertComplete(menus: WireFoodMenu[]): void {
  const sections = menus.flatMap(menu => menu.sections ?? []);
  const dishes = sections.flatMap(section => section.items ?? []);
  if (sections.some(({ items }) => !items?.length)) {
    throw invalidArgument('items', 'A section needs an item');
  }
  if ([...menus, ...sections, ...dishes].some(({ labels }) => !labels?.[0]?.displayName)) {
    throw invalidArgument('labels', 'Field is required');
  }
}

export function addRoutes(google: FakeGoogle): void {
  function open(request: FastifyRequest<MenusRequest>) {
    const { accountId, id } = request.params;
    const listing = listingOf(google.openLocation(request, id, accountId));
    if (listing.menuKind !== 'food') throw invalidArgument('name', 'Not eligible for food menus');
    const answer = () => ({
      name: `accounts/${accountId}/locations/${id}/foodMenus`,
      menus: listing.foodMenus.length > 0 ? listing.foodMenus : undefined,
    });
    return { listing, answer };
  }

  google.server.get<MenusRequest>(FOOD_MENUS, request => open(request).answer());

  google.server.patch<MenusRequest>(FOOD_MENUS, request => {
    const { listing, answer } = open(request);
    const { menus = [] } = request.body;
    assertComplete(menus);
    if (listing.refuseEdits) throw refusal(listing.refuseEdits);
    listing.foodMenus = menus;
    listing.writes.push('foodMenus');
    return answer();
  });
}
