import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { Button } from './button';
import type { LabeledAction } from './empty-state';
import { Text } from './text';

type SectionHeaderProps = {
  title: string;
  /** `caption` is the small grey header above a day's rows. */
  variant?: 'section' | 'caption';
  /** A text button at the right. */
  action?: LabeledAction;
  /** A string or an amount at the right. */
  detail?: ReactNode;
};

export function SectionHeader({
  title,
  variant = 'section',
  action,
  detail,
}: SectionHeaderProps): ReactElement {
  const isCaption = variant === 'caption';
  return (
    <View style={[styles.row, isCaption ? styles.caption : styles.section]}>
      <Text
        role="heading"
        variant={variant}
        color={isCaption ? 'textSecondary' : 'text'}
        style={styles.title}
      >
        {title}
      </Text>
      {typeof detail === 'string' ? (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      ) : (
        detail
      )}
      {action && <Button variant="text" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  section: { minHeight: sizes.touchTarget, paddingVertical: spacing.row },
  // The button's touch target overlaps the row's padding.
  action: { marginVertical: -spacing.row },
  caption: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.row,
  },
  title: { flexShrink: 1 },
});
