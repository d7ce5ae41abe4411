import { Clock } from '../../server/src/common/clock';

/** Runs with real time until it is set, then stands still. */
export class HeldClock extends Clock {
  private held?: number;

  override now(): Date {
    return new Date(this.held ?? Date.now());
  }

  hold(time: Date): void {
    this.held = time.getTime();
  }

  release(): void {
    this.held = undefined;
  }
}
