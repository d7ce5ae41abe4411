import type { EventKind } from '../common/jobs/declarations';
import type { AboutShop } from '../shops/shops.events';

/** A keyword was added, removed, respelled, or switched on or off for replies. */
export const keywordsChanged: EventKind<AboutShop> = { event: 'keywords-changed' };

export interface AboutKeyword {
  keywordId: string;
}

export const keywordAdded: EventKind<AboutKeyword> = { event: 'keyword-added' };
