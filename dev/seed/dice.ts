import seedrandom from 'seedrandom';

/** Chance that repeats itself for the same seed. */
export class Dice {
  private readonly random: () => number;
  private readonly lastDealt = new Map<unknown, number>();
  private deals = 0;

  constructor(seed: string) {
    this.random = seedrandom(seed);
  }

  between(least: number, most: number): number {
    return least + this.random() * (most - least);
  }

  chance(share: number): boolean {
    return this.random() < share;
  }

  /** The percentages add up to 100. */
  weighted<Choice>(choices: [Choice, percent: number][]): Choice {
    let left = this.between(0, 100);
    for (const [choice, percent] of choices) if ((left -= percent) < 0) return choice;
    throw new Error('The percentages add up to less than 100');
  }

  /** Picks among the half that has rested longest, so that neighbours seldom repeat. */
  deal<Card>(cards: Card[]): Card {
    const rested = cards
      .map(card => ({ card, at: this.lastDealt.get(card) ?? -this.random() }))
      .sort((a, b) => a.at - b.at);
    const picked = rested[Math.floor(this.between(0, rested.length / 2))];
    if (!picked) throw new Error('There is nothing to deal from');
    this.lastDealt.set(picked.card, ++this.deals);
    return picked.card;
  }
}
