import type { Settings } from '../common/config/settings';

/** Of each minute's requests to Google. A full import counts once here, but reads many pages. */
const shares = {
  polls: 0.5,
  refreshes: 0.2,
  refreshesOfOneShop: 0.02,
  moderation: 0.1,
  fullImports: 0.01,
  postLists: 0.1,
  listings: 0.05,
};

export const turnsPerMinute = (settings: Settings, work: keyof typeof shares): number =>
  Math.ceil(settings.GOOGLE_REQUESTS_PER_MINUTE * shares[work]);
