import type { LocalStore } from './local-store';
import { createMemoryStore } from './memory-store';

/** A worker that fails to load never answers. This is time enough to fetch one at 100 kbit/s. */
const PATIENCE_MS = 30_000;

/** Runs on memory where SQLite cannot have its files: in a second tab, and on plain HTTP. */
export function openLocalStore(): Promise<LocalStore> {
  if (!window.isSecureContext) return Promise.resolve(createMemoryStore());
  return new Promise<LocalStore>((resolve, reject) => {
    setTimeout(reject, PATIENCE_MS);
    // Importing expo-sqlite starts the download of its worker and wasm.
    import('./open-database').then(({ openDatabase }) => openDatabase()).then(resolve, reject);
  }).catch(createMemoryStore);
}
