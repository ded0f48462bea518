import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, typography } from '../theme';
import { RowError } from './field-error';
import { Icon, type IconComponent } from './icon';
import { Input, type InputProps } from './input';
import { RowSeparator } from './list-group';
import { useFontScale } from './use-font-scale';

const MULTILINE_PADDING = 15;

type TextFieldProps = InputProps & { icon?: IconComponent; error?: string };

/** A `ListGroup` row that is a text input. `label` is also the default placeholder. */
export function TextField({
  icon,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  // The icon is centred on the first line.
  const lineHeight = typography.label.lineHeight * useFontScale();
  const iconHeight = inputProps.multiline
    ? lineHeight + 2 * MULTILINE_PADDING
    : sizes.listRow;
  return (
    <View>
      <RowSeparator />
      <View style={styles.row}>
        {icon && (
          <View style={[styles.icon, { height: iconHeight }]}>
            <Icon icon={icon} color={error ? 'danger' : 'textSecondary'} />
          </View>
        )}
        <Input
          placeholder={inputProps.label}
          accessibilityHint={error}
          {...inputProps}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            inputProps.style,
          ]}
        />
      </View>
      <RowError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
  },
  icon: { justifyContent: 'center' },
  input: { flex: 1, minHeight: sizes.listRow },
  multilineInput: {
    maxHeight: 160,
    paddingTop: MULTILINE_PADDING,
    paddingBottom: MULTILINE_PADDING,
  },
});
