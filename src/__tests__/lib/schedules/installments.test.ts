import fc from 'fast-check';
import { sumNumbers } from '../../../lib/arrays';
import { splitInstallments } from '../../../lib/schedules/installments';

it('puts the remainder of 10000 over 3 on the last payment', () => {
  expect(splitInstallments(10_000, 3)).toEqual([3333, 3333, 3334]);
});

it('splits any total into payments that sum to it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 360, max: 99_999_999_999 }),
      fc.integer({ min: 2, max: 360 }),
      (totalMinor, count) => {
        expect(sumNumbers(splitInstallments(totalMinor, count))).toBe(
          totalMinor,
        );
      },
    ),
    { seed: 1 },
  );
});
