import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Laptop from 'lucide-react-native/icons/laptop';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../components/badge';
import { CheckCircle } from '../../components/checkbox';
import { EmptyState } from '../../components/empty-state';
import { useIsLargeText } from '../../components/use-is-large-text';
import { useTheme } from '../../components/use-theme';
import { getEntryEditorRoute, getPlanEditorRoute } from '../../lib/routes';
import { accentColors, radii, sizes, spacing } from '../../theme';

/** In a shorter window, or with large text, the illustration would push the buttons under the tab bar. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 720;

const ILLUSTRATION_ROWS = [
  { icon: House, color: accentColors.blue, alignSelf: 'flex-start' },
  { icon: Zap, color: accentColors.amber, alignSelf: 'center' },
  { icon: Laptop, color: accentColors.slate, alignSelf: 'flex-end' },
] as const;

/** One solid row above two outlined ones. */
function Illustration(): ReactElement {
  const { colors } = useTheme();
  const lineStyle = [styles.line, { backgroundColor: colors.outline }];
  return (
    <View aria-hidden style={styles.illustration}>
      {ILLUSTRATION_ROWS.map(({ icon, color, alignSelf }, index) => {
        const isPaid = index === 0;
        const surfaceStyle = isPaid
          ? { backgroundColor: colors.surface, borderColor: colors.surface }
          : { borderColor: colors.outline };
        return (
          <View key={color} style={[styles.row, { alignSelf }, surfaceStyle]}>
            <Badge icon={icon} color={color} />
            <View style={styles.lines}>
              <View style={[lineStyle, styles.titleLine]} />
              <View style={[lineStyle, styles.subtitleLine]} />
            </View>
            {isPaid && <CheckCircle isChecked />}
          </View>
        );
      })}
    </View>
  );
}

export function OverviewEmptyState(): ReactElement {
  const { height } = useWindowDimensions();
  const isCompact = useIsLargeText() || height < MIN_ILLUSTRATED_WINDOW_HEIGHT;
  return (
    <EmptyState
      illustration={!isCompact && <Illustration />}
      title="No bills yet"
      message="Add what you pay regularly and see what’s coming, month by month. It all stays on this device."
      action={{
        label: 'Add bill',
        onPress: () => router.push(getEntryEditorRoute({ repeat: 'monthly' })),
      }}
      secondaryAction={{
        label: 'Add installment plan',
        onPress: () => router.push(getPlanEditorRoute()),
      }}
    />
  );
}

const styles = StyleSheet.create({
  illustration: {
    width: '100%',
    maxWidth: 304,
    gap: spacing.row,
    marginBottom: spacing.md,
  },
  row: {
    width: '83%',
    height: sizes.entryRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.row,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 8, borderRadius: radii.full },
  titleLine: { width: 90, opacity: 0.55 },
  subtitleLine: { width: 46, opacity: 0.3 },
});
