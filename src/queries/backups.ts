import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  type AutomaticBackup,
  listAutomaticBackups,
} from '../db/backup-directory';
import { selectRecordCounts } from '../db/backup-writer';
import type { RecordCounts } from '../lib/backup-format';
import { useServices } from '../stores/services-context';
import { useDatabaseQuery } from './use-database-query';

/** These files change outside commits, so whatever changes them invalidates this key. */
export const AUTOMATIC_BACKUPS_QUERY_KEY = ['automaticBackups'];

export function useAutomaticBackupsQuery(): UseQueryResult<AutomaticBackup[]> {
  const { files } = useServices();
  return useQuery({
    queryKey: AUTOMATIC_BACKUPS_QUERY_KEY,
    queryFn: () => listAutomaticBackups(files.backups),
    gcTime: 0,
  });
}

export function useRecordCountsQuery(): UseQueryResult<RecordCounts> {
  return useDatabaseQuery(['recordCounts'], (database) =>
    database.read(selectRecordCounts),
  );
}
