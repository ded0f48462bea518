export type ChartScale = {
  /** The amount at the top of the plot. */
  maxMinor: number;
  /** The amounts that get a grid line, from 0 up. */
  ticksMinor: number[];
  /** The one amount that exceeds `maxMinor` and is drawn cut short, if any. */
  outlierMinor: number | null;
};

const MAX_STEP_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 3, 5, 10];
/** An amount this many times the next largest would flatten every other bar. */
const MIN_OUTLIER_RATIO = 6;
const MIN_AMOUNT_COUNT_FOR_OUTLIER = 4;
const OUTLIER_MARGIN_RATIO = 1.4;

/** The smallest of 1, 2, 3, 5, 10, 20 … that reaches `maxMinor` in at most `MAX_STEP_COUNT` steps. */
function getTickStep(maxMinor: number): number {
  const minStep = Math.max(1, maxMinor / MAX_STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = STEP_MULTIPLIERS.find(
    (candidate) => candidate * magnitude >= minStep,
  )!;
  return multiplier * magnitude;
}

/** `amountsMinor` are the heights of all bars, at least one of which is positive. */
export function getChartScale(amountsMinor: readonly number[]): ChartScale {
  const sorted = amountsMinor
    .filter((amountMinor) => amountMinor > 0)
    .sort((left, right) => right - left);
  const [largest = 1, secondLargest = 0] = sorted;
  const hasOutlier =
    sorted.length >= MIN_AMOUNT_COUNT_FOR_OUTLIER &&
    largest >= secondLargest * MIN_OUTLIER_RATIO;

  const maxMinor = hasOutlier ? secondLargest * OUTLIER_MARGIN_RATIO : largest;
  const step = getTickStep(maxMinor);
  return {
    maxMinor,
    ticksMinor: Array.from(
      { length: Math.floor(maxMinor / step) + 1 },
      (_, index) => index * step,
    ),
    outlierMinor: hasOutlier ? largest : null,
  };
}
