import { DatabaseSync, type SQLInputValue, type StatementSync } from 'node:sqlite';

/** By path, so that a database outlives the app that opened it. */
const files = new Map<string, DatabaseSync>();

/** Leaves the schemas, since expo-sqlite keeps its connections open between tests. */
export function emptyDatabases(): void {
  for (const database of files.values()) {
    const tables = database.prepare(`select name from sqlite_schema where type = 'table'`).all();
    for (const { name } of tables) database.exec(`delete from ${String(name)}`);
  }
}

class NativeStatement {
  statement!: StatementSync;
  private rows: unknown[][] = [];

  async runAsync(_database: unknown, params: Record<string, SQLInputValue>) {
    const values = Object.values(params);
    if (this.statement.columns().length === 0) {
      const { changes, lastInsertRowid } = this.statement.run(...values);
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    }
    this.rows = this.statement.all(...values).map((row) => Object.values(row));
    return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
  }

  stepAsync = async () => this.rows.shift();
  getAllAsync = async () => this.rows.splice(0);
  getColumnNamesAsync = async () => this.statement.columns().map(({ name }) => name);
  finalizeAsync = async () => {};
}

class NativeDatabase {
  private readonly database: DatabaseSync;

  constructor(path: string) {
    this.database = files.get(path) ?? new DatabaseSync(':memory:');
    files.set(path, this.database);
  }

  initAsync = async () => {};
  execAsync = async (source: string) => this.database.exec(source);
  prepareAsync = async (target: NativeStatement, source: string) => {
    target.statement = this.database.prepare(source);
  };
}

/** Stands in for expo-sqlite's native half, so that its JavaScript half really runs. */
export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => {},
};
