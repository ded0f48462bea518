import AudioLines from 'lucide-react-native/icons/audio-lines';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../../components/icon';
import { Text, type TextProps } from '../../components/text';
import { useTheme } from '../../components/use-theme';
import { AMOUNT_MASK } from '../../lib/formatting';
import { radii, spacing } from '../../theme';

const EXAMPLE_BILLS = [
  { name: 'Electricity', dueText: 'Today' },
  { name: 'Gym', dueText: 'Tomorrow' },
  { name: 'Phone', dueText: 'Fri 15' },
];
const CIRCLE_SIZE = 52;

/** Text in a drawing keeps its size. */
function PreviewText(props: TextProps): ReactElement {
  return (
    <Text
      variant="caption"
      allowFontScaling={false}
      numberOfLines={1}
      {...props}
    />
  );
}

function Wallpaper({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.wallpaper, { backgroundColor: colors.hero }]}
    >
      {children}
    </View>
  );
}

type CircleProps = { icon: IconComponent; isHighlighted?: boolean };

function Circle({ icon, isHighlighted = false }: CircleProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isHighlighted
    ? colors.heroAccent
    : colors.heroHighlight;
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      <Icon icon={icon} size={24} color={isHighlighted ? 'hero' : 'onHero'} />
    </View>
  );
}

export function HomeScreenPreview(): ReactElement {
  const { colors } = useTheme();
  return (
    <Wallpaper>
      <View style={[styles.homeWidget, { backgroundColor: colors.background }]}>
        <View style={styles.row}>
          <PreviewText variant="control" style={styles.fill}>
            Coming up
          </PreviewText>
          <View style={[styles.addButton, { backgroundColor: colors.primary }]}>
            <Icon icon={Plus} size={16} color="onPrimary" strokeWidth={2.6} />
          </View>
        </View>
        {EXAMPLE_BILLS.map(({ name, dueText }) => (
          <View key={name} style={styles.row}>
            <PreviewText style={styles.fill}>{name}</PreviewText>
            <PreviewText color="textSecondary">{dueText}</PreviewText>
            <PreviewText>{AMOUNT_MASK}</PreviewText>
          </View>
        ))}
      </View>
    </Wallpaper>
  );
}

export function LockScreenPreview(): ReactElement {
  const { colors } = useTheme();
  return (
    <Wallpaper>
      <View
        style={[styles.lockWidget, { backgroundColor: colors.heroHighlight }]}
      >
        <View style={styles.row}>
          <Icon icon={CalendarClock} size={15} color="onHero" />
          <PreviewText variant="control" color="onHero">
            3 bills due
          </PreviewText>
        </View>
        <PreviewText color="onHero">Next: Mon, Jan 11</PreviewText>
      </View>
      <Circle icon={CirclePlus} />
    </Wallpaper>
  );
}

export function ControlCenterPreview(): ReactElement {
  return (
    <Wallpaper>
      <Circle icon={Flashlight} />
      <Circle icon={CirclePlus} isHighlighted />
      <Circle icon={Timer} />
    </Wallpaper>
  );
}

export function ActionButtonPreview(): ReactElement {
  const { colors } = useTheme();
  return (
    <Wallpaper>
      <View style={styles.phone}>
        <View style={styles.sideButtons}>
          <View
            style={[styles.sideButton, { backgroundColor: colors.heroAccent }]}
          />
          <View
            style={[
              styles.sideButton,
              { backgroundColor: colors.heroHighlight },
            ]}
          />
        </View>
        <View style={[styles.phoneBody, { borderColor: colors.heroOutline }]}>
          <Icon icon={CirclePlus} size={24} color="heroAccent" />
          <PreviewText color="onHero">Quick Entry</PreviewText>
        </View>
      </View>
    </Wallpaper>
  );
}

export function SiriPreview(): ReactElement {
  return (
    <Wallpaper>
      <Circle icon={AudioLines} isHighlighted />
      <PreviewText
        variant="control"
        color="onHero"
        numberOfLines={2}
        style={styles.shrink}
      >
        “Log a payment in Dueline”
      </PreviewText>
    </Wallpaper>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wallpaper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  homeWidget: {
    flex: 1,
    maxWidth: 320,
    gap: spacing.row,
    padding: spacing.card,
    borderRadius: radii.card,
  },
  addButton: { padding: spacing.xs, borderRadius: radii.full },
  lockWidget: {
    height: CIRCLE_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  // The margin runs the phone off the bottom edge of the drawing.
  phone: { flexDirection: 'row', marginBottom: -spacing.lg },
  sideButtons: { gap: spacing.sm, paddingTop: 28 },
  sideButton: {
    width: 6,
    height: 20,
    borderTopLeftRadius: 3,
    borderBottomLeftRadius: 3,
  },
  phoneBody: {
    width: 136,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 3,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
});
