import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppMark } from '../../components/app-mark';
import { Text } from '../../components/text';
import { useTheme } from '../../components/use-theme';
import { spacing } from '../../theme';

/** An opaque cover that fills its parent. `children` are drawn over it. */
export function PrivacyOverlay({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="dialog"
      aria-label="Dueline"
      aria-modal
      testID="privacy-overlay"
      style={[
        StyleSheet.absoluteFill,
        styles.cover,
        { backgroundColor: colors.hero },
      ]}
    >
      <StatusBar style="light" />
      <AppMark width={132} />
      <Text variant="title" color="onHero">
        Dueline
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
