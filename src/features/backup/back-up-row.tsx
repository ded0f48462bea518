import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { SettingsBadge } from '../../components/settings-badge';
import { readBackupChunks } from '../../db/backup-writer';
import { BACKUP_FILE_EXTENSION } from '../../lib/backup-format';
import { useDatabase } from '../../stores/database-context';
import { useToday } from '../../stores/device-store';
import { useServices } from '../../stores/services-context';
import { FileShareRow } from './file-share-row';
import { useFileShare } from './use-file-share';

export function BackUpRow({ label }: { label: string }): ReactElement {
  const database = useDatabase();
  const { clock } = useServices();
  const today = useToday();
  const { progress, shareFile } = useFileShare(
    async (onProgress) => ({
      name: `Dueline backup ${today}${BACKUP_FILE_EXTENSION}`,
      type: 'json',
      chunks: readBackupChunks(database, clock.getNow(), onProgress),
    }),
    'Couldn’t make the backup',
  );

  return (
    <FileShareRow
      label={label}
      subtitle="Save everything in one file"
      leading={<SettingsBadge icon={Archive} color="green" />}
      progress={progress}
      onPress={shareFile}
    />
  );
}
