import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { SettingsBadge } from '../../components/settings-badge';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { QueryContent } from '../../components/query-content';
import { Screen } from '../../components/screen';
import { useFormatDateTime } from '../../components/use-format-date-time';
import {
  type AutomaticBackupReason,
  RETAINED_BACKUP_COUNT,
} from '../../db/backup-directory';
import { useAutomaticBackupsQuery } from '../../queries/backups';
import { BackUpRow } from './back-up-row';

const LABEL_BY_REASON: Record<AutomaticBackupReason, string> = {
  restore: 'Before a restore',
  migration: 'Before an app update',
};

export function BackupScreen(): ReactElement {
  const query = useAutomaticBackupsQuery();
  const formatDateTime = useFormatDateTime();

  return (
    <Screen title="Back up and restore">
      <ListGroup footer="A backup holds your bills, plans, transactions and categories. It isn’t encrypted, so keep it somewhere private.">
        <BackUpRow label="Back up now" />
        <ListRow
          label="Restore from a file"
          subtitle="Replace your data with a backup"
          leading={<SettingsBadge icon={ArchiveRestore} color="blue" />}
          onPress={() => router.push('/settings/restore')}
        />
      </ListGroup>
      <QueryContent query={query} rowCount={2}>
        {(backups) => (
          <ListGroup
            title="Automatic backups"
            footer={`Dueline makes one before a restore and before an update changes your data. The last ${RETAINED_BACKUP_COUNT} of each stay on this device.`}
          >
            {backups.length === 0 && (
              <ListRow icon={History} label="None yet" />
            )}
            {backups.map(({ name, reason, createdAt }) => (
              <ListRow
                key={name}
                label={formatDateTime(createdAt)}
                subtitle={LABEL_BY_REASON[reason]}
                leading={<SettingsBadge icon={History} color="slate" />}
                onPress={() =>
                  router.push({
                    pathname: '/settings/restore',
                    params: { name },
                  })
                }
              />
            ))}
          </ListGroup>
        )}
      </QueryContent>
    </Screen>
  );
}
