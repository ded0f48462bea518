/** The sync engine's own tables. Each `src/db/sync-*.ts` module describes the one that it owns. */
export const CREATE_SYNC_TABLES = `
CREATE TABLE sync_state (
  key TEXT PRIMARY KEY NOT NULL,
  value TEXT NOT NULL
);

CREATE TABLE sync_preserved_payloads (
  recordType TEXT NOT NULL,
  id TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  payload TEXT NOT NULL,
  isReadable INTEGER NOT NULL,
  PRIMARY KEY (recordType, id)
);

CREATE TABLE sync_expected_records (
  recordType TEXT NOT NULL,
  id TEXT NOT NULL,
  PRIMARY KEY (recordType, id)
) WITHOUT ROWID;
`;
