import { readFile } from 'node:fs/promises';
import { MEDIA } from '@coursemate/contract';
import sharp, { type Sharp } from 'sharp';
import { PREVIEW_SHAPES, writePreview } from './preview.ts';
import { damaged, tooManyPixels } from './refusal.ts';
import type { Measured, Task } from './task.ts';
import { isCutShort } from './truncation.ts';

/** A 12-megapixel photo keeps every pixel. */
const MAX_SIDE = 4096;

interface Opened {
  still: () => Sharp;
  animation?: Sharp;
  hasAlpha: boolean;
}

/** sharp reads a HEIC's size but not its pixels. libheif turns it upright as it decodes. */
async function openHeic(path: string): Promise<Opened> {
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await decode({ buffer: await readFile(path) });
  return { still: () => sharp(data, { raw: { width, height, channels: 4 } }), hasAlpha: false };
}

async function open({ source, type }: Task): Promise<Opened> {
  if (await isCutShort(source, type.ext)) throw damaged('photo');
  const header = await sharp(source, { limitInputPixels: false }).metadata();
  const frames = type.ext === 'gif' || type.ext === 'webp' ? (header.pages ?? 1) : 1;
  if (header.width * header.height * frames > MEDIA.imagePixels) {
    throw tooManyPixels(frames > 1 ? 'animation' : 'photo', MEDIA.imagePixels);
  }
  if (header.compression === 'hevc') return openHeic(source);

  // Many phones write JPEGs that draw warnings and are whole. A file cut short is an error.
  const options = { failOn: 'error', autoOrient: true } as const;
  return {
    still: () => sharp(source, options),
    animation: frames > 1 ? sharp(source, { failOn: 'error', animated: true }) : undefined,
    hasAlpha: header.hasAlpha,
  };
}

/** Encoding afresh turns the picture upright and leaves all metadata, location included, behind. */
export async function processImage(task: Task): Promise<Measured> {
  const { still, animation, hasAlpha } = await open(task);
  const fitted = (animation ?? still()).resize(MAX_SIDE, MAX_SIDE, {
    fit: 'inside',
    withoutEnlargement: true,
  });
  const encoded =
    animation || hasAlpha ? fitted.webp({ quality: 80, effort: 2 }) : fitted.jpeg({ quality: 80 });
  const { format, size, width, height, pageHeight } = await encoded.toFile(task.output);
  const shape = PREVIEW_SHAPES[task.purpose === 'avatar' ? 'avatar' : 'feed'];
  return {
    mime_type: `image/${format}`,
    size_bytes: size,
    width,
    height: pageHeight ?? height,
    ...(await writePreview(still(), shape, task.previewOutput)),
  };
}
