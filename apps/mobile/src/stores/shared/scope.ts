import type { Client } from '@coursemate/contract/client';
import type { Platform } from '../../platform/platform';
import type { Network } from '../network';
import type { AccountStorage } from './account-storage';

/** What every store of one account shares. */
export interface Scope {
  userId: string;
  api: Client;
  storage: AccountStorage;
  network: Network;
  platform: Platform;
  /** Aborted at sign-out, after which `api` and `storage` let nothing through. */
  signal: AbortSignal;
}
