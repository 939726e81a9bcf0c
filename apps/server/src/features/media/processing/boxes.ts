import { open, type FileHandle } from 'node:fs/promises';

/** MP4, MOV and HEIC files are boxes within boxes. What is wanted here comes among the first. */
const BOXES_CHECKED = 50;

export async function readAt(file: FileHandle, position: number, length: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(length), 0, length, position)).buffer;
}

interface Span {
  start: number;
  end: number;
}

/** Where a box's contents are, as its header declares. */
export async function findBox(
  file: FileHandle,
  type: string,
  within: Span,
): Promise<Span | undefined> {
  for (let box = 0, at = within.start; box < BOXES_CHECKED && at < within.end; box++) {
    const header = await readAt(file, at, 16);
    // A size of 1 means that the real one follows in 64 bits.
    const isLong = header.readUInt32BE() === 1;
    const end = at + (isLong ? Number(header.readBigUInt64BE(8)) : header.readUInt32BE());
    if (header.toString('latin1', 4, 8) === type) return { start: at + (isLong ? 16 : 8), end };
    at = end;
  }
  return undefined;
}

/**
 * Where an MP4 says that it ends, in seconds. A phone trims a video by lowering this and keeping
 * the frames, and mediabunny does not read it.
 */
export async function declaredEnd(path: string): Promise<number | undefined> {
  await using file = await open(path);
  const movie = await findBox(file, 'moov', { start: 0, end: (await file.stat()).size });
  const header = movie && (await findBox(file, 'mvhd', movie));
  // In a fragmented file it covers only the first fragment.
  if (!header || (await findBox(file, 'mvex', movie))) return undefined;
  const fields = await readAt(file, header.start, 32);
  const seconds =
    fields[0] === 1
      ? Number(fields.readBigUInt64BE(24)) / fields.readUInt32BE(20)
      : fields.readUInt32BE(16) / fields.readUInt32BE(12);
  return seconds > 0 ? seconds : undefined;
}
