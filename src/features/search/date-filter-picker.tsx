import { type ReactElement, useState } from 'react';
import { Button } from '../../components/button';
import { DateField } from '../../components/date-field';
import { ListGroup } from '../../components/list-group';
import { OptionList } from '../../components/option-picker';
import { PickerModal } from '../../components/picker-modal';
import {
  DATE_PRESETS,
  type DateFilter,
  type DatePreset,
} from '../../lib/date-filter';
import { type DateRange, getMonthRange } from '../../lib/local-date';
import { useToday } from '../../stores/device-store';

const PRESET_OPTIONS = [
  { value: null, label: 'Any date' },
  ...Object.entries(DATE_PRESETS).map(([preset, { label }]) => ({
    value: preset as DatePreset,
    label,
  })),
];

type DateFilterPickerProps = {
  isVisible: boolean;
  /** Also called after a selection. */
  onClose: () => void;
  value: DateFilter | null;
  onChange: (filter: DateFilter | null) => void;
};

export function DateFilterPicker({
  isVisible,
  onClose,
  value,
  onChange,
}: DateFilterPickerProps): ReactElement {
  const today = useToday();
  const [chosenDates, setChosenDates] = useState<Partial<DateRange>>({});
  // A date that was not chosen follows today.
  const range = { from: getMonthRange(today).from, to: today, ...chosenDates };
  const isRangeReversed = range.to < range.from;

  function selectFilter(filter: DateFilter | null): void {
    onChange(filter);
    onClose();
  }

  return (
    <PickerModal title="Date range" isVisible={isVisible} onClose={onClose}>
      <OptionList<DatePreset | null>
        options={PRESET_OPTIONS}
        value={typeof value === 'string' ? value : null}
        onChange={selectFilter}
      />
      <ListGroup title="Custom">
        <DateField
          label="From"
          value={range.from}
          onChange={(from) => setChosenDates({ ...chosenDates, from })}
        />
        <DateField
          label="To"
          value={range.to}
          onChange={(to) => setChosenDates({ ...chosenDates, to })}
          error={
            isRangeReversed ? 'The end can’t be before the start' : undefined
          }
        />
      </ListGroup>
      <Button
        label="Use these dates"
        isDisabled={isRangeReversed}
        onPress={() => selectFilter(range)}
      />
    </PickerModal>
  );
}
