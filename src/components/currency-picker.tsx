import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CURRENCY_CODES, type CurrencyCode } from '../lib/currencies';
import { getCurrencyName } from '../lib/currency-names';
import { normalizeSearchText } from '../lib/search-text';
import { useLocale } from '../stores/device-store';
import { sizes, spacing } from '../theme';
import { useContentInsets } from './content-insets';
import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { getGroupPosition, GroupedItem } from './list-group';
import { OptionRow } from './option-picker';
import { PickerModal } from './picker-modal';
import { SearchField } from './search-field';
import { Text } from './text';
import { Touchable } from './touchable';

type CurrencyChoiceProps = {
  value: CurrencyCode;
  onChange: (currency: CurrencyCode) => void;
};

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY', 'CHF'];

// Plain comparison of the folded names: localeCompare is slow on Hermes.
const CODES_BY_NAME = CURRENCY_CODES.map((code) => ({
  code,
  sortKey: normalizeSearchText(getCurrencyName(code)),
}))
  .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
  .map(({ code }) => code);

function searchCurrencies(
  searchText: string,
  leadingCodes: readonly CurrencyCode[],
): CurrencyCode[] {
  const query = normalizeSearchText(searchText);
  return [
    ...new Set([...leadingCodes, ...COMMON_CODES, ...CODES_BY_NAME]),
  ].filter((code) =>
    normalizeSearchText(`${code} ${getCurrencyName(code)}`).includes(query),
  );
}

/** A search field over every currency, which starts with the initial one, the region's and the most used. */
function CurrencyList({ value, onChange }: CurrencyChoiceProps): ReactElement {
  const contentInsets = useContentInsets('modal');
  const { currencyCode } = useLocale();
  const [initialCode] = useState(value);
  const [searchText, setSearchText] = useState('');
  const deferredText = useDeferredValue(searchText);
  const codes = useMemo(
    () => searchCurrencies(deferredText, [initialCode, currencyCode]),
    [deferredText, initialCode, currencyCode],
  );

  return (
    <View style={styles.fill}>
      <View style={[contentInsets, styles.searchField]}>
        <SearchField
          label="Search currencies"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlashList
        data={codes}
        keyExtractor={(code) => code}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentInsets}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No matches"
            message="Try a name such as Euro, or a code such as EUR."
          />
        }
        renderItem={({ item: code, index }) => (
          <GroupedItem position={getGroupPosition(index, codes.length)}>
            <OptionRow
              label={getCurrencyName(code)}
              subtitle={code}
              isSelected={code === value}
              onPress={() => onChange(code)}
            />
          </GroupedItem>
        )}
      />
    </View>
  );
}

type CurrencyPickerProps = CurrencyChoiceProps & {
  isVisible: boolean;
  /** Also called after a selection. */
  onClose: () => void;
};

export function CurrencyPicker({
  value,
  onChange,
  isVisible,
  onClose,
}: CurrencyPickerProps): ReactElement {
  return (
    <PickerModal
      title="Currency"
      isVisible={isVisible}
      onClose={onClose}
      isScrollable={false}
    >
      <CurrencyList
        value={value}
        onChange={(currency) => {
          onChange(currency);
          onClose();
        }}
      />
    </PickerModal>
  );
}

type CurrencyButtonProps = CurrencyChoiceProps & {
  /** The visible text, such as "Total in USD". Defaults to the code. */
  caption?: string;
  /** Shows the text only. */
  isLocked?: boolean;
};

/** The small caption under an `AmountInput`, which opens a `CurrencyPicker`. */
export function CurrencyButton({
  value,
  onChange,
  caption = value,
  isLocked = false,
}: CurrencyButtonProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const captionText = (
    <Text variant="caption" color="textSecondary">
      {caption}
    </Text>
  );
  if (isLocked) return <View style={styles.button}>{captionText}</View>;

  return (
    <View>
      <Touchable
        aria-label={`Currency, ${caption}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsVisible(true);
        }}
        style={styles.button}
      >
        {captionText}
        <Icon icon={ChevronDown} color="textSecondary" size={16} />
      </Touchable>
      <CurrencyPicker
        value={value}
        onChange={onChange}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  searchField: { paddingBottom: spacing.sm },
  button: {
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
