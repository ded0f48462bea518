import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { SettingsBadge } from '../../components/settings-badge';
import { exportTransactionsCsv } from '../../db/csv-export';
import { countTransactions } from '../../db/transaction-pages';
import { useDatabase } from '../../stores/database-context';
import { useToday } from '../../stores/device-store';
import { useServices } from '../../stores/services-context';
import { FileShareRow } from './file-share-row';
import { useFileShare } from './use-file-share';

export function ExportCsvRow(): ReactElement {
  const database = useDatabase();
  const { dialogs } = useServices();
  const today = useToday();
  const { progress, shareFile } = useFileShare(async (onProgress) => {
    if ((await countTransactions(database)) === 0) {
      await dialogs.showAlert({
        title: 'Nothing to export yet',
        message:
          'The CSV file lists your transactions. Add one, or mark a bill as paid, then try again.',
      });
      return null;
    }
    return {
      name: `Dueline transactions ${today}.csv`,
      type: 'csv',
      chunks: exportTransactionsCsv(database, onProgress),
    };
  }, 'Couldn’t export');

  return (
    <FileShareRow
      label="Export as CSV"
      leading={<SettingsBadge icon={Share} color="green" />}
      progress={progress}
      onPress={shareFile}
    />
  );
}
