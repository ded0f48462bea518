import { useMemo } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';

type ContentInsets = {
  paddingTop: number;
  paddingHorizontal: number;
  paddingBottom: number;
};

/** A centred column with the screen margin. It follows its parent's width, so it also fits an iPad modal. */
export const contentColumnStyle: ViewStyle = {
  width: '100%',
  maxWidth: sizes.maxContentWidth + 2 * spacing.screen,
  alignSelf: 'center',
  paddingHorizontal: spacing.screen,
};

/** The distance from the bottom of the window to the bottom of the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom - spacing.sm, spacing.md);
}

/** The padding that keeps the last control above the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/**
 * The `contentContainerStyle` of a FlashList or ScrollView. `tab` clears the floating tab bar and
 * `stack` the home indicator; both centre a column in the window. `modal` can be narrower than the window, so it keeps the plain margin.
 */
export function useContentInsets(
  container: 'tab' | 'stack' | 'modal',
): ContentInsets {
  const { width } = useWindowDimensions();
  const tabBarOffset = useTabBarOffset();
  const bottomPadding = useBottomPadding();

  const columnMargin = (width - sizes.maxContentWidth) / 2;
  const paddingHorizontal =
    container === 'modal'
      ? spacing.screen
      : Math.max(spacing.screen, columnMargin);
  const paddingBottom =
    spacing.lg +
    (container === 'tab' ? tabBarOffset + sizes.tabBar : bottomPadding);

  return useMemo(
    () => ({ paddingTop: spacing.xs, paddingHorizontal, paddingBottom }),
    [paddingHorizontal, paddingBottom],
  );
}
