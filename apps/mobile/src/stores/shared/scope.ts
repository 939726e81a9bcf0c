import type { Client } from '@coursemate/contract/client';
import type { Platform } from '../../platform/platform';
import type { Network } from '../network';
import type { AccountStorage } from './account-storage';
import type { Visibility } from './visibility';

/** What every store of one account shares. */
export interface Scope {
  userId: string;
  api: Client;
  storage: AccountStorage;
  visibility: Visibility;
  network: Network;
  platform: Platform;
  /** Aborted at sign-out, after which `api` and `storage` let nothing through. */
  signal: AbortSignal;
}
