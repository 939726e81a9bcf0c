import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { photo, upload, type Student } from '@coursemate/server/testing';
import { expect, type Locator, type Page } from '@playwright/test';

export async function sharePhotos(student: Student, text: string, altTexts: string[]) {
  const mediaIds = [];
  for (const _ of altTexts) mediaIds.push((await upload(student, await photo(1600, 1200))).id);
  return student.api.createPost({
    body: { type: 'media', text, audience: 'public', mediaIds, altTexts },
  });
}

/** Twenty seconds that a browser can really decode. */
export async function shareVideo(student: Student, text: string) {
  const folder = await mkdtemp(join(tmpdir(), 'coursemate-clip-'));
  const file = join(folder, 'clip.mp4');
  const recipe = '-f lavfi -i testsrc=duration=20:size=320x180:rate=5 -pix_fmt yuv420p';
  await promisify(execFile)('ffmpeg', [...recipe.split(' '), file]);
  const { id } = await upload(student, await readFile(file));
  await rm(folder, { recursive: true });
  return student.api.createPost({
    body: { type: 'media', text, audience: 'public', mediaIds: [id] },
  });
}

/** The paths of the files that a page asks for from now on. */
export function watchFiles(page: Page): string[] {
  const paths: string[] = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith('/media')) paths.push(pathname);
  });
  return paths;
}

/** How many pictures from the server have been drawn inside something. */
export function picturesIn(place: Locator) {
  return place
    .locator('img[src*="/media/"]')
    .evaluateAll(
      (images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth > 0).length,
    );
}

/** A ranking is reused for up to a minute, so a new post takes a moment to enter Trending. */
export function untilTrending({ api }: Student, id: string) {
  const ids = async () => (await api.getTrendingFeed()).items.map((post) => post.id);
  return expect.poll(ids, { timeout: 90_000 }).toContain(id);
}
