import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';
import { contentColumnStyle, useContentInsets } from './content-insets';
import { IconButton } from './icon-button';
import { ScrollerContext, useScroller } from './scroll-into-view';
import { FontScaleLimitContext, HEADER_FONT_SCALE, Text } from './text';
import { useTheme } from './use-theme';

export type PickerModalProps = {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  headerRight?: ReactElement;
  /** Pass false when the child is a FlashList, and give the list `useContentInsets('modal')`. */
  isScrollable?: boolean;
  children: ReactNode;
};

/** A page sheet over the current screen, which keeps its state. Scrolling children are 12 points apart. */
export function PickerModal({
  title,
  isVisible,
  onClose,
  headerRight,
  isScrollable = true,
  children,
}: PickerModalProps): ReactElement {
  const { colors } = useTheme();
  const contentInsets = useContentInsets('modal');
  const scroller = useScroller();
  const isFocused = useIsFocused();

  // A link that opens a modal route dismisses this sheet natively, and `Modal` does not report it.
  useEffect(() => {
    if (isVisible && !isFocused) onClose();
  }, [isVisible, isFocused, onClose]);

  return (
    <Modal
      visible={isVisible}
      aria-label={title}
      allowSwipeDismissal
      animationType="slide"
      presentationStyle="pageSheet"
      onRequestClose={onClose}
    >
      <SafeAreaView
        edges={['top']}
        style={[styles.fill, { backgroundColor: colors.background }]}
      >
        <FontScaleLimitContext value={HEADER_FONT_SCALE}>
          <View style={styles.header}>
            <IconButton icon={X} label="Close" onPress={onClose} />
            <Text
              role="heading"
              variant="rowTitle"
              align="center"
              numberOfLines={2}
              style={styles.fill}
            >
              {title}
            </Text>
            <View style={styles.headerRight}>{headerRight}</View>
          </View>
        </FontScaleLimitContext>
        <View style={[contentColumnStyle, styles.body]}>
          {isScrollable ? (
            <ScrollView
              {...scroller.scrollProps}
              automaticallyAdjustKeyboardInsets
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[contentInsets, styles.content]}
            >
              <ScrollerContext value={scroller}>{children}</ScrollerContext>
            </ScrollView>
          ) : (
            children
          )}
        </View>
      </SafeAreaView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  headerRight: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
  // The scrolling child supplies the margin.
  body: { flex: 1, paddingHorizontal: 0 },
  content: { gap: spacing.md },
});
