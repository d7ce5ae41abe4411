import type { EventKind } from '../common/jobs/declarations';

export interface AboutShop {
  shopId: string;
}

export const setupCompleted: EventKind<AboutShop> = { event: 'setup-completed' };
export const keywordLevelChanged: EventKind<AboutShop> = { event: 'keyword-level-changed' };
