import { lazy } from 'react';

/** Fetched after sign-in, so that the first screen costs less data. */
export const SignedIn = lazy(async () => ({ default: (await import('./signed-in')).SignedIn }));
