// Each area's file lists who may call its routes, and makes one row for each id in their paths.
const areas = Object.values(import.meta.glob('./*.routes.ts', { eager: true }));

export const audienceByRoute = Object.fromEntries(
  areas.flatMap(area =>
    Object.entries(area.audiences).flatMap(([audience, routes]) =>
      routes.map(route => [route, audience]),
    ),
  ),
);

/** A shop under an agency, and the ids of its rows by the name that paths give them. */
export async function addFurnishedShop({ api, standIn }) {
  const shop = await api.addShop({ agency: true });
  const ids = { shopId: shop.shopId };
  for (const area of areas) Object.assign(ids, await area.addSubjects?.({ api, standIn, ...shop }));
  return { shop, ids };
}
