import type { KeyValue } from './local-store';

const PREFIX = 'coursemate.';

export const preferences: KeyValue = {
  get: async (key) => localStorage.getItem(PREFIX + key),
  async set(key, value) {
    if (value === null) localStorage.removeItem(PREFIX + key);
    else localStorage.setItem(PREFIX + key, value);
  },
};

export const secrets = preferences;
