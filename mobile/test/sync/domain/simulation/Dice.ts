/** Seeded chance, so that a failing run can be replayed. */
export class Dice {
  constructor(private state: number) {}

  /** A Weyl sequence through an integer hash. */
  private next() {
    this.state = (this.state + 0x9e3779b9) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return (bits ^ (bits >>> 16)) >>> 0;
  }

  below = (limit: number) => this.next() % limit;

  chance = (share: number) => this.next() / 2 ** 32 < share;

  pick = <T>(items: readonly T[]): T | undefined =>
    items[this.below(items.length)];

  weighted<T>(choices: readonly [weight: number, choice: T][]) {
    let left = this.below(choices.reduce((sum, [weight]) => sum + weight, 0));
    return choices.find(([weight]) => (left -= weight) < 0)![1];
  }

  uuid = () =>
    [this.next(), this.next()]
      .map((bits) => bits.toString(16).padStart(8, '0'))
      .join('');
}
