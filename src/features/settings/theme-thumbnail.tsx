import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../components/use-theme';
import type { Settings } from '../../lib/settings';
import { darkColors, lightColors, type ThemeColors } from '../../theme';

const WIDTH = 74;
const HEIGHT = 140;

/** Overview in miniature: a title, the hero card, a paid row, two planned rows and the tab bar. */
function OverviewMiniature({ colors }: { colors: ThemeColors }): ReactElement {
  return (
    <View style={[styles.miniature, { backgroundColor: colors.background }]}>
      <View style={[styles.title, { backgroundColor: colors.text }]} />
      <View style={[styles.hero, { backgroundColor: colors.hero }]}>
        <View
          style={[styles.progress, { backgroundColor: colors.heroAccent }]}
        />
      </View>
      <View style={[styles.row, { backgroundColor: colors.surfaceMuted }]} />
      <View
        style={[styles.row, styles.outlined, { borderColor: colors.outline }]}
      />
      <View
        style={[styles.row, styles.outlined, { borderColor: colors.outline }]}
      />
      <View style={[styles.tabBar, { backgroundColor: colors.hero }]} />
    </View>
  );
}

/** `system` is half light and half dark. */
export function ThemeThumbnail({
  theme,
}: {
  theme: Settings['theme'];
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { borderColor: colors.outline }]}>
      <OverviewMiniature
        colors={theme === 'light' ? lightColors : darkColors}
      />
      {theme === 'system' && (
        <View style={styles.leftHalf}>
          <OverviewMiniature colors={lightColors} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: 16, overflow: 'hidden' },
  leftHalf: { position: 'absolute', width: WIDTH / 2, overflow: 'hidden' },
  miniature: { width: WIDTH, height: HEIGHT, padding: 8, gap: 4 },
  title: { width: 24, height: 5, marginVertical: 3, borderRadius: 3 },
  hero: { height: 36, justifyContent: 'flex-end', padding: 7, borderRadius: 8 },
  progress: { width: 28, height: 3, borderRadius: 2 },
  row: { height: 13, borderRadius: 5 },
  outlined: { borderWidth: 1 },
  tabBar: { height: 11, marginTop: 'auto', borderRadius: 6 },
});
