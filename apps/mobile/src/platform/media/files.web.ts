import { clear, createStore, del, get, set } from 'idb-keyval';
import type { FileStore } from './file-store';

// IndexedDB, because Cache Storage is missing on plain HTTP.
const store = createStore('uploads', 'files');
const addresses = new Map<string, string>();

const picked = async (uri: string) => (await fetch(uri)).blob();

async function kept(key: string): Promise<Blob> {
  const blob = await get<Blob>(key, store);
  if (!blob) throw new Error(`The browser no longer has ${key}.`);
  return blob;
}

function release(key: string): void {
  URL.revokeObjectURL(addresses.get(key) ?? '');
  addresses.delete(key);
}

export const files: FileStore = {
  measure: async (uri) => (await picked(uri)).size,
  async keep(key, uri) {
    await set(key, await picked(uri), store);
    addresses.set(key, uri);
  },
  read: async (key, offset, length) =>
    (await kept(key)).slice(offset, offset + length).arrayBuffer(),
  async address(key) {
    const address = addresses.get(key) ?? URL.createObjectURL(await kept(key));
    addresses.set(key, address);
    return address;
  },
  remove(key) {
    release(key);
    return del(key, store);
  },
  eraseAll() {
    for (const key of addresses.keys()) release(key);
    return clear(store);
  },
};
