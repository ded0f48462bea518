import { backUpBeforeMigration } from '../../db/backup-directory';
import type { Database } from '../../db/database';
import { openDatabase } from '../../db/open-database';
import { parseSettings, type Settings } from '../../lib/settings';
import type { Services } from '../../services/services';
import { loadSettings } from '../../stores/settings-store';

export type StartupFailureReason = 'newerVersion' | 'unreadable';

export type StartupResult = { settings: Settings } & (
  { ok: true; database: Database } | { ok: false; reason: StartupFailureReason }
);

/** Loads the settings and opens the database. It never rejects, and a failure changes no stored data. */
export async function startApp(services: Services): Promise<StartupResult> {
  const { clock, createId, files, locale } = services;
  // The error screen needs a theme even when the stored settings cannot be read.
  let settings = parseSettings({}, locale.getLocale().currencyCode);
  try {
    settings = await loadSettings(services);
    const connection = await services.openSqlConnection();
    const result = await openDatabase({
      connection,
      clock,
      createId,
      beforeMigration: () =>
        backUpBeforeMigration(connection, files.backups, clock.getNow()),
    });
    return { settings, ...result };
  } catch {
    return { settings, ok: false, reason: 'unreadable' };
  }
}
