import { Database } from 'node-sqlite3-wasm';

const idleConnections = [];

function openConnection() {
  const database = new Database();
  const statementBySql = new Map();
  function getStatement(sql) {
    if (!statementBySql.has(sql))
      statementBySql.set(sql, database.prepare(sql));
    return statementBySql.get(sql);
  }

  const connection = {
    execute: async (sql) => database.exec(sql),
    run: async (sql, parameters = []) => void getStatement(sql).run(parameters),
    selectAll: async (sql, parameters = []) =>
      getStatement(sql).all(parameters),
    /** Does what SQLite does when it opens the file of a crashed process. */
    rollBack() {
      if (database.inTransaction) database.exec('ROLLBACK');
    },
    async close() {
      const tables = database.all(
        "SELECT name FROM sqlite_schema WHERE type = 'table'",
      );
      for (const { name } of tables) getStatement(`DELETE FROM ${name}`).run();
      idleConnections.push(connection);
    },
  };
  return connection;
}

/** An empty SQLite database. Connections and their statements are reused, since compiling SQL dominates a run. */
export function acquireConnection() {
  return idleConnections.pop() ?? openConnection();
}
