import type { EventKind } from '../common/jobs/declarations';
import type { AboutShop } from '../shops/shops.events';

/** `ListingFacts` knows this shop from now on. */
export const listingFirstRead: EventKind<AboutShop> = { event: 'listing-first-read' };
