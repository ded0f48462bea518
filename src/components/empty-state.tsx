import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme';
import { Button } from './button';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './use-theme';

export type LabeledAction = { label: string; onPress: () => void };

type EmptyStateProps = {
  title: string;
  /** Says what to do next. */
  message: string;
  icon?: IconComponent;
  /** Shown instead of an icon. */
  illustration?: ReactNode;
  tone?: 'neutral' | 'danger';
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
};

/** Centres itself in the available height. Its parent supplies the horizontal margin. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  tone = 'neutral',
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const isDanger = tone === 'danger';
  const backgroundColor = isDanger
    ? colors.dangerContainer
    : colors.primaryContainer;

  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={[styles.iconCircle, { backgroundColor }]}>
          <Icon icon={icon} size={32} color={isDanger ? 'danger' : 'primary'} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="headline" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && (
            <Button variant="secondary" {...secondaryAction} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  iconCircle: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  texts: { maxWidth: 320, gap: spacing.sm },
  actions: { width: '100%', maxWidth: 400, gap: 10, marginTop: spacing.xs },
});
