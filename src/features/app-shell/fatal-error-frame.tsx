import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { contentColumnStyle } from '../../components/content-insets';
import { useTheme } from '../../components/use-theme';
import { useHideSplashScreen } from './use-hide-splash-screen';

/** Fills the window with an error that replaces the navigator, so it depends on no navigation context. */
export function FatalErrorFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  useHideSplashScreen();

  return (
    <ScrollView
      contentInsetAdjustmentBehavior="automatic"
      alwaysBounceVertical={false}
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[contentColumnStyle, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
