import { useState } from 'react';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { useAccount, useApp } from './app-context';
import { useCommand } from './use-command';

/** `ask` opens the confirmation, which the caller renders as `sheet`. */
export function useSignOut() {
  const { session } = useApp();
  const account = useAccount();
  const { run } = useCommand();
  const [isAsking, setAsking] = useState(false);

  const sheet = isAsking && (
    <ConfirmSheet
      title="Sign out?"
      message={
        account.hasUnsent
          ? 'You have messages or drafts that have not been sent. Signing out deletes them from this device.'
          : 'Your account stays as it is. What was saved on this device is cleared.'
      }
      confirmLabel={account.hasUnsent ? 'Delete them and sign out' : 'Sign out'}
      onConfirm={() => run(() => session.signOut())}
      onClose={() => setAsking(false)}
    />
  );
  return { ask: () => setAsking(true), sheet };
}
