import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@shopbell/shared/durations';

/** A post whose call went unanswered waits up to three minutes, and that can happen repeatedly. */
const PATIENCE = 15 * MINUTE;
const PAUSE = 3 * SECOND;

/** Repeats a step, through any failure, until it says that it is done. False if it never does. */
export async function keepTrying(step: () => Promise<boolean>, patience = PATIENCE) {
  const deadline = performance.now() + patience;
  while (performance.now() < deadline) {
    if (await step().catch(() => false)) return true;
    await sleep(PAUSE);
  }
  return false;
}
