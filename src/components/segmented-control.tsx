import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../stores/services-context';
import { radii, shadows, sizes, spacing } from '../theme';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsNarrowWindow } from './use-is-narrow-window';
import { useTheme } from './use-theme';

type SegmentedControlProps<Value> = {
  /** Names the group for VoiceOver. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes the control to its labels, for a header. Otherwise it fills its parent. */
  isCompact?: boolean;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const isDense = useIsNarrowWindow() && options.length > 3;

  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    haptics.playFeedback('selection');
    onChange(nextValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[
              styles.segment,
              // Three or more labels of unequal length only fit a small phone at their own widths.
              !isCompact && options.length === 2 && styles.equalSegment,
            ]}
          >
            <View
              style={[
                styles.pill,
                isCompact && styles.compactPill,
                isSelected && {
                  backgroundColor: colors.surfaceRaised,
                  boxShadow: shadows.raised,
                },
              ]}
            >
              <Text
                variant="control"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit={!isCompact}
                maxFontSizeMultiplier={1.3}
                style={isDense && styles.denseLabel}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: radii.full,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    height: sizes.touchTarget,
    paddingVertical: TRACK_PADDING,
  },
  equalSegment: { flexBasis: 0 },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
  denseLabel: { fontSize: 12 },
  compactPill: { paddingHorizontal: spacing.card },
});
