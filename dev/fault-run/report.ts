/** What one part of the run has counted, and which promises it saw broken. */
export class Report {
  readonly figures: Record<string, number> = {};
  readonly violations: string[] = [];

  constructor(readonly title: string) {}

  count(figure: string, amount = 1): void {
    this.figures[figure] = (this.figures[figure] ?? 0) + amount;
  }

  /** Notes each of the faults that holds for the subject. */
  forbid(subject: string, faults: Record<string, boolean>): void {
    for (const [fault, holds] of Object.entries(faults)) {
      if (holds) this.violations.push(`${subject}: ${fault}`);
    }
  }
}
