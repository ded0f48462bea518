import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import {
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  type Toast,
  useDismissToast,
  useToast,
  useToastClearanceHeight,
} from '../stores/toast-store';
import { durations, radii, shadows, sizes, spacing } from '../theme';
import { contentColumnStyle, useTabBarOffset } from './content-insets';
import { Icon } from './icon';
import { FontScaleLimitContext, Text } from './text';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';
import { WindowOverlay } from './window-overlay';

const TIMEOUT_MILLISECONDS = 4000;
// An action needs time to reach, and an error time to read.
const EXTENDED_TIMEOUT_MILLISECONDS = 8000;
// A toast cannot scroll, and at 200% a long message covers half of the screen.
const MAX_TOAST_FONT_SCALE = 1.5;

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
      {/* The toast can cover a control, so a tap dismisses it. VoiceOver reads the text alone. */}
      <Pressable
        accessible={false}
        onPress={() => dismissToast(id)}
        style={styles.message}
      >
        <Text variant="label" color="onInverseSurface">
          {message}
        </Text>
      </Pressable>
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
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) =>
    keyboard.isVisible ? keyboard.height : 0,
  );
  if (!toast) return null;

  // The keyboard moves the container up by its own height.
  const top = insets.top + spacing.sm + keyboardHeight;

  // The overlay is mounted per toast, so it is added above any native modal that is already presented.
  return (
    <WindowOverlay key={toast.id}>
      <KeyboardStickyView
        // An animated view's style is inline in the preview, where `box-none` has no effect.
        pointerEvents="box-none"
        offset={{ opened: tabBarOffset }}
        style={[styles.container, { top }]}
      >
        <View style={[contentColumnStyle, styles.column]}>
          <FontScaleLimitContext value={MAX_TOAST_FONT_SCALE}>
            <ToastCard toast={toast} />
          </FontScaleLimitContext>
        </View>
        <View style={[styles.spacer, { height: clearance + spacing.md }]} />
      </KeyboardStickyView>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
  },
  // It shrinks above a tall sheet, so that the toast stays in the window.
  spacer: { flexShrink: 1, pointerEvents: 'none' },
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
