import type { Expo } from 'expo-server-sdk';
import type { Config } from './config.ts';

export type PushService = () => Promise<Expo>;

/** Loaded on first use, since the SDK reads EXPO_BASE_URL once, as it is imported. */
export function createPushService({ expoAccessToken }: Config): PushService {
  let service: Promise<Expo> | undefined;
  const load = async () =>
    new (await import('expo-server-sdk')).Expo({ accessToken: expoAccessToken });
  return () => (service ??= load());
}
