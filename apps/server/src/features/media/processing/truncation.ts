import { open, type FileHandle } from 'node:fs/promises';

const GIF_TRAILER = 0x3b;

/** The picture data comes within the first few boxes. */
const BOXES_CHECKED = 20;

async function readAt(file: FileHandle, position: number, length: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(length), 0, length, position)).buffer;
}

async function pictureDataOverruns(file: FileHandle, fileBytes: number): Promise<boolean> {
  for (let box = 0, start = 0; box < BOXES_CHECKED && start < fileBytes; box++) {
    const header = await readAt(file, start, 16);
    // A size of 1 means that the real one follows in 64 bits.
    const size =
      header.readUInt32BE() === 1 ? Number(header.readBigUInt64BE(8)) : header.readUInt32BE();
    start += size;
    if (header.toString('latin1', 4, 8) === 'mdat') return start > fileBytes;
  }
  return false;
}

/** The decoders for these two formats fill in whatever is missing, and report nothing. */
export async function isCutShort(path: string, ext: string): Promise<boolean> {
  if (ext !== 'gif' && ext !== 'heic') return false;
  await using file = await open(path);
  const { size } = await file.stat();
  if (ext === 'heic') return await pictureDataOverruns(file, size);
  const ending = await readAt(file, Math.max(0, size - 64), 64);
  return !ending.includes(Buffer.from([0, GIF_TRAILER]));
}
