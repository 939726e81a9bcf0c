import { useEffect, useMemo, useState } from 'react';
import { clearAddress, openingLink, watchLinks } from './address-bar';
import { pathOf } from './links';

export interface IncomingLink {
  /** Empty when none waits, and undefined until that is known. */
  path: string | undefined;
  markOpened: () => void;
  /** Also takes it out of the browser's address bar. */
  abandon: () => void;
}

/** Holds a link through sign-in and verification, until there is a screen to open it in. */
export function useIncomingLink(): IncomingLink {
  const [path, setPath] = useState<string>();
  useEffect(() => {
    void openingLink().then((url) => setPath(url ? pathOf(url) : ''));
    return watchLinks((url) => setPath(pathOf(url)));
  }, []);
  return useMemo(
    () => ({
      path,
      markOpened: () => setPath(''),
      abandon: () => {
        clearAddress();
        setPath('');
      },
    }),
    [path],
  );
}
