import type { NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { closeScreen } from '../../src/components/close-screen';
import { contentColumnStyle } from '../../src/components/content-insets';
import { useTheme } from '../../src/components/use-theme';
import { radii } from '../../src/theme';

/** A `formSheet` fills the page in a browser, while a transparent modal keeps the previous screen visible. */
export const previewSheetOptions: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  headerShown: false,
  contentStyle: { backgroundColor: 'transparent' },
};

/** Draws an iOS sheet: as high as its content plus the bottom inset, with a grabber, over the dimmed screen. */
export function PreviewSheet({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.backdrop,
        { paddingTop: top + 10, backgroundColor: colors.scrim },
      ]}
    >
      <Pressable
        role="button"
        aria-label="Dismiss sheet"
        onPress={closeScreen}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[
          styles.sheet,
          { paddingBottom: bottom, backgroundColor: colors.background },
        ]}
      >
        {children}
        <View style={[styles.grabber, { backgroundColor: colors.outline }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: contentColumnStyle.maxWidth,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  grabber: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radii.full,
    opacity: 0.5,
  },
});
