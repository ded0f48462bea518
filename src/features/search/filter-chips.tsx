import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { Chip, ChipRow } from '../../components/chip';
import { OptionPicker } from '../../components/option-picker';
import { useFormatter } from '../../components/use-formatter';
import { DATE_PRESETS, type DateFilter } from '../../lib/date-filter';
import type { Kind } from '../../lib/records';
import { useCategoryIndex } from '../../queries/category-index';
import { useToday } from '../../stores/device-store';
import { CategoryPicker } from '../categories/category-picker';
import { DateFilterPicker } from './date-filter-picker';
import { KIND_LABELS } from './search-labels';

export type SearchFilters = {
  kind: Kind | null;
  categoryId: string | null;
  dateFilter: DateFilter | null;
};

export const NO_FILTERS: SearchFilters = {
  kind: null,
  categoryId: null,
  dateFilter: null,
};

const KIND_OPTIONS = [
  { value: null, label: 'Expenses and income' },
  { value: 'expense', label: KIND_LABELS.expense },
  { value: 'income', label: KIND_LABELS.income },
] as const;

type FilterChipProps = {
  name: string;
  /** Null while the filter is off. */
  valueLabel: string | null;
  onOpen: () => void;
  onClear: () => void;
};

function FilterChip({
  name,
  valueLabel,
  onOpen,
  onClear,
}: FilterChipProps): ReactElement {
  if (valueLabel === null)
    return <Chip label={name} trailingIcon={ChevronDown} onPress={onOpen} />;
  return (
    <Chip
      role="button"
      isSelected
      label={valueLabel}
      accessibilityLabel={`${name}, ${valueLabel}, remove filter`}
      trailingIcon={X}
      onPress={onClear}
    />
  );
}

type FilterChipsProps = {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
};

export function FilterChips({
  filters,
  onChange,
}: FilterChipsProps): ReactElement {
  const today = useToday();
  const { formatDate } = useFormatter();
  const { getCategory } = useCategoryIndex();
  const [openFilter, setOpenFilter] = useState<keyof SearchFilters | null>(
    null,
  );
  const { kind, categoryId, dateFilter } = filters;

  function describeDateFilter(filter: DateFilter): string {
    if (typeof filter === 'string') return DATE_PRESETS[filter].label;
    const dates = new Set([filter.from, filter.to]);
    return [...dates].map((date) => formatDate(date, today)).join(' – ');
  }

  function renderChip(
    filter: keyof SearchFilters,
    name: string,
    valueLabel: string | null,
  ): ReactElement {
    return (
      <FilterChip
        name={name}
        valueLabel={valueLabel}
        onOpen={() => {
          Keyboard.dismiss();
          setOpenFilter(filter);
        }}
        onClear={() => onChange({ ...filters, [filter]: null })}
      />
    );
  }

  const closePicker = (): void => setOpenFilter(null);

  return (
    <>
      <ChipRow>
        {renderChip('kind', 'Kind', kind && KIND_LABELS[kind])}
        {renderChip(
          'categoryId',
          'Category',
          categoryId && getCategory(categoryId).name,
        )}
        {renderChip(
          'dateFilter',
          'Date range',
          dateFilter && describeDateFilter(dateFilter),
        )}
      </ChipRow>
      <OptionPicker<Kind | null>
        title="Kind"
        isVisible={openFilter === 'kind'}
        onClose={closePicker}
        options={KIND_OPTIONS}
        value={kind}
        onChange={(value) => onChange({ ...filters, kind: value })}
      />
      <CategoryPicker
        isVisible={openFilter === 'categoryId'}
        onClose={closePicker}
        kind={null}
        categoryId={categoryId}
        onChange={(value) => onChange({ ...filters, categoryId: value })}
        onClear={() => onChange({ ...filters, categoryId: null })}
      />
      <DateFilterPicker
        isVisible={openFilter === 'dateFilter'}
        onClose={closePicker}
        value={dateFilter}
        onChange={(value) => onChange({ ...filters, dateFilter: value })}
      />
    </>
  );
}
