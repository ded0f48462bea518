import { Stack, useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';
import { contentColumnStyle, useContentInsets } from './content-insets';
import { createRightOptions } from './header-options';
import { Text } from './text';
import { useTheme } from './use-theme';

type ScreenBodyProps = {
  /** Pass false when the child is a FlashList, and give the list `useContentInsets`. */
  isScrollable?: boolean;
  children: ReactNode;
};

export type ScreenHeaderProps = {
  title: string;
  /** Replaces the title text, such as with a `SegmentedControl`. */
  headerCenter?: ReactElement;
  /** An `IconButton` or a text `Button`. */
  headerRight?: ReactElement;
};

/** Configures the native stack header of the current route. */
export function ScreenHeader({
  title,
  headerCenter,
  headerRight,
}: ScreenHeaderProps): ReactElement {
  return (
    <Stack.Screen
      options={{
        title,
        headerTitle: headerCenter && (() => headerCenter),
        ...createRightOptions(headerRight),
      }}
    />
  );
}

function ScreenBody({
  container,
  isScrollable = true,
  children,
}: ScreenBodyProps & { container: 'tab' | 'stack' }): ReactElement {
  const { paddingTop, paddingBottom } = useContentInsets(container);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  if (!isScrollable) return <View style={styles.fill}>{children}</View>;
  return (
    <ScrollView
      ref={scrollRef}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[
        contentColumnStyle,
        styles.content,
        { paddingTop, paddingBottom },
      ]}
    >
      {children}
    </ScrollView>
  );
}

/** A pushed or modal screen under the native header. Scrolling children are 12 points apart. */
export function Screen({
  isScrollable,
  children,
  ...headerProps
}: ScreenHeaderProps & ScreenBodyProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <ScreenHeader {...headerProps} />
      <ScreenBody container="stack" isScrollable={isScrollable}>
        {children}
      </ScreenBody>
    </View>
  );
}

type TabScreenProps = ScreenBodyProps & {
  title: string;
  /** Controls beside the title. */
  actions?: ReactNode;
  /** Stays under the title while the content scrolls. */
  pinnedContent?: ReactNode;
};

/** One of the five tabs, with its large title. Scrolling children are 12 points apart. */
export function TabScreen({
  title,
  actions,
  pinnedContent,
  isScrollable,
  children,
}: TabScreenProps): ReactElement {
  const { colors } = useTheme();
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.md);
  return (
    <View
      style={[styles.fill, { backgroundColor: colors.background, paddingTop }]}
    >
      <View style={[contentColumnStyle, styles.header]}>
        <View style={styles.titleRow}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <View style={styles.actions}>{actions}</View>
        </View>
        {pinnedContent}
      </View>
      <ScreenBody container="tab" isScrollable={isScrollable}>
        {children}
      </ScreenBody>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  header: {
    gap: spacing.sm,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
  },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
