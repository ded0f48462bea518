import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../stores/services-context';
import { durations, radii, shadows, sizes, spacing } from '../theme';
import { ListRow, type ListRowProps } from './list-row';
import { HEADER_FONT_SCALE, Text } from './text';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

const TRACK_WIDTH = 51;
const THUMB_SIZE = 27;
const THUMB_INSET = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

type SwitchProps = {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

// The enclosing row is the control, so the label is part of the touch target and VoiceOver reads one element.
function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: durations.short,
        }),
      },
    ],
  }));
  const backgroundColor = isOn ? colors.switchTrack : colors.switchTrackOff;
  return (
    <View style={[styles.track, { backgroundColor }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: colors.switchThumb },
          thumbStyle,
        ]}
      />
    </View>
  );
}

function useToggle({ isOn, onChange }: Omit<SwitchProps, 'label'>): () => void {
  const { haptics } = useServices();
  return () => {
    haptics.playFeedback('selection');
    onChange(!isOn);
  };
}

/** A label and a switch outside a list, such as in a header. Set `isLabelHidden` in a row that shows the label and holds another control. */
export function Switch({
  label,
  isOn,
  onChange,
  isLabelHidden = false,
}: SwitchProps & { isLabelHidden?: boolean }): ReactElement {
  const toggle = useToggle({ isOn, onChange });
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={toggle}
      style={styles.labeledSwitch}
    >
      {!isLabelHidden && (
        <Text variant="rowTitle" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
          {label}
        </Text>
      )}
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

type SwitchRowProps = SwitchProps &
  Pick<
    ListRowProps,
    'subtitle' | 'value' | 'icon' | 'leading' | 'isDisabled' | 'error'
  >;

export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const toggle = useToggle({ isOn, onChange });
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={rowProps.label}
      accessibilityHint={rowProps.subtitle ?? rowProps.value}
      onPress={toggle}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}

const styles = StyleSheet.create({
  labeledSwitch: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  track: { width: TRACK_WIDTH, padding: THUMB_INSET, borderRadius: radii.full },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    boxShadow: shadows.raised,
  },
});
