import { resolveDateFilter } from '../../lib/date-filter';

it.each([
  ['thisMonth', '2027-01-01', '2027-01-31'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['last90Days', '2026-10-13', '2027-01-10'],
  ['thisYear', '2027-01-01', '2027-12-31'],
  ['lastYear', '2026-01-01', '2026-12-31'],
])('resolves %s to %s – %s', (preset, from, to) => {
  expect(resolveDateFilter(preset, '2027-01-10')).toEqual({ from, to });
});
