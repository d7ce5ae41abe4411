import type { EventKind } from '../common/jobs/declarations';
import type { AboutShop } from '../shops/shops.events';

/** The shop was linked, linked again, or its link mended itself. */
export const shopLinked: EventKind<AboutShop> = { event: 'shop-linked' };
/** The link has just become broken or stalled. */
export const linkTroubled: EventKind<AboutShop> = { event: 'link-troubled' };
/** Another shop has taken over this shop's location. */
export const linkTakenOver: EventKind<AboutShop> = { event: 'link-taken-over' };
