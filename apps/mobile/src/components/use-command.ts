import { useState } from 'react';
import { describeFailure } from '../stores/app';
import { useToast } from '../ui/toast';

/** For a command with no form: tracks its progress, and toasts a failure. */
export function useCommand() {
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  function run(command: () => Promise<void>): void {
    setBusy(true);
    void command()
      .catch((error: unknown) => toast(describeFailure(error)))
      .finally(() => setBusy(false));
  }

  return { busy, run };
}
