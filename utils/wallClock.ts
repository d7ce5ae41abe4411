import moment from 'moment-timezone';

/**
 * What a clock in that zone, or else the phone's, shows at an instant, as `YYYY-MM-DDTHH:mm`.
 * The zones come with the app, since an old phone lacks some and has outdated rules for others.
 */
export const wallClock = (instant: Date | string, timeZone: string | undefined): string =>
  (timeZone ? moment(instant).tz(timeZone) : moment(instant)).format('YYYY-MM-DDTHH:mm');
