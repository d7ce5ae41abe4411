import { MINUTE } from '@shopbell/shared/durations';
import type { Clock } from '../common/clock';

const SHORTEST_WAIT = 5 * MINUTE;

/** Waits as long again as has passed since the first attempt, so each wait doubles. */
export function nextAttemptAt(clock: Clock, firstAttemptAt: Date): Date {
  return clock.after(Math.max(SHORTEST_WAIT, clock.now().getTime() - firstAttemptAt.getTime()));
}
