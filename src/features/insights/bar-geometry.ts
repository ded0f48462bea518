import { sizes } from '../../theme';

/** In points. */
export const CHART_SIZES = {
  axisWidth: 34,
  /** Above the tallest bar. */
  topMargin: 12,
  plotHeight: 150,
  labelHeight: 24,
  /** A bar is never lower, so that a small amount stays visible. */
  minBarHeight: 3,
} as const;

export type TouchArea = { index: number; left: number; width: number };

export function getBarHeight(amountMinor: number, maxMinor: number): number {
  if (amountMinor === 0) return 0;
  const height = Math.min(1, amountMinor / maxMinor) * CHART_SIZES.plotHeight;
  return Math.max(CHART_SIZES.minBarHeight, height);
}

/**
 * A column is narrower than a finger, so each of `filledIndexes` also takes the empty columns beside
 * it: up to the size of a touch target, and halfway to the next filled one.
 */
export function listTouchAreas(
  filledIndexes: readonly number[],
  columnCount: number,
  columnWidth: number,
): TouchArea[] {
  const halfWidth = Math.max(sizes.touchTarget, columnWidth) / 2;
  const centers = filledIndexes.map((index) => (index + 0.5) * columnWidth);

  return filledIndexes.map((index, position) => {
    const center = centers[position]!;
    const previous = centers[position - 1] ?? -Infinity;
    const next = centers[position + 1] ?? Infinity;
    const left = Math.max(0, center - halfWidth, (previous + center) / 2);
    const right = Math.min(
      columnCount * columnWidth,
      center + halfWidth,
      (center + next) / 2,
    );
    return { index, left, width: right - left };
  });
}

/** The index of the column at `x`, clamped to the chart. */
export function getColumnIndex(
  x: number,
  columnCount: number,
  columnWidth: number,
): number {
  return Math.min(columnCount - 1, Math.max(0, Math.floor(x / columnWidth)));
}
