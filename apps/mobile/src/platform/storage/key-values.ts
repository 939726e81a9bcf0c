import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';
import type { KeyValue } from './local-store';

export const secrets: KeyValue = {
  get: (key) => getItemAsync(key),
  set: (key, value) => (value === null ? deleteItemAsync(key) : setItemAsync(key, value)),
};

export const preferences: KeyValue = {
  get: (key) => Storage.getItem(key),
  set: (key, value) => (value === null ? Storage.removeItem(key) : Storage.setItem(key, value)),
};
