import { DatabaseSync } from 'node:sqlite';
import type { Sql } from '../platform/storage/sqlite-store';

/** expo-sqlite's database over node:sqlite. As there, overlapping transactions fail. */
export function nodeSql(database = new DatabaseSync(':memory:')): Sql {
  return {
    execAsync: async (source) => database.exec(source),
    runAsync: async (source, params) => database.prepare(source).run(...params),
    getAllAsync: async <Row>(source: string, params: string[]) =>
      database
        .prepare(source)
        .all(...params)
        .map((row) => ({ ...row }) as Row),
    async withTransactionAsync(task) {
      try {
        database.exec('begin');
        await task();
        database.exec('commit');
      } catch (error) {
        database.exec('rollback');
        throw error;
      }
    },
  };
}
