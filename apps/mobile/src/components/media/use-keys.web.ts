import { useEffect } from 'react';

/** Answers keys, by name, wherever the focus is. */
export function useKeys(actions: Record<string, () => void>): void {
  useEffect(() => {
    const answer = ({ key, altKey, metaKey }: KeyboardEvent) => {
      // With these held, an arrow is the browser's own Back or Forward.
      if (!altKey && !metaKey) actions[key]?.();
    };
    window.addEventListener('keydown', answer);
    return () => window.removeEventListener('keydown', answer);
  }, [actions]);
}
