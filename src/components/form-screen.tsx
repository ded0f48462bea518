import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { spacing } from '../theme';
import { contentColumnStyle, useBottomPadding } from './content-insets';
import { ScreenHeader, type ScreenHeaderProps } from './screen';
import { ScrollerContext, useScroller } from './scroll-into-view';
import { useTheme } from './use-theme';
import { useToastClearance } from './use-toast-clearance';

type StickyFooterProps = Pick<ViewProps, 'children' | 'onLayout'>;

/** The last child of a screen. It stays above the home indicator and the keyboard. */
export function StickyFooter({
  children,
  onLayout,
}: StickyFooterProps): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding();
  const handleLayout = useToastClearance();
  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - spacing.sm }}
      onLayout={(event) => {
        handleLayout(event);
        onLayout?.(event);
      }}
      style={{ backgroundColor: colors.background, paddingBottom }}
    >
      <View style={[contentColumnStyle, styles.footer]}>{children}</View>
    </KeyboardStickyView>
  );
}

type FormScreenProps = ScreenHeaderProps & {
  /** The Save button, and anything that belongs beside it. */
  footer: ReactNode;
  children: ReactNode;
};

/** An editor under the native header. The keyboard covers neither the focused field nor the footer. Children are 12 points apart. */
export function FormScreen({
  footer,
  children,
  ...headerProps
}: FormScreenProps): ReactElement {
  const { colors } = useTheme();
  const scroller = useScroller();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <ScreenHeader {...headerProps} />
      <KeyboardAwareScrollView
        {...scroller.scrollProps}
        bottomOffset={footerHeight + spacing.lg}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.fill}
      >
        <View style={[contentColumnStyle, styles.content]}>
          <ScrollerContext value={scroller}>{children}</ScrollerContext>
        </View>
      </KeyboardAwareScrollView>
      <StickyFooter
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </StickyFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
