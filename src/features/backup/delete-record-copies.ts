import { deleteAllBackups } from '../../db/backup-directory';
import type { Services } from '../../services/services';

/**
 * Deletes what holds records outside the database: automatic backups, exported and picked files, and
 * delivered reminders. It attempts every step, and resolves with whether all of them succeeded.
 */
export async function deleteRecordCopies({
  files,
  notifications,
}: Pick<Services, 'files' | 'notifications'>): Promise<boolean> {
  const results = await Promise.allSettled([
    deleteAllBackups(files.backups),
    files.clearTemporaryFiles(),
    notifications.clearDelivered(),
  ]);
  return results.every(({ status }) => status === 'fulfilled');
}
