import { createFormatter } from '../../lib/formatting';
import { createFakeLocale } from '../../../dev/locale.fake';
import { enterText, press } from './interactions';

const { formatLongDate } = createFormatter(createFakeLocale().getLocale());

export async function enterAmountAndName(amount, name) {
  await enterText('Amount', amount);
  await enterText('Name', name);
}

/** Picks `date` in the date row with this `label`, after turning `monthOffset` months. */
export async function selectDate(label, date, monthOffset = 0) {
  await press(new RegExp(`^${label},`));
  for (let count = 0; count < Math.abs(monthOffset); count += 1) {
    await press(monthOffset > 0 ? 'Next month' : 'Previous month');
  }
  const dayName = new RegExp(`^${formatLongDate(date)}`);
  await press(dayName);
}

/** Opens the row with this `label` and picks the option whose name starts with `optionLabel`. */
export async function selectOption(label, optionLabel) {
  await press(new RegExp(`^${label},`));
  await press(new RegExp(`^${optionLabel}`), 'radio');
}

export async function readSchedules(database) {
  const ledgers = await database.read((session) => session.listLedgers());
  return ledgers.map(({ schedule }) => schedule);
}
