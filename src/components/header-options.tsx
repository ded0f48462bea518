import type {
  NativeStackHeaderItem,
  NativeStackNavigationOptions,
} from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, radii, spacing } from '../theme';
import { closeScreen } from './close-screen';
import { IconButton } from './icon-button';
import { FontScaleLimitContext, HEADER_FONT_SCALE } from './text';
import { useTheme } from './use-theme';

// iOS 26 draws a glass capsule behind `headerLeft` and `headerRight`. Only header items can hide it.
function createHeaderItems(element: ReactElement): NativeStackHeaderItem[] {
  return [{ type: 'custom', element, hidesSharedBackground: true }];
}

function createLeftOptions(
  element: ReactElement,
): NativeStackNavigationOptions {
  return {
    headerLeft: () => <View style={styles.left}>{element}</View>,
    unstable_headerLeftItems: () => createHeaderItems(element),
  };
}

export function createRightOptions(
  element: ReactElement | undefined,
): NativeStackNavigationOptions {
  const item = element && (
    <FontScaleLimitContext value={HEADER_FONT_SCALE}>
      {element}
    </FontScaleLimitContext>
  );
  return {
    headerRight: item && (() => <View style={styles.right}>{item}</View>),
    unstable_headerRightItems: item && (() => createHeaderItems(item)),
  };
}

/** The root stack's `screenOptions`: a flat header with a round back button. */
export function useStackScreenOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return useMemo(
    () => ({
      title: '',
      headerTitleAlign: 'center',
      headerShadowVisible: false,
      headerBackVisible: false,
      headerTintColor: colors.text,
      headerStyle: { backgroundColor: colors.background },
      headerTitleStyle: { fontFamily: fonts.bold, fontSize: 17 },
      contentStyle: { backgroundColor: colors.background },
      ...createLeftOptions(
        <IconButton icon={ChevronLeft} label="Back" onPress={closeScreen} />,
      ),
    }),
    [colors],
  );
}

/** An editor: a native modal with a round close button. */
export const modalScreenOptions: NativeStackNavigationOptions = {
  presentation: 'modal',
  ...createLeftOptions(
    <IconButton icon={X} label="Close" onPress={closeScreen} />,
  ),
};

/** A short task: a native form sheet as high as its content. */
export const sheetScreenOptions: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  headerShown: false,
  sheetAllowedDetents: 'fitToContents',
  sheetGrabberVisible: true,
  sheetCornerRadius: radii.hero,
};

// On iOS the header items replace these views, and the navigation bar supplies the margin.
const styles = StyleSheet.create({
  left: { marginLeft: spacing.screen },
  right: { marginRight: spacing.screen },
});
