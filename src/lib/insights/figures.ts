/** A total, split into its transactions and its unpaid occurrences. */
export type Figure = { paidMinor: number; projectedMinor: number };

export function createEmptyFigure(): Figure {
  return { paidMinor: 0, projectedMinor: 0 };
}

export function sumFigures(figures: readonly Figure[]): Figure {
  const sum = createEmptyFigure();
  for (const { paidMinor, projectedMinor } of figures) {
    sum.paidMinor += paidMinor;
    sum.projectedMinor += projectedMinor;
  }
  return sum;
}

export function getFigureTotal({ paidMinor, projectedMinor }: Figure): number {
  return paidMinor + projectedMinor;
}
