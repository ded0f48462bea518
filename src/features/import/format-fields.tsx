import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coins from 'lucide-react-native/icons/coins';
import Diff from 'lucide-react-native/icons/diff';
import Hash from 'lucide-react-native/icons/hash';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { CurrencyPicker } from '../../components/currency-picker';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { type Option, OptionField } from '../../components/option-picker';
import { SectionHeader } from '../../components/section-header';
import type {
  DateOrder,
  DecimalSeparator,
  ExpenseSign,
} from '../../lib/csv-import';
import type {
  ImportPreview,
  PreviewOptions,
} from '../../queries/import-preview';
import { DATE_ORDER_LABELS } from './import-labels';

const DATE_ORDER_OPTIONS: Option<DateOrder>[] = [
  {
    value: 'dayFirst',
    label: DATE_ORDER_LABELS.dayFirst,
    subtitle: '31/12/2026',
  },
  {
    value: 'monthFirst',
    label: DATE_ORDER_LABELS.monthFirst,
    subtitle: '12/31/2026',
  },
  {
    value: 'yearFirst',
    label: DATE_ORDER_LABELS.yearFirst,
    subtitle: '26/12/31',
  },
];
const SIGN_OPTIONS: Option<ExpenseSign>[] = [
  {
    value: 'negative',
    label: 'Negative',
    subtitle: 'Positive amounts are income',
  },
  {
    value: 'positive',
    label: 'Positive',
    subtitle: 'Negative amounts are income',
  },
];
const SEPARATOR_OPTIONS: Option<DecimalSeparator>[] = [
  { value: '.', label: 'Point', subtitle: '1,234.56' },
  { value: ',', label: 'Comma', subtitle: '1.234,56' },
];
const ENCODING_OPTIONS: Option<string>[] = [
  { value: 'windows-1252', label: 'Western European' },
  { value: 'windows-1250', label: 'Central European' },
  { value: 'windows-1257', label: 'Baltic' },
  { value: 'windows-1251', label: 'Cyrillic' },
  { value: 'windows-1253', label: 'Greek' },
  { value: 'windows-1254', label: 'Turkish' },
  { value: 'windows-1255', label: 'Hebrew' },
  { value: 'windows-1256', label: 'Arabic' },
  { value: 'shift_jis', label: 'Japanese' },
  { value: 'gb18030', label: 'Simplified Chinese' },
  { value: 'big5', label: 'Traditional Chinese' },
  { value: 'euc-kr', label: 'Korean' },
];

function listEncodingOptions(encoding: string): Option<string>[] {
  return ENCODING_OPTIONS.some(({ value }) => value === encoding)
    ? ENCODING_OPTIONS
    : [{ value: encoding, label: encoding.toUpperCase() }, ...ENCODING_OPTIONS];
}

type FormatFieldsProps = {
  preview: ImportPreview;
  onChange: (changes: Partial<PreviewOptions>) => void;
};

/** Shows each convention that this file depends on, detected or answered. */
export function FormatFields({
  preview,
  onChange,
}: FormatFieldsProps): ReactElement {
  const { table, options, result } = preview;
  const [isCurrencyPickerVisible, setIsCurrencyPickerVisible] = useState(false);
  const detected = result.ok ? result : null;
  const dateOrder = options.dateOrder ?? detected?.dateOrder;
  const expenseSign = options.expenseSign ?? detected?.expenseSign;

  return (
    <View>
      <SectionHeader title="Format" />
      <ListGroup>
        {dateOrder && (
          <OptionField
            icon={CalendarDays}
            label="Date order"
            options={DATE_ORDER_OPTIONS}
            value={dateOrder}
            onChange={(value) => onChange({ dateOrder: value })}
          />
        )}
        {expenseSign && (
          <OptionField
            icon={Diff}
            label="Expenses are"
            options={SIGN_OPTIONS}
            value={expenseSign}
            onChange={(value) => onChange({ expenseSign: value })}
          />
        )}
        {options.fileDecimalSeparator && (
          <OptionField
            icon={Hash}
            label="Decimal mark"
            options={SEPARATOR_OPTIONS}
            value={options.fileDecimalSeparator}
            onChange={(value) => onChange({ fileDecimalSeparator: value })}
          />
        )}
        {table.legacyEncoding && (
          <OptionField
            icon={Languages}
            label="Alphabet"
            footer="Change this if accented or other letters look wrong."
            options={listEncodingOptions(table.legacyEncoding)}
            value={table.legacyEncoding}
            onChange={(encoding) => onChange({ encoding })}
          />
        )}
        <ListRow
          icon={Coins}
          label="Default currency"
          subtitle="For rows that don’t name one"
          value={options.currency}
          onPress={() => setIsCurrencyPickerVisible(true)}
        />
      </ListGroup>
      <CurrencyPicker
        isVisible={isCurrencyPickerVisible}
        value={options.currency}
        onChange={(currency) => onChange({ currency })}
        onClose={() => setIsCurrencyPickerVisible(false)}
      />
    </View>
  );
}
