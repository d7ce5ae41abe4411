import type * as phone from '../../../../../services/native/background';

export const background: typeof phone.background = {
  // Nothing wakes a browser tab, so the task never runs.
  onWake() {},
};
