import fc from 'fast-check';

/** Seeded choices that depend on the state of a run. */
export class Choices {
  private readonly generateValue: fc.GeneratorValue;
  private idCount = 0;

  constructor(generateValue: fc.GeneratorValue) {
    this.generateValue = generateValue;
  }

  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number) {
    return min + (this.generateValue(fc.nat) % (max - min + 1));
  }

  pickBoolean(truePercentage = 50) {
    return this.pickInteger(1, 100) <= truePercentage;
  }

  /** Returns undefined when items is empty. */
  pickItem<Item>(items: readonly Item[]) {
    return items.at(this.pickInteger(0, Math.max(0, items.length - 1)));
  }

  /** Sequential, so that a replay lists records in the same order. */
  createId() {
    this.idCount += 1;
    return `00000000-0000-4000-8000-${String(this.idCount).padStart(12, '0')}`;
  }
}
