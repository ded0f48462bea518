import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/list-row';
import { SettingsBadge } from '../../components/settings-badge';
import { useSettings } from '../../stores/settings-store';
import { LastSyncedRow } from './last-synced-row';
import { SyncSwitchRow } from './sync-switch-row';
import { useSyncSummary } from './use-sync-summary';

/** For a `ListGroup`: the toggle with its status and, while sync is on, a row that opens the details. */
export function SyncSettingsRow(): ReactElement {
  const isEnabled = useSettings((settings) => settings.syncEnabled);
  const { title, needsAttention } = useSyncSummary();
  const openDetails = (): void => router.push('/settings/sync');

  return (
    <>
      <SyncSwitchRow subtitle={title} />
      {isEnabled && needsAttention && (
        <ListRow
          label="Sync needs your attention"
          leading={<SettingsBadge icon={CloudAlert} color="orange" />}
          isDanger
          hasChevron
          onPress={openDetails}
        />
      )}
      {isEnabled && !needsAttention && <LastSyncedRow onPress={openDetails} />}
    </>
  );
}
