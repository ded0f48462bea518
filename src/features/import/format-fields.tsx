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
import { ENCODING_FOOTER, listEncodingOptions } from './encoding-options';
import { DATE_ORDER_LABELS } from './import-labels';
import { useMaskNumbers } from './use-mask-numbers';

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
  const maskNumbers = useMaskNumbers();
  const detected = result.ok ? result : null;
  const dateOrder = options.dateOrder ?? detected?.dateOrder;
  const expenseSign = options.expenseSign ?? detected?.expenseSign;

  return (
    <View>
      <SectionHeader title="Format" />
      <ListGroup footer="The default currency is for rows that don’t name one.">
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
            footer={ENCODING_FOOTER}
            options={listEncodingOptions(table.legacyEncoding, maskNumbers)}
            value={table.legacyEncoding.name}
            onChange={(encoding) => onChange({ encoding })}
          />
        )}
        <ListRow
          icon={Coins}
          label="Default currency"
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
