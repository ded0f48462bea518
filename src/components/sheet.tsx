import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { closeScreen } from './close-screen';
import { contentColumnStyle } from './content-insets';
import { IconButton } from './icon-button';
import { ScrollerContext, useScroller } from './scroll-into-view';
import { Text } from './text';
import { useTheme } from './use-theme';
import { useToastClearance } from './use-toast-clearance';

type SheetProps = {
  /** A title, or a view such as a `plain` `EntryRow`. The close button follows it. */
  header: string | ReactElement;
  children: ReactNode;
};

/** The content of a route with `sheetScreenOptions`. It scrolls once it is as high as the window. Children are 12 points apart. */
export function Sheet({ header, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const scroller = useScroller();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const handleLayout = useToastClearance(insets.bottom);
  // A fitToContents sheet measures its content, so nothing here may use `flex: 1`. iOS adds the bottom inset.
  const maxHeight = height - insets.top - insets.bottom - spacing.md;

  return (
    <ScrollView
      {...scroller.scrollProps}
      automaticallyAdjustKeyboardInsets
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      style={[styles.scroll, { maxHeight, backgroundColor: colors.background }]}
      contentContainerStyle={[contentColumnStyle, styles.content]}
    >
      <View style={styles.headerRow}>
        <View style={styles.header}>
          {typeof header === 'string' ? (
            <Text variant="section" role="heading">
              {header}
            </Text>
          ) : (
            header
          )}
        </View>
        <IconButton icon={X} label="Close" onPress={closeScreen} />
      </View>
      <ScrollerContext value={scroller}>{children}</ScrollerContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingTop: 24, paddingBottom: spacing.lg },
  headerRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  header: { flex: 1 },
});
