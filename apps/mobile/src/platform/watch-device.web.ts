import type { DeviceListener } from './platform';

export function watchDevice(listener: DeviceListener): () => void {
  const watching = new AbortController();
  const options = { signal: watching.signal };
  const reportVisibility = () => listener.onForeground(!document.hidden);
  window.addEventListener('online', () => listener.onConnectivity(true), options);
  window.addEventListener('offline', () => listener.onConnectivity(false), options);
  window.addEventListener('storage', () => listener.onOtherTab(), options);
  document.addEventListener('visibilitychange', reportVisibility, options);
  reportVisibility();
  return () => watching.abort();
}
