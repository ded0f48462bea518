import {
  describeRate,
  describeTerm,
} from '../../../lib/schedules/descriptions';
import { buildBillDraft } from '../../../lib/schedules/drafts';

const buildTerm = (fields) =>
  buildBillDraft({ startDate: '2027-01-22', ...fields });

it.each([
  [{}, 'Monthly on the 22nd'],
  [{ startDate: '2027-01-11' }, 'Monthly on the 11th'],
  [{ intervalUnit: 'day', intervalCount: 10 }, 'Every 10 days'],
  [{ intervalUnit: 'week', intervalCount: 2 }, 'Every 2 weeks on Friday'],
  [{ intervalUnit: 'year' }, 'Yearly on Jan 22'],
  [{ monthDays: [15, 31] }, 'Twice a month on the 15th and last day'],
  [{ monthWeekday: { ordinal: -1, weekday: 5 } }, 'Monthly on the last Friday'],
  [
    { weekendAdjustment: 'previousFriday' },
    'Monthly on the 22nd, or the Friday before a weekend',
  ],
])('describes %j as "%s"', (fields, expected) => {
  expect(describeTerm(buildTerm(fields), () => 'Jan 22')).toBe(expected);
});

it.each([
  [{}, 'a month'],
  [{ intervalUnit: 'week', intervalCount: 2 }, 'every 2 weeks'],
  [{ monthDays: [1, 15] }, 'twice a month'],
])('gives the rate of %j as "%s"', (fields, expected) => {
  expect(describeRate(buildTerm(fields))).toBe(expected);
});
