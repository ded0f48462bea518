import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileInput from 'lucide-react-native/icons/file-input';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { TabScreen } from '../../components/screen';
import { SettingsBadge } from '../../components/settings-badge';
import { SwitchRow } from '../../components/switch';
import { IMPORT_ROUTE, WIDGET_GUIDE_ROUTE } from '../../lib/routes';
import { useServices } from '../../stores/services-context';
import { useSettings, useUpdateSettings } from '../../stores/settings-store';
import { AppLockRow } from '../app-lock/app-lock-row';
import { ExportCsvRow } from '../backup/export-csv-row';
import { SyncSettingsRow } from '../sync/sync-settings-row';
import { PreferenceRows } from './preference-rows';

function PrivacyModeRow(): ReactElement {
  const isOn = useSettings((settings) => settings.quickEntryPrivate);
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      label="Privacy mode"
      leading={<SettingsBadge icon={EyeOff} color="slate" />}
      isOn={isOn}
      onChange={(quickEntryPrivate) => updateSettings({ quickEntryPrivate })}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { appVersion, entitlements } = useServices();
  return (
    <TabScreen title="Settings">
      <ListGroup>
        <PreferenceRows />
      </ListGroup>
      <ListGroup
        title="Privacy"
        footer="Privacy mode hides amounts in quick entry, widgets, reminders and the app switcher."
      >
        <PrivacyModeRow />
        <AppLockRow />
      </ListGroup>
      <ListGroup title="Your data">
        <SyncSettingsRow />
        <ExportCsvRow />
        <ListRow
          label="Import CSV"
          leading={<SettingsBadge icon={FileInput} color="green" />}
          onPress={() => router.push(IMPORT_ROUTE)}
        />
        <ListRow
          label="Back up and restore"
          leading={<SettingsBadge icon={Archive} color="green" />}
          onPress={() => router.push('/settings/backup')}
        />
        <ListRow
          label="Delete all data"
          leading={<SettingsBadge icon={Trash2} color="orange" />}
          isDanger
          onPress={() => router.push('/settings/delete-data')}
        />
      </ListGroup>
      <ListGroup title="Dueline">
        <ListRow
          label="Widgets and shortcuts"
          leading={<SettingsBadge icon={LayoutDashboard} color="purple" />}
          onPress={() => router.push(WIDGET_GUIDE_ROUTE)}
        />
        {entitlements && (
          <ListRow
            label="Support Dueline"
            leading={<SettingsBadge icon={Heart} color="pink" />}
            onPress={() => router.push('/settings/support')}
          />
        )}
        <ListRow
          label="About"
          value={appVersion}
          leading={<SettingsBadge icon={Info} color="slate" />}
          onPress={() => router.push('/settings/about')}
        />
      </ListGroup>
    </TabScreen>
  );
}
