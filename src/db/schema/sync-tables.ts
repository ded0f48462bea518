/** The sync engine's own state. */
export const CREATE_SYNC_TABLES = `
CREATE TABLE sync_state (
  key TEXT PRIMARY KEY NOT NULL,
  value TEXT NOT NULL
);
`;
