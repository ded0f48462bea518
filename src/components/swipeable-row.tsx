import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radii, spacing } from '../theme';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

export type RowAction = {
  label: string;
  icon: IconComponent;
  tone?: 'primary' | 'neutral' | 'danger';
  onPress: () => void;
};

const COLORS_BY_TONE = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
} as const;

/** Spread on the row's accessible element: VoiceOver cannot swipe, and lists these actions instead. */
export function getRowActionProps(
  actions: readonly RowAction[],
): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}

type SwipeableRowProps = {
  /** Revealed by a swipe to the left. */
  actions: readonly RowAction[];
  /** The item's identity. A change closes the row, because FlashList reuses it for another item. */
  itemKey?: string;
  children: ReactNode;
};

/** The row whose actions are showing. As in an iOS list, opening another closes it. */
let openRow: SwipeableMethods | null = null;

function replaceOpenRow(row: SwipeableMethods | null): void {
  if (openRow !== row) openRow?.close();
  openRow = row;
}

export function SwipeableRow({
  actions,
  itemKey,
  children,
}: SwipeableRowProps): ReactElement {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    swipeableRef.current?.reset();
  }, [itemKey]);

  function renderActions(): ReactElement {
    return (
      <View aria-hidden style={styles.actions}>
        {actions.map(({ label, icon, tone = 'neutral', onPress }) => {
          const { background, foreground } = COLORS_BY_TONE[tone];
          return (
            <Touchable
              key={label}
              tabIndex={-1}
              onPress={() => {
                swipeableRef.current?.close();
                onPress();
              }}
              style={[styles.action, { backgroundColor: colors[background] }]}
            >
              <Icon icon={icon} color={foreground} />
              <Text variant="micro" color={foreground} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={actions.length > 0}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => replaceOpenRow(swipeableRef.current)}
      renderRightActions={renderActions}
      containerStyle={styles.container}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.row },
  actions: { flexDirection: 'row', gap: spacing.row, paddingLeft: spacing.row },
  action: {
    minWidth: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.row,
  },
});
