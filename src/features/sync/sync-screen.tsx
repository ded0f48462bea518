import type { ReactElement } from 'react';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { useFormatter } from '../../components/use-formatter';
import { useSyncStatus } from '../../stores/sync-store';
import { SyncStatusCard } from './sync-status-card';
import { SyncSwitchRow } from './sync-switch-row';
import { useLastSyncedText } from './use-last-synced-text';

export function SyncScreen(): ReactElement {
  const { isEnabled, problem, pendingCount } = useSyncStatus();
  const { formatCount } = useFormatter();
  const lastSyncedText = useLastSyncedText();

  return (
    <Screen title="iCloud sync">
      <SyncStatusCard />
      <ListGroup footer="Bills, plans, payments and categories are stored, encrypted, in your private iCloud. Settings stay on each device. If two devices change the same item, the later change wins.">
        <SyncSwitchRow />
        {isEnabled && (
          <ListRow label="Last synced" value={lastSyncedText ?? 'Not yet'} />
        )}
        {isEnabled && problem && pendingCount > 0 && (
          <ListRow
            label="Waiting to upload"
            value={formatCount(pendingCount, 'item')}
          />
        )}
      </ListGroup>
    </Screen>
  );
}
