import { exportTransactionsCsv } from '../../db/csv-export';
import { saveImport } from '../../db/import';
import { joinChunks } from '../../../dev/files.fake';
import { parseLines } from './csv-files';
import { TODAY } from './test-database';

export function importLines(database, lines, options = {}) {
  return saveImport(database, parseLines(lines), {
    today: TODAY,
    reminderDaysBefore: 2,
    ...options,
  });
}

export function exportText(database, onProgress) {
  return joinChunks(exportTransactionsCsv(database, onProgress));
}
