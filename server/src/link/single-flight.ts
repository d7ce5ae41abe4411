/** Callers who ask for the same thing while it is under way share its one result. */
export class SingleFlight<Result> {
  private readonly underWay = new Map<string, Promise<Result>>();

  run(key: string, work: () => Promise<Result>): Promise<Result> {
    const result = this.underWay.get(key) ?? work().finally(() => this.underWay.delete(key));
    this.underWay.set(key, result);
    return result;
  }
}
