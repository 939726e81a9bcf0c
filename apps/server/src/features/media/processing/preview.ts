import { writeFile } from 'node:fs/promises';
import sharp, { type ResizeOptions, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

export const PREVIEW_SHAPES = {
  feed: { width: 720, height: 900, fit: 'inside', withoutEnlargement: true },
  avatar: { width: 192, height: 192, fit: 'cover' },
} satisfies Record<string, ResizeOptions>;

/** Ten of these and their posts make one feed page, which has a budget of 450 kB. */
export const MAX_PREVIEW_BYTES = 42_000;

/** Each is tried in turn until the preview is small enough. Most photos stop at the first two. */
const STEPS = [
  { quality: 70, scale: 1 },
  { quality: 45, scale: 1 },
  { quality: 45, scale: 0.8 },
  { quality: 40, scale: 0.6 },
  { quality: 30, scale: 0.4 },
];

/** Writes a small WebP still of an upright image, and works out its blur placeholder. */
export async function writePreview(image: Sharp, shape: ResizeOptions, path: string) {
  const { data, info } = await image
    .resize(shape)
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const pixels = () => sharp(data, { raw: { width, height, channels: 4 } });

  let preview = Buffer.alloc(0);
  for (const { quality, scale } of STEPS) {
    const resized = pixels().resize(Math.ceil(width * scale));
    preview = await resized.webp({ quality, alphaQuality: quality, effort: 3 }).toBuffer();
    if (preview.length <= MAX_PREVIEW_BYTES) break;
  }
  await writeFile(path, preview);

  const tiny = await pixels()
    .resize(32, 32, { fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const hash = rgbaToThumbHash(tiny.info.width, tiny.info.height, tiny.data);
  return { preview_bytes: preview.length, placeholder: Buffer.from(hash).toString('base64') };
}
