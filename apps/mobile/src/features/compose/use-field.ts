import { useEffect, useRef } from 'react';
import { useAccount } from '../../components/app-context';
import type { InputHandle } from '../../ui/input';

/** Ties an input to a path in the post: its error, and the focus when it is the first wrong one. */
export function useField(path: string, alsoFor?: string) {
  const { composer } = useAccount();
  const ref = useRef<InputHandle>(null);
  const isWanted = [path, alsoFor ?? path].some((own) => own === composer.wanted);
  useEffect(() => {
    if (!isWanted) return;
    ref.current?.focus();
    composer.arrived();
  }, [isWanted, composer]);
  return { ref, error: composer.problems.get(path), readOnly: composer.isPosting };
}
