import { createContext, use, type Context } from 'react';
import type { Account, AppStore } from '../stores/app';

export const AppContext = createContext<AppStore | undefined>(undefined);

/** Apart from the app's store, so that a screen keeps its account until it has unmounted. */
export const AccountContext = createContext<Account | undefined>(undefined);

function useProvided<Value>(context: Context<Value | undefined>, name: string): Value {
  const value = use(context);
  if (!value) throw new Error(`This screen needs ${name} above it.`);
  return value;
}

export const useApp = () => useProvided(AppContext, 'the app store');
export const useAccount = () => useProvided(AccountContext, 'a signed-in account');
