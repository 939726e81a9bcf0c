import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { promisify } from 'node:util';
import { MINUTE } from './clock.ts';
import type { Config } from './config.ts';
import { StartupError } from './startup-error.ts';

export type Ffmpeg = (args: string[], signal: AbortSignal) => Promise<void>;

const run = promisify(execFile);

export async function findFfmpeg({ ffmpegPath }: Config): Promise<Ffmpeg | undefined> {
  const encoders = await run(ffmpegPath, ['-encoders']).catch(() => undefined);
  if (!encoders?.stdout.includes('libx264')) return undefined;
  return async (args, signal) => {
    const options = { signal, timeout: 10 * MINUTE, killSignal: 'SIGKILL' } as const;
    const running = run(ffmpegPath, ['-nostdin', '-y', '-loglevel', 'fatal', ...args], options);
    if (running.child.pid) setPriority(running.child.pid, constants.priority.PRIORITY_LOW);
    await running;
  };
}

/** Without it, students would download every video at its full size. */
export function requireFfmpeg(ffmpeg: Ffmpeg | undefined): void {
  if (ffmpeg) return;
  throw new StartupError('ffmpeg with libx264 was not found. Install it, or set FFMPEG_PATH.');
}
