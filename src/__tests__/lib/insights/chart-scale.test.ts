import { getChartScale } from '../../../lib/insights/chart-scale';

it.each([
  [645_000, [0, 200_000, 400_000, 600_000]],
  [120_000, [0, 30_000, 60_000, 90_000, 120_000]],
  [400, [0, 100, 200, 300, 400]],
  [1, [0, 1]],
])('puts round ticks under a bar of %i', (amountMinor, expected) => {
  expect(getChartScale([amountMinor, 0]).ticksMinor).toEqual(expected);
});

it('scales to the other bars when one is far larger', () => {
  expect(getChartScale([900, 1000, 4_500_000, 800])).toMatchObject({
    maxMinor: 1400,
    outlierMinor: 4_500_000,
  });
});

it.each([
  ['too few bars to compare', [4_500_000, 1000, 0, 0]],
  ['a second large bar', [4_500_000, 4_000_000, 1000, 900]],
])('cuts no bar short with %s', (_, amountsMinor) => {
  expect(getChartScale(amountsMinor)).toMatchObject({
    maxMinor: 4_500_000,
    outlierMinor: null,
  });
});
