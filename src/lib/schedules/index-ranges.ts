/** The indexes from `start` up to but excluding `end`. */
export type IndexRange = readonly [start: number, end: number];

/** A set of indexes as sorted, disjoint ranges. Ten years of paid occurrences are one range. */
export type IndexRanges = readonly IndexRange[];

export function addIndexes(
  ranges: IndexRanges,
  indexes: Iterable<number>,
): IndexRanges {
  const addedRanges = Array.from(indexes, (index): IndexRange => [
    index,
    index + 1,
  ]);
  if (addedRanges.length === 0) return ranges;

  const sortedRanges = [...ranges, ...addedRanges].sort(
    (left, right) => left[0] - right[0],
  );
  const mergedRanges: [number, number][] = [];
  for (const [start, end] of sortedRanges) {
    const lastRange = mergedRanges[mergedRanges.length - 1];
    if (lastRange && start <= lastRange[1]) {
      lastRange[1] = Math.max(lastRange[1], end);
    } else {
      mergedRanges.push([start, end]);
    }
  }
  return mergedRanges;
}

/** The part of `ranges` within `[start, end)`. */
export function clipRanges(
  ranges: IndexRanges,
  start: number,
  end: number,
): IndexRanges {
  const clippedRanges: IndexRange[] = [];
  for (const range of ranges) {
    const clippedStart = Math.max(range[0], start);
    const clippedEnd = Math.min(range[1], end);
    if (clippedStart < clippedEnd)
      clippedRanges.push([clippedStart, clippedEnd]);
  }
  return clippedRanges;
}

/** The indexes in `[0, length)` that `ranges` lacks. */
export function invertRanges(ranges: IndexRanges, length: number): IndexRanges {
  const gaps: IndexRange[] = [];
  let gapStart = 0;
  for (const [start, end] of ranges) {
    gaps.push([gapStart, start]);
    gapStart = end;
  }
  gaps.push([gapStart, length]);
  return clipRanges(gaps, 0, length);
}

export function hasIndex(ranges: IndexRanges, index: number): boolean {
  return ranges.some((range) => index >= range[0] && index < range[1]);
}

export function countIndexes(ranges: IndexRanges): number {
  return ranges.reduce((count, range) => count + range[1] - range[0], 0);
}

/** -1 when `ranges` is empty. */
export function getLastIndex(ranges: IndexRanges): number {
  return (ranges[ranges.length - 1]?.[1] ?? 0) - 1;
}
