import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { Icon } from './icon';
import { ListGroup } from './list-group';
import { ListRow, type ListRowProps } from './list-row';
import { PickerModal } from './picker-modal';

type OptionRowProps = Pick<
  ListRowProps,
  'label' | 'subtitle' | 'value' | 'icon' | 'leading'
> & { isSelected: boolean; onPress: () => void };

/** A grouped row with a tick when selected. */
export function OptionRow({
  isSelected,
  ...rowProps
}: OptionRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      trailing={
        isSelected && <Icon icon={Check} color="primary" strokeWidth={2.6} />
      }
    />
  );
}

export type Option<Value> = Pick<
  ListRowProps,
  'label' | 'subtitle' | 'icon' | 'leading'
> & { value: Value };

type OptionListProps<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  footer?: string;
};

/** A short single-choice list. */
export function OptionList<Value extends string | number | null>({
  options,
  value,
  onChange,
  footer,
}: OptionListProps<Value>): ReactElement {
  return (
    <ListGroup footer={footer}>
      {options.map(({ value: optionValue, ...rowProps }) => (
        <OptionRow
          key={String(optionValue)}
          {...rowProps}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </ListGroup>
  );
}

type OptionPickerProps<Value> = OptionListProps<Value> & {
  title: string;
  isVisible: boolean;
  /** Also called after a selection. */
  onClose: () => void;
};

export function OptionPicker<Value extends string | number | null>({
  title,
  isVisible,
  onClose,
  onChange,
  ...listProps
}: OptionPickerProps<Value>): ReactElement {
  return (
    <PickerModal title={title} isVisible={isVisible} onClose={onClose}>
      <OptionList
        {...listProps}
        onChange={(value) => {
          onChange(value);
          onClose();
        }}
      />
    </PickerModal>
  );
}

type OptionFieldProps<Value> = OptionListProps<Value> &
  Pick<ListRowProps, 'label' | 'icon' | 'leading' | 'error' | 'isDisabled'>;

/** A `ListGroup` row that shows the selected option and opens an `OptionPicker`. */
export function OptionField<Value extends string | number | null>({
  options,
  value,
  onChange,
  footer,
  ...rowProps
}: OptionFieldProps<Value>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <ListRow
        {...rowProps}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => {
          Keyboard.dismiss();
          setIsVisible(true);
        }}
      />
      <OptionPicker
        title={rowProps.label}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        options={options}
        value={value}
        onChange={onChange}
        footer={footer}
      />
    </>
  );
}
