import {
  colorRows,
  findSliceAt,
  listSlices,
} from '../../../features/insights/donut-slices';
import { accentColors, themes } from '../../../theme';

function buildSlices(amountsMinor) {
  const rows = amountsMinor.map((paidMinor, index) => ({
    category: { id: index, color: accentColors.blue },
    figure: { paidMinor, projectedMinor: 0 },
  }));
  return listSlices(colorRows(rows, themes.light));
}

it('gives one row the whole ring', () => {
  expect(buildSlices([500])).toMatchObject([{ start: 0, end: 1 }]);
});

it('merges the rows that are too small to draw', () => {
  expect(buildSlices([750, ...Array(25).fill(10)])).toMatchObject([
    { start: 0, end: 0.75, row: { category: { id: 0 } } },
    { start: 0.75, end: 1, row: null },
  ]);
});

it('tells apart categories of one colour', () => {
  const colors = buildSlices([300, 200, 100]).map(({ color }) => color);
  expect(new Set(colors).size).toBe(3);
});

it.each([
  [80, 0, 0],
  [-60, 60, 1],
  [-60, -60, 2],
])('finds the slice at (%i, %i)', (x, y, expectedId) => {
  const { row } = findSliceAt(buildSlices([200, 100, 100]), x, y);
  expect(row.category.id).toBe(expectedId);
});
