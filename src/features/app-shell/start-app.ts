import type { Database } from '../../db/database';
import { openDatabase } from '../../db/open-database';
import { parseSettings, type Settings } from '../../lib/settings';
import type { Services } from '../../services/services';
import type { SqlConnection } from '../../services/sql-connection';
import { loadSettings } from '../../stores/settings-store';

export type StartupFailureReason = 'newerVersion' | 'unreadable';

export type StartupResult = { settings: Settings } & (
  | { ok: true; database: Database }
  | { ok: false; reason: StartupFailureReason }
);

/** Loads the settings and opens the database. It never rejects, and a failure changes no stored data. */
export async function startApp(services: Services): Promise<StartupResult> {
  const { clock, createId, locale } = services;
  // The error screen needs a theme even when the stored settings cannot be read.
  let settings = parseSettings({}, locale.getLocale().currencyCode);
  let connection: SqlConnection | undefined;
  let result: StartupResult;

  try {
    settings = await loadSettings(services);
    connection = await services.openSqlConnection();
    result = { settings, ...(await openDatabase({ connection, clock, createId })) };
  } catch {
    result = { settings, ok: false, reason: 'unreadable' };
  }

  // A retry opens its own connection. Closing can fail for the reason that opening did.
  if (!result.ok) await connection?.close().catch(() => {});
  return result;
}
