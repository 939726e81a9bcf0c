import { openDatabaseAsync } from 'expo-sqlite';
import type { LocalStore } from './local-store';
import { openSqliteStore } from './sqlite-store';

export async function openDatabase(): Promise<LocalStore> {
  return openSqliteStore(await openDatabaseAsync('coursemate.db'));
}
