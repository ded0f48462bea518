import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useTheme } from '../../components/use-theme';
import { getCurrencyExponent } from '../../lib/currencies';
import type { ParseAmountOptions } from '../../lib/money';
import { BACKSPACE_KEY, type KeypadKey } from '../../lib/quick-entry';
import { fonts, radii, sizes, spacing } from '../../theme';
import { useIsTallWindow } from './use-is-tall-window';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

type KeypadProps = ParseAmountOptions & {
  onPressKey: (key: KeypadKey) => void;
  /** A long press on the delete key. */
  onClear: () => void;
};

export function Keypad({
  currency,
  decimalSeparator,
  onPressKey,
  onClear,
}: KeypadProps): ReactElement {
  const { colors } = useTheme();
  const isTall = useIsTallWindow();
  const gap = isTall ? spacing.sm : spacing.row;
  const keyStyle = [
    styles.key,
    {
      height: isTall ? sizes.entryRow : sizes.touchTarget,
      backgroundColor: colors.surface,
    },
  ];

  function renderKey(key: KeypadKey, label = key): ReactElement {
    return (
      <Touchable
        key={key}
        aria-label={label}
        onPress={() => onPressKey(key)}
        style={keyStyle}
      >
        <Text
          variant="headline"
          maxFontSizeMultiplier={1.2}
          style={styles.keyText}
        >
          {key}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[{ gap }, isTall && styles.tallKeypad]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={[styles.row, { gap }]}>
          {digits.map((digit) => renderKey(digit))}
        </View>
      ))}
      <View style={[styles.row, { gap }]}>
        {getCurrencyExponent(currency) > 0 ? (
          renderKey(decimalSeparator, 'Decimal separator')
        ) : (
          <View style={styles.key} />
        )}
        {renderKey('0')}
        <Touchable
          aria-label="Delete last digit"
          onPress={() => onPressKey(BACKSPACE_KEY)}
          onLongPress={() => onClear()}
          style={keyStyle}
        >
          <Icon icon={Delete} size={24} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tallKeypad: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { flexDirection: 'row' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
  },
  keyText: { fontFamily: fonts.semiBold },
});
