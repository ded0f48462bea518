import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { SettingsBadge } from '../../components/settings-badge';
import { useFormatter } from '../../components/use-formatter';
import { useSyncStatus } from '../../stores/sync-store';
import { isSyncQuestion } from '../../sync/sync-status';
import { BackUpRow } from '../backup/back-up-row';
import { LastSyncedRow } from './last-synced-row';
import { SyncStatusCard } from './sync-status-card';
import { SyncSwitchRow } from './sync-switch-row';

export function SyncScreen(): ReactElement {
  const { isEnabled, problem, pendingCount } = useSyncStatus();
  const { formatCount } = useFormatter();

  return (
    <Screen title="iCloud sync">
      <SyncStatusCard />
      {isEnabled && isSyncQuestion(problem) && (
        <ListGroup>
          <BackUpRow label="Back up first" />
        </ListGroup>
      )}
      <ListGroup footer="Bills, plans, payments and categories are stored, encrypted, in your private iCloud. Settings stay on each device. If two devices change the same item, the later change wins.">
        <SyncSwitchRow />
        {isEnabled && <LastSyncedRow />}
        {isEnabled && problem && pendingCount > 0 && (
          <ListRow
            label="To upload"
            leading={<SettingsBadge icon={CloudUpload} color="teal" />}
            value={formatCount(pendingCount, 'item')}
          />
        )}
      </ListGroup>
    </Screen>
  );
}
