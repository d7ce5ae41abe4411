import pThrottle from 'p-throttle';
import { MINUTE } from '@shopbell/shared/durations';

/** Spreads requests over the minute, a second's worth at a time. */
export class Pacer {
  readonly nextTurn: () => Promise<void>;
  private backgroundLine = Promise.resolve();

  constructor(perMinute: number) {
    const limit = Math.ceil(perMinute / 60);
    const throttle = pThrottle({ limit, interval: (limit * MINUTE) / perMinute });
    this.nextTurn = throttle(() => Promise.resolve());
  }

  /** Background work asks for one turn at a time, so a person waits behind one request at most. */
  backgroundTurn(): Promise<void> {
    this.backgroundLine = this.backgroundLine.then(this.nextTurn);
    return this.backgroundLine;
  }
}
