import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { Chip } from './chip';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsNarrowWindow } from './use-is-narrow-window';

type PeriodNavigatorProps = {
  title: string;
  /** Completes the labels "Previous …" and "Next …". */
  unit: 'month' | 'year';
  onPrevious: () => void;
  onNext: () => void;
  isPreviousDisabled?: boolean;
  isNextDisabled?: boolean;
  /** Shows a "Today" chip. Pass undefined while the current period is shown. */
  onToday?: () => void;
  /** Makes the title a disclosure button. */
  disclosure?: { isExpanded: boolean; hint: string; onToggle: () => void };
};

export function PeriodNavigator({
  title,
  unit,
  onPrevious,
  onNext,
  isPreviousDisabled,
  isNextDisabled,
  onToday,
  disclosure,
}: PeriodNavigatorProps): ReactElement {
  const isDense =
    useIsNarrowWindow() && unit === 'month' && onToday !== undefined;
  const titleText = (
    <Text
      role={disclosure ? undefined : 'heading'}
      variant={isDense ? 'control' : 'section'}
      align="center"
      maxFontSizeMultiplier={1.4}
      style={styles.shrink}
    >
      {title}
    </Text>
  );

  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        variant="plain"
        isDisabled={isPreviousDisabled}
        onPress={onPrevious}
      />
      <View style={styles.center}>
        {disclosure ? (
          <Touchable
            aria-label={title}
            aria-expanded={disclosure.isExpanded}
            accessibilityHint={disclosure.hint}
            onPress={() => disclosure.onToggle()}
            style={[styles.titleButton, styles.shrink]}
          >
            {titleText}
            <Icon
              icon={disclosure.isExpanded ? ChevronUp : ChevronDown}
              color="textSecondary"
              size={16}
            />
          </Touchable>
        ) : (
          titleText
        )}
        {onToday && <Chip label="Today" onPress={onToday} />}
      </View>
      <IconButton
        icon={ChevronRight}
        label={`Next ${unit}`}
        variant="plain"
        isDisabled={isNextDisabled}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the chevrons, not their touch targets, with the content's edges.
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -10 },
  center: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  titleButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  shrink: { flexShrink: 1 },
});
