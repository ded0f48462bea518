import Cloud from 'lucide-react-native/icons/cloud';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppMark } from '../../components/app-mark';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { SettingsBadge } from '../../components/settings-badge';
import { Text } from '../../components/text';
import { useTheme } from '../../components/use-theme';
import { useServices } from '../../stores/services-context';
import { radii, spacing } from '../../theme';

const PRIVACY_STATEMENTS = [
  {
    icon: EyeOff,
    color: 'violet',
    label: 'Dueline collects no data',
    subtitle: 'There are no analytics, ads or trackers.',
  },
  {
    icon: Smartphone,
    color: 'green',
    label: 'Your bills stay on your device',
    subtitle:
      'They leave it only when you turn on sync, share a file or back up the device.',
  },
  {
    icon: Landmark,
    color: 'amber',
    label: 'No account, no bank link',
    subtitle: 'You never sign in, and Dueline has no server.',
  },
  {
    icon: Cloud,
    color: 'teal',
    label: 'Sync uses your own iCloud',
    subtitle:
      'It’s off until you turn it on, and the makers of Dueline can’t see what’s in it.',
  },
] as const;

export function AboutScreen(): ReactElement {
  const { colors } = useTheme();
  const { appVersion } = useServices();
  return (
    <Screen title="About">
      <View style={styles.identity}>
        <View style={[styles.appIcon, { backgroundColor: colors.hero }]}>
          <AppMark width={68} />
        </View>
        <Text variant="headline" role="heading">
          Dueline
        </Text>
        <Text color="textSecondary">{`Version ${appVersion}`}</Text>
      </View>
      <ListGroup title="Privacy">
        {PRIVACY_STATEMENTS.map(({ icon, color, ...texts }) => (
          <ListRow
            key={texts.label}
            {...texts}
            leading={<SettingsBadge icon={icon} color={color} />}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.lg },
  appIcon: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.card,
  },
});
