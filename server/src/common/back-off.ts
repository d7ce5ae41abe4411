import { HOUR, MINUTE } from '@shopbell/shared/durations';
import { clamp } from '@shopbell/shared/numbers/arithmetic';
import type { Clock } from './clock';

/** Starts at a minute and doubles with each failure, up to an hour. */
export const waitAfter = (failures: number): number => Math.min(MINUTE * 2 ** failures, HOUR);

/** Waits as long again as has passed since the first attempt, so each wait doubles. */
export function nextAttemptAt(
  clock: Clock,
  firstAttemptAt: Date,
  { shortest, longest } = { shortest: 5 * MINUTE, longest: Infinity },
): Date {
  const passed = clock.now().getTime() - firstAttemptAt.getTime();
  return clock.after(clamp(passed, shortest, longest));
}
