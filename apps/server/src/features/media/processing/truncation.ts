import { open } from 'node:fs/promises';
import { findBox, readAt } from './boxes.ts';

const GIF_ENDING = Buffer.from([0, 0x3b]);

/** Some programs pad a GIF after its ending, or sign it. */
const ENDING_BYTES = 4096;
const SIGNATURE_BYTES = 64;

/** The decoders for these two formats fill in whatever is missing, and report nothing. */
export async function isCutShort(path: string, ext: string): Promise<boolean> {
  if (ext !== 'gif' && ext !== 'heic') return false;
  await using file = await open(path);
  const { size } = await file.stat();
  if (ext === 'heic')
    return ((await findBox(file, 'mdat', { start: 0, end: size }))?.end ?? 0) > size;
  const ending = await readAt(file, Math.max(0, size - ENDING_BYTES), ENDING_BYTES);
  const unpadded = ending.subarray(0, ending.findLastIndex((byte) => byte !== 0) + 1);
  return !unpadded.subarray(-SIGNATURE_BYTES).includes(GIF_ENDING);
}
