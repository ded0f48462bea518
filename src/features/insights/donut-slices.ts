import { sumNumbers } from '../../lib/arrays';
import type { BreakdownRow } from '../../lib/insights/breakdown';
import { getFigureTotal } from '../../lib/insights/figures';
import {
  accentColors,
  applyOpacity,
  getAccentForeground,
  type Theme,
} from '../../theme';

export type ColoredRow = BreakdownRow & {
  /** 0 to 1. */
  share: number;
  /** The colour of the row's badge. */
  accentColor: string;
  sliceColor: string;
};

/** `start` and `end` are fractions of a turn, clockwise from the top. */
export type Slice = {
  start: number;
  end: number;
  color: string;
  /** Null for the slice that merges the smallest rows. */
  row: BreakdownRow | null;
};

/** A thinner slice is narrower than the gaps beside it. */
const MIN_SLICE_SHARE = 0.015;
/** Rows with the same accent colour, such as subcategories, get these in turn. */
const SHADE_OPACITIES = [1, 0.6, 0.35];
const INTERVAL_COLORS = Object.values(accentColors);

export function colorRows(
  rows: readonly BreakdownRow[],
  { colors, scheme }: Theme,
): ColoredRow[] {
  const totalMinor = sumNumbers(
    rows.map(({ figure }) => getFigureTotal(figure)),
  );
  const sliceCountByColor = new Map<string, number>();

  return rows.map((row, index) => {
    const share = getFigureTotal(row.figure) / totalMinor;
    const accentColor =
      row.category?.color ?? INTERVAL_COLORS[index % INTERVAL_COLORS.length]!;
    if (share < MIN_SLICE_SHARE) {
      return { ...row, share, accentColor, sliceColor: colors.outline };
    }
    const sliceCount = sliceCountByColor.get(accentColor) ?? 0;
    sliceCountByColor.set(accentColor, sliceCount + 1);
    const sliceColor = applyOpacity(
      getAccentForeground(accentColor, scheme),
      SHADE_OPACITIES[sliceCount % SHADE_OPACITIES.length]!,
    );
    return { ...row, share, accentColor, sliceColor };
  });
}

/** One slice per row, in order, then one for all the rows that are too small to draw. */
export function listSlices(rows: readonly ColoredRow[]): Slice[] {
  const slices: Slice[] = [];
  let start = 0;
  for (const row of rows.filter(({ share }) => share >= MIN_SLICE_SHARE)) {
    slices.push({ start, end: start + row.share, color: row.sliceColor, row });
    start += row.share;
  }
  const smallRow = rows.find(({ share }) => share < MIN_SLICE_SHARE);
  if (smallRow)
    slices.push({ start, end: 1, color: smallRow.sliceColor, row: null });
  return slices;
}

/** `x` and `y` are offsets from the centre, with `y` growing downwards. */
export function findSliceAt(
  slices: readonly Slice[],
  x: number,
  y: number,
): Slice | undefined {
  const turn = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
  return slices.find(({ start, end }) => turn >= start && turn < end);
}
