import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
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

const ACTION_WIDTH = 80;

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

  // The buttons would more than double the cost of every row, so they mount at the first drag.
  const [hasBeenDragged, setHasBeenDragged] = useState(false);

  useEffect(() => {
    swipeableRef.current?.reset();
  }, [itemKey]);

  function handleDragStart(): void {
    setHasBeenDragged(true);
    replaceOpenRow(swipeableRef.current);
  }

  function renderActions(): ReactElement {
    // The width is measured when a drag starts, which is before the buttons mount.
    const width = actions.length * (ACTION_WIDTH + spacing.row);
    return (
      <View aria-hidden style={[styles.actions, { width }]}>
        {hasBeenDragged &&
          actions.map(({ label, icon, tone = 'neutral', onPress }) => {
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
                <Text variant="micro" color={foreground} align="center">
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
      onSwipeableOpenStartDrag={handleDragStart}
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
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.row,
  },
});
