import Pencil from 'lucide-react-native/icons/pencil';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountInput } from '../../components/amount-input';
import { CurrencyButton } from '../../components/currency-picker';
import { DateField } from '../../components/date-field';
import { TextField } from '../../components/text-field';
import type { LocalDate } from '../../lib/local-date';
import { CategoryField } from '../categories/category-field';
import { useEntryField } from './use-entry-form';

type AmountFieldsProps = { isCurrencyLocked?: boolean; autoFocus?: boolean };

export function AmountFields({
  isCurrencyLocked,
  autoFocus,
}: AmountFieldsProps): ReactElement {
  const { ref, value, onChange, error } = useEntryField('amount');
  const currency = useEntryField('currency');
  return (
    <View>
      <AmountInput
        ref={ref}
        label="Amount"
        value={value}
        onChangeText={onChange}
        currency={currency.value}
        error={error}
        autoFocus={autoFocus}
      />
      <CurrencyButton
        value={currency.value}
        onChange={currency.onChange}
        isLocked={isCurrencyLocked}
      />
    </View>
  );
}

export function NameField(): ReactElement {
  const { ref, value, onChange, error } = useEntryField('name');
  return (
    <TextField
      ref={ref}
      icon={Pencil}
      label="Name"
      value={value}
      onChangeText={onChange}
      error={error}
    />
  );
}

export function NoteField(): ReactElement {
  const { ref, value, onChange, error } = useEntryField('note');
  return (
    <TextField
      ref={ref}
      multiline
      icon={TextAlignStart}
      label="Note"
      value={value}
      onChangeText={onChange}
      error={error}
    />
  );
}

export function EntryCategoryField(): ReactElement {
  const kind = useEntryField('kind');
  const categoryId = useEntryField('categoryId');
  const isCategoryChosen = useEntryField('isCategoryChosen');
  return (
    <CategoryField
      kind={kind.value}
      categoryId={categoryId.value}
      onChange={(id) => {
        isCategoryChosen.onChange(true);
        categoryId.onChange(id);
      }}
    />
  );
}

type EntryDateFieldProps = {
  label: string;
  /** Called after the form has the date. */
  onChange?: (date: LocalDate) => void;
};

export function EntryDateField({
  label,
  onChange,
}: EntryDateFieldProps): ReactElement {
  const date = useEntryField('date');
  return (
    <DateField
      label={label}
      value={date.value}
      error={date.error}
      onChange={(nextDate) => {
        date.onChange(nextDate);
        onChange?.(nextDate);
      }}
    />
  );
}
