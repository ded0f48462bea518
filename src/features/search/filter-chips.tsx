import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { Chip, ChipRow } from '../../components/chip';
import { useFormatter } from '../../components/use-formatter';
import { DATE_PRESETS, type DateFilter } from '../../lib/date-filter';
import type { Kind } from '../../lib/records';
import { useCategoryIndex } from '../../queries/category-index';
import { useToday } from '../../stores/device-store';
import { useServices } from '../../stores/services-context';
import { CategoryPicker } from '../categories/category-picker';
import { LABELS_BY_KIND } from '../entries/entry-labels';
import { DateFilterPicker } from './date-filter-picker';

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
  { value: 'expense', label: LABELS_BY_KIND.expense.total },
  { value: 'income', label: LABELS_BY_KIND.income.total },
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
  function openChoices(): void {
    Keyboard.dismiss();
    onOpen();
  }

  if (valueLabel === null)
    return (
      <Chip label={name} trailingIcon={ChevronDown} onPress={openChoices} />
    );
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
  const { dialogs } = useServices();
  const today = useToday();
  const { formatDate } = useFormatter();
  const { getCategory } = useCategoryIndex();
  const [openPicker, setOpenPicker] = useState<'category' | 'date' | null>(
    null,
  );
  const { kind, categoryId, dateFilter } = filters;

  function describeDateFilter(filter: DateFilter): string {
    if (typeof filter === 'string') return DATE_PRESETS[filter].label;
    const dates = new Set([filter.from, filter.to]);
    return [...dates].map((date) => formatDate(date, today)).join(' – ');
  }

  async function chooseKind(): Promise<void> {
    const value = await dialogs.showActionSheet({
      title: 'Show only',
      options: KIND_OPTIONS,
    });
    if (value) onChange({ ...filters, kind: value });
  }

  const closePicker = (): void => setOpenPicker(null);

  return (
    <>
      <ChipRow>
        <FilterChip
          name="Kind"
          valueLabel={kind && LABELS_BY_KIND[kind].total}
          onOpen={chooseKind}
          onClear={() => onChange({ ...filters, kind: null })}
        />
        <FilterChip
          name="Category"
          valueLabel={categoryId && getCategory(categoryId).name}
          onOpen={() => setOpenPicker('category')}
          onClear={() => onChange({ ...filters, categoryId: null })}
        />
        <FilterChip
          name="Date range"
          valueLabel={dateFilter && describeDateFilter(dateFilter)}
          onOpen={() => setOpenPicker('date')}
          onClear={() => onChange({ ...filters, dateFilter: null })}
        />
      </ChipRow>
      <CategoryPicker
        isVisible={openPicker === 'category'}
        onClose={closePicker}
        kind={null}
        categoryId={categoryId}
        onChange={(value) => onChange({ ...filters, categoryId: value })}
        onClear={() => onChange({ ...filters, categoryId: null })}
      />
      <DateFilterPicker
        isVisible={openPicker === 'date'}
        onClose={closePicker}
        value={dateFilter}
        onChange={(value) => onChange({ ...filters, dateFilter: value })}
      />
    </>
  );
}
