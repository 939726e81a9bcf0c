import type { DeviceMedia } from './platform';

/** The pass travels as a cookie, and the browser's cache serves a file only to the same cookie. */
export function deviceMedia(address: string): DeviceMedia {
  return { source: (path) => ({ uri: address + path }), clearCache: () => Promise.resolve() };
}
