import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, shadows, sizes, spacing } from '../theme';
import { useTabBarOffset } from './content-insets';
import { TabBarFade } from './tab-bar-fade';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsNarrowWindow } from './use-is-narrow-window';
import { useTheme } from './use-theme';

/** The floating pill. Each tab supplies `title` and `tabBarIcon` in its options. */
export function TabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const bottom = useTabBarOffset();
  const isNarrow = useIsNarrowWindow();

  return (
    <View style={[styles.container, { paddingBottom: bottom }]}>
      <TabBarFade height={bottom + sizes.tabBar + spacing.md} />
      <View
        role="tablist"
        style={[styles.bar, { backgroundColor: colors.hero }]}
      >
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const title = options?.title ?? route.name;
          const isSelected = index === state.index;
          const color = isSelected ? 'onHero' : 'onHeroSecondary';

          function selectTab(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isSelected}
              // iOS has no trait for the tab role, so VoiceOver would not announce it.
              accessibilityHint={`Tab ${index + 1} of ${state.routes.length}`}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={selectTab}
              style={[
                styles.tab,
                isSelected && { backgroundColor: colors.heroHighlight },
              ]}
            >
              <View aria-hidden>
                {options?.tabBarIcon?.({
                  focused: isSelected,
                  color: colors[color],
                  size: sizes.icon,
                })}
              </View>
              <Text
                variant="micro"
                color={color}
                numberOfLines={1}
                allowFontScaling={false}
                style={isNarrow && styles.narrowLabel}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    // As on a phone, the bar is slightly wider than the content, so no row shows beside it.
    maxWidth: sizes.maxContentWidth + spacing.sm,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 6,
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
  narrowLabel: { fontSize: 10 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.full,
  },
});
