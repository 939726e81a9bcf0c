import { spawn } from 'node:child_process';
import { constants } from 'node:os';
import { tetherEnvironment } from './tether.js';

/** @type {NodeJS.Signals[]} */
const FORWARDED = ['SIGINT', 'SIGTERM', 'SIGHUP'];

const NOT_FOUND = 127;

/** @type {NodeJS.Signals | undefined} */
let interruptedBy;

/** Ends the command with this exit code, printing only the message, if there is one. */
export class Failure extends Error {
  /** @param {string} message */
  constructor(message, exitCode = 1) {
    super(message);
    this.exitCode = exitCode;
  }
}

/**
 * @typedef {object} RunOptions
 * @property {string} [cwd]
 * @property {Record<string, string>} [env] Added to this process's environment.
 * @property {boolean} [quiet] Shows the program's output only if it fails.
 * @property {AbortSignal} [stop] Sends the program SIGTERM.
 */

/**
 * Runs a program to its end, passing signals on. Throws a `Failure` unless it exits with 0.
 * @param {string} program
 * @param {string[]} args
 * @param {RunOptions} [options]
 */
export async function run(program, args, { cwd, env, quiet, stop } = {}) {
  // A step may answer Ctrl-C by exiting with 0, and the next must not start then.
  if (interruptedBy) throw new Failure('', exitCodeOf(interruptedBy));

  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...tetherEnvironment(), ...env },
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text) => (output += text));
  }

  /** @param {NodeJS.Signals} signal */
  const forward = (signal) => {
    interruptedBy = signal;
    child.kill(signal);
  };
  for (const signal of FORWARDED) process.on(signal, forward);
  stop?.addEventListener('abort', () => child.kill('SIGTERM'));

  /** @type {number} */
  const exitCode = await new Promise((resolve) => {
    child.on('error', (error) => {
      output = `Could not run ${program} (${error.message}). Is it installed?`;
      resolve(NOT_FOUND);
    });
    child.on('close', (code, signal) => resolve(code ?? exitCodeOf(signal ?? 'SIGKILL')));
  });
  for (const signal of FORWARDED) process.off(signal, forward);
  if (exitCode !== 0) throw new Failure(output.trim(), exitCode);
}

/** @param {NodeJS.Signals} signal */
function exitCodeOf(signal) {
  return 128 + constants.signals[signal];
}
