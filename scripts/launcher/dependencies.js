import { existsSync, readFileSync } from 'node:fs';
import { ensureStep } from './lock.js';
import { run } from './processes.js';

/** @typedef {Record<string, { version?: string, integrity?: string, optional?: boolean }>} Packages */

/** npm's own record of the tree, which it writes when an install has finished. */
const INSTALLED = 'node_modules/.package-lock.json';

export function ensureDependencies() {
  return ensureStep({
    name: 'install',
    doing: 'Installing packages',
    isDone: () =>
      existsSync(INSTALLED) && satisfies(packagesIn(INSTALLED), packagesIn('package-lock.json')),
    work() {
      // Both follow the lock file, but `ci` first empties node_modules under anything running.
      const install = existsSync(INSTALLED) ? ['install', '--no-save'] : ['ci'];
      return run('npm', [...install, '--include=dev'], { quiet: true });
    },
  });
}

/**
 * Optional packages may be absent, since most are builds for other systems.
 * @param {Packages} installed
 * @param {Packages} locked
 */
function satisfies(installed, locked) {
  return Object.entries(locked).every(([path, wanted]) => {
    if (!path.includes('node_modules/')) return true;
    const found = installed[path];
    if (!found) return wanted.optional;
    return found.version === wanted.version && found.integrity === wanted.integrity;
  });
}

/**
 * @param {string} lockFile
 * @returns {Packages}
 */
function packagesIn(lockFile) {
  const { packages } = JSON.parse(readFileSync(lockFile, 'utf8'));
  return packages;
}
