import type * as phone from '../../../../../services/native/background';

export const background: typeof phone.background = {
  // Nothing wakes a browser tab, so a test or the console dispatches this event.
  onWake: task => window.addEventListener('backgroundfetch', () => void task()),
};
