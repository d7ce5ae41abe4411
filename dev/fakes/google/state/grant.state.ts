import type { StatePart } from '../google-state';

export const state: StatePart<{ revoked?: boolean }> = {
  write({ owner: { grant } }, { revoked }) {
    grant.revoked = revoked ?? grant.revoked;
  },
};
