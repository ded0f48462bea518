import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import {
  type Toast,
  useDismissToast,
  useToast,
  useToastClearanceHeight,
} from '../stores/toast-store';
import { durations, radii, shadows, sizes, spacing } from '../theme';
import { contentColumnStyle, useTabBarOffset } from './content-insets';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';
import { WindowOverlay } from './window-overlay';

const TIMEOUT_MILLISECONDS = 4000;
// An action needs time to reach, and an error time to read.
const EXTENDED_TIMEOUT_MILLISECONDS = 8000;
const MAX_BOTTOM_RATIO = 0.75;

function ToastCard({ toast }: { toast: Toast }): ReactElement {
  const { colors } = useTheme();
  const dismissToast = useDismissToast();
  const { id, message, action } = toast;
  const isError = toast.tone === 'error';
  const timeout =
    action || isError ? EXTENDED_TIMEOUT_MILLISECONDS : TIMEOUT_MILLISECONDS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dismissToast(id), timeout);
    return () => clearTimeout(timer);
  }, [dismissToast, id, message, timeout]);

  return (
    <Animated.View
      role="alert"
      entering={FadeInDown.duration(durations.short)}
      style={[styles.card, { backgroundColor: colors.inverseSurface }]}
    >
      <Icon
        icon={isError ? CircleAlert : CircleCheck}
        color="onInverseSurface"
      />
      <Text variant="label" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => {
            dismissToast(id);
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="rowTitle" color="inversePrimary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

/** Shows the current toast above the tab bar, footer or sheet. Render it once, after the root navigator. */
export function ToastHost(): ReactElement | null {
  const toast = useToast();
  const tabBarOffset = useTabBarOffset();
  const clearance = useToastClearanceHeight() ?? tabBarOffset + sizes.tabBar;
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) =>
    keyboard.isVisible ? keyboard.height : 0,
  );
  if (!toast) return null;

  // Above a tall sheet, or a sheet and the keyboard, the toast would leave the window.
  const maxBottom = height * MAX_BOTTOM_RATIO - keyboardHeight;
  const bottom = Math.min(clearance + spacing.md, maxBottom);

  // The overlay is mounted per toast, so it is added above any native modal that is already presented.
  return (
    <WindowOverlay key={toast.id}>
      <KeyboardStickyView
        offset={{ opened: tabBarOffset }}
        style={[styles.container, { bottom }]}
      >
        <View style={[contentColumnStyle, styles.column]}>
          <ToastCard toast={toast} />
        </View>
      </KeyboardStickyView>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  column: { pointerEvents: 'box-none' },
  card: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.row,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
