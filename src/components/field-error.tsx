import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useEffect } from 'react';
import {
  AccessibilityInfo,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../theme';
import { Icon } from './icon';
import { Text } from './text';

type FieldErrorProps = {
  /** Renders nothing when undefined or empty. */
  message: string | undefined;
  style?: StyleProp<ViewStyle>;
};

export function FieldError({
  message,
  style,
}: FieldErrorProps): ReactElement | null {
  useEffect(() => {
    // iOS has no live regions.
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" style={[styles.row, style]}>
      <Icon icon={CircleAlert} color="danger" size={15} />
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** A `FieldError` under a row of a `ListGroup`. */
export function RowError({
  message,
}: Pick<FieldErrorProps, 'message'>): ReactElement {
  return <FieldError message={message} style={styles.inGroup} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  message: { flexShrink: 1 },
  inGroup: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
