/** The one source of business time. SQL's `now()` and `new Date()` never decide what is due. */
export class Clock {
  now(): Date {
    return new Date();
  }

  after(milliseconds: number): Date {
    return new Date(this.now().getTime() + milliseconds);
  }

  before(milliseconds: number): Date {
    return this.after(-milliseconds);
  }

  /** Before or after now, since servers' clocks differ. */
  isWithin(milliseconds: number, time: Date): boolean {
    return Math.abs(this.now().getTime() - time.getTime()) < milliseconds;
  }
}
