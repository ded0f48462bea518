import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from './sql-connection';

export async function openExpoSqlConnection(
  databaseName: string,
): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, parameters = []) {
      await database.runAsync(sql, [...parameters]);
    },
    selectAll: (sql, parameters = []) =>
      database.getAllAsync(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}
