import { runTask } from '../sliced-task';
import { parseRows } from './parse-rows';
import { readTable } from './read-table';
import type { ImportOptions, ParseImportResult } from './types';

export { detectMapping, detectSource } from './columns';
export { decodeWords } from './encoding-sample';
export { parseRows, readTable };
export * from './types';

/** Parses a whole file without suspending. The import screen runs the same two tasks in slices. */
export function parseImportFile(
  bytes: Uint8Array,
  options: ImportOptions,
): ParseImportResult {
  const result = runTask(readTable(bytes));
  return result.ok ? runTask(parseRows(result.table, options)) : result;
}
