import {
  getBarHeight,
  getColumnIndex,
  listTouchAreas,
} from '../../../features/insights/bar-geometry';

it.each([
  [0, 0],
  [1, 3],
  [5000, 75],
  [900_000, 150],
])('draws %i of 10,000 at a height of %i', (amountMinor, expected) => {
  expect(getBarHeight(amountMinor, 10_000)).toBe(expected);
});

it('widens a bar with no neighbour to a touch target', () => {
  expect(listTouchAreas([14], 30, 10)).toEqual([
    { index: 14, left: 123, width: 44 },
  ]);
});

it('splits the space between neighbours, within the chart', () => {
  expect(listTouchAreas([0, 2, 29], 30, 10)).toEqual([
    { index: 0, left: 0, width: 15 },
    { index: 2, left: 15, width: 32 },
    { index: 29, left: 273, width: 27 },
  ]);
});

it.each([
  [-20, 0],
  [145, 14],
  [500, 29],
])('finds the column at x = %i', (x, expected) => {
  expect(getColumnIndex(x, 30, 10)).toBe(expected);
});
