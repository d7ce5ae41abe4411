import type { EventKind } from '../common/jobs/declarations';
import type { AboutShop } from '../shops/shops.events';

/** A keyword was added, respelled, or switched on or off for replies. */
export const keywordsChanged: EventKind<AboutShop> = { event: 'keywords-changed' };
