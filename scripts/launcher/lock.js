import { mkdirSync, rmSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { CACHE } from './project.js';

const HEARTBEAT_MS = 1000;
const ABANDONED_MS = 15_000;

/**
 * Does a slow step unless it is done already. Of several launchers, one works and the rest wait.
 * @param {{ name: string, doing: string, isDone: () => boolean, work: () => Promise<void> }} step
 */
export async function ensureStep({ name, doing, isDone, work }) {
  if (isDone()) return;
  console.error(`${doing}…`);

  const lock = join(CACHE, `${name}.lock`);
  while (!tryLock(lock)) await sleep(200);
  // A lock that is no longer touched was left by a kill. Process ids, in containers, repeat.
  const heartbeat = setInterval(() => utimesSync(lock, new Date(), new Date()), HEARTBEAT_MS);
  try {
    if (!isDone()) await work();
  } finally {
    clearInterval(heartbeat);
    rmSync(lock, { recursive: true, force: true });
  }
}

/** @param {string} lock */
function tryLock(lock) {
  const held = statSync(lock, { throwIfNoEntry: false });
  if (held && Date.now() - held.mtimeMs > ABANDONED_MS) {
    rmSync(lock, { recursive: true, force: true });
  }
  mkdirSync(CACHE, { recursive: true });
  // This returns nothing when the folder was there already.
  return mkdirSync(lock, { recursive: true }) !== undefined;
}
