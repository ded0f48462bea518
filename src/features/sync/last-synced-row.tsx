import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/list-row';
import { SettingsBadge } from '../../components/settings-badge';
import { useFormatDateTime } from '../../components/use-format-date-time';
import { useSyncStatus } from '../../stores/sync-store';

export function LastSyncedRow({
  onPress,
}: {
  onPress?: () => void;
}): ReactElement {
  const { lastSyncedAt } = useSyncStatus();
  const formatDateTime = useFormatDateTime();
  return (
    <ListRow
      label="Last synced"
      value={lastSyncedAt ? formatDateTime(new Date(lastSyncedAt)) : 'Not yet'}
      leading={<SettingsBadge icon={RefreshCw} color="teal" />}
      onPress={onPress}
    />
  );
}
