import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { silentVideo, type Student } from '@coursemate/server/testing';
import { expect, test } from './support/fixtures.ts';
import { inspect } from './support/inspect.ts';
import type { Phone } from './support/phone.ts';
import { reloadOnceSaved } from './support/saving.ts';

const UPLOAD = '**/media/uploads/*';
const HEIC = join(import.meta.dirname, '../apps/server/src/testing/corner.heic');

/** A grainy picture, which compresses as badly as a camera's does. */
async function snapshot({ page }: Phone, width = 2400, height = 1800, mimeType = 'image/jpeg') {
  const address = await page.evaluate(
    (wanted) => {
      const canvas = Object.assign(document.createElement('canvas'), wanted);
      const pen = canvas.getContext('2d')!;
      for (let dot = 0; dot < 40_000; dot++) {
        const [x, y] = [(dot * 7919) % wanted.width, (dot * dot * 31) % (wanted.height - 1)];
        pen.fillStyle = `hsl(${(x + y) / 12 + wanted.width} 60% ${35 + (dot % 37)}%)`;
        pen.fillRect(x, y, 30, 30);
      }
      return canvas.toDataURL(wanted.mimeType, 0.95);
    },
    { width, height, mimeType },
  );
  return { name: 'photo', mimeType, buffer: Buffer.from(address.split(',')[1], 'base64') };
}

/** Three seconds that a browser can really decode. */
function clip() {
  const file = test.info().outputPath('clip.mp4');
  const recipe =
    '-loglevel error -f lavfi -i testsrc=duration=3:size=320x180:rate=5 -pix_fmt yuv420p';
  execFileSync('ffmpeg', [...recipe.split(' '), file]);
  return readFileSync(file);
}

type Chosen = Awaited<ReturnType<typeof snapshot>>;

async function choose(phone: Phone, files: Chosen[], button = 'Add from gallery') {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(button);
  await (await chooser).setFiles(files);
}

async function post(phone: Phone, { api }: Student) {
  await phone.tap('Post');
  await expect(phone.heading('New post')).toBeHidden();
  return (await api.getNetworkFeed()).items[0];
}

test('photos are shrunk, described and posted, and the draft outlasts a reload', async ({
  phone,
  campus,
}) => {
  const ada = await campus.student();
  await phone.signIn(ada, 'posts/new');
  await expect(phone.button('Post')).toBeDisabled();
  await inspect(phone.page, 'compose-empty');
  const heic = { name: 'corner.heic', mimeType: 'image/heic', buffer: readFileSync(HEIC) };
  const small = await snapshot(phone, 300, 200);
  const diagram = await snapshot(phone, 1000, 2000, 'image/png');
  await choose(phone, [await snapshot(phone), heic, diagram, small, small]);
  await expect(phone.role('alert')).toContainText('A post holds up to 4 photos, or one video.');
  await expect(phone.text(/^Uploaded/)).toHaveCount(4);
  await phone.field('Your post').fill('Notes from today');
  await phone.tap('Add description to photo 1');
  await phone.field('Description of photo 1').fill('The whiteboard');
  await inspect(phone.page, 'compose-photos');
  await phone.tap('Remove photo 4');
  await inspect(phone.page, 'compose-three-photos');

  await reloadOnceSaved(phone.page);
  await expect(phone.field('Description of photo 1')).toHaveValue('The whiteboard');
  await expect(phone.page.locator('img[src^="blob:"]')).toHaveCount(2);
  expect(await post(phone, ada)).toMatchObject({
    text: 'Notes from today',
    media: [
      { width: 1600, height: 1200, alt: 'The whiteboard' },
      { kind: 'image' },
      { width: 800, height: 1600 },
    ],
  });
});

test('an upload pauses offline, and resumes from where it was even after a reload', async ({
  phone,
  campus,
}) => {
  const ada = await campus.student();
  const { page } = phone;
  const offsets: number[] = [];
  let isWeak = true;
  await page.route(UPLOAD, async (route) => {
    const offset = route.request().headers()['upload-offset'];
    if (isWeak && Number(offset) > 0) return;
    if (offset) offsets.push(Number(offset));
    await route.continue();
  });
  await phone.signIn(ada, 'posts/new');
  await choose(phone, [await snapshot(phone)]);
  await expect(phone.text(/^[1-9]\d?% of/)).toBeVisible();
  await expect(phone.button('Post')).toBeDisabled();
  await inspect(page, 'compose-uploading');

  await reloadOnceSaved(page);
  await expect(phone.text(/^[1-9]\d?% of/)).toBeVisible();
  await page.context().setOffline(true);
  await expect(phone.text(/^Paused at/)).toBeVisible();
  await inspect(page, 'compose-offline');
  isWeak = false;
  await page.context().setOffline(false);
  await expect(phone.text(/^Uploaded/)).toBeVisible({ timeout: 90_000 });

  expect(offsets.filter((offset) => offset === 0)).toHaveLength(1);
  expect(await post(phone, ada)).toMatchObject({ media: [{ width: 1600 }] });
});

test('a video is posted, a long one costs no data, and a refusal shows on its file', async ({
  phone,
  campus,
}) => {
  const ada = await campus.student();
  const video = (buffer: Buffer<ArrayBuffer>) => [{ name: 'a.mp4', mimeType: 'video/mp4', buffer }];
  let started = 0;
  phone.page.on('request', (sent) => (started += Number(sent.url().includes('/media/uploads?'))));
  await phone.signIn(ada, 'posts/new');
  await choose(phone, video(Buffer.from(await silentVideo({ seconds: 75 }))));
  await expect(phone.role('alert')).toContainText('That video is 75 seconds long.');
  expect(started).toBe(0);

  await choose(phone, video(Buffer.from('Not a video at all')));
  await expect(phone.button('Retry video')).toBeVisible();
  await expect(phone.button('Post')).toBeDisabled();
  await inspect(phone.page, 'compose-refused');
  await phone.tap('Remove video');

  await choose(phone, video(clip()));
  await expect(phone.text(/^Uploaded/)).toBeVisible();
  await expect(phone.button('Add from gallery')).toBeDisabled();
  await inspect(phone.page, 'compose-video');
  expect(await post(phone, ada)).toMatchObject({ media: [{ kind: 'video', durationSeconds: 3 }] });
});

test('a poll shows its errors in place, and outlasts a change of kind', async ({
  phone,
  campus,
}) => {
  const ada = await campus.student();
  await phone.signIn(ada, 'posts/new');
  await phone.role('tab', 'Poll').click();
  await inspect(phone.page, 'compose-poll-empty');
  await phone.field('Your question').fill('Which day for the tutorial?');
  await phone.field('Option 1').fill('Monday');
  await phone.field('Option 2').fill('Friday');
  await phone.tap('Add an option');
  await expect(phone.field('Option 3')).toBeFocused();
  await phone.field('Option 3').fill('monday');
  await phone.role('radio', '3 days').click();
  await phone.tap('Post');
  await expect(phone.field('Option 3')).toHaveAccessibleDescription('Two options are the same.');
  await expect(phone.field('Option 3')).toBeFocused();
  await inspect(phone.page, 'compose-poll');

  await phone.tap('Remove option 1');
  await phone.role('tab', 'Quiz').click();
  await phone.role('tab', 'Poll').click();
  await phone.tap('Discard draft');
  await inspect(phone.page, 'compose-discard');
  await phone.tap('Keep writing');
  expect(await post(phone, ada)).toMatchObject({
    poll: { options: [{ label: 'Friday' }, { label: 'monday' }] },
  });
});

test('a quiz opens the question that needs fixing, and is posted', async ({ phone, campus }) => {
  const ada = await campus.student();
  async function write(number: number, prompt: string, options: string[]) {
    await phone.field(`Question ${number}`).fill(prompt);
    for (const [index, option] of options.entries()) {
      if (index >= 2) await phone.tap('Add an option');
      await phone.field(`Option ${index + 1}`).fill(option);
    }
  }
  await phone.signIn(ada, 'posts/new');
  await phone.role('tab', 'Quiz').click();
  await inspect(phone.page, 'compose-quiz-empty');
  await write(1, 'Which is cobalt?', ['CO', 'Co']);
  await phone.tap('Add a question');
  await write(2, 'What is the SI unit of force?', ['Joule', 'Newton', 'Pascal']);
  await phone.role('radio', 'Option 2 is correct').click();
  await phone.field('Explanation (optional)').fill('One kilogram metre per second squared.');
  await inspect(phone.page, 'compose-quiz');

  await phone.tap('Post');
  await expect(phone.text('Mark the correct answer.')).toBeInViewport();
  await expect(phone.field('Question 1')).toHaveValue('Which is cobalt?');
  await inspect(phone.page, 'compose-quiz-wrong');
  await phone.role('radio', 'Option 2 is correct').click();
  expect(await post(phone, ada)).toMatchObject({ type: 'quiz' });
});

test('Quiz is not offered once its flag is off, even if the flags cannot be fetched', async ({
  phone,
  campus,
}) => {
  const json = { quiz_posts_enabled: false };
  await phone.page.route('**/config', (route) => route.fulfill({ json }));
  await phone.signIn(await campus.student(), 'posts/new');
  await expect(phone.role('tab')).toHaveText(['Text/Media', 'Poll']);
  await phone.page.route('**/config', (route) => route.abort());
  await reloadOnceSaved(phone.page);
  await expect(phone.role('tab')).toHaveText(['Text/Media', 'Poll']);
});

test('a profile photo is added after a retry, then removed', async ({ phone, campus }) => {
  const ada = await campus.student({ displayName: 'Ada Obi' });
  const photoUrl = async () => (await ada.api.getMe()).photoUrl;
  await phone.signIn(ada);
  await phone.tab('Profile').click();
  await phone.tap('Edit profile');
  await inspect(phone.page, 'photo-none');
  const json = { code: 'too_large', message: 'That would take you past your storage.' };
  const refuse = { status: 413, json };
  await phone.page.route('**/media/uploads?*', (route) => route.fulfill(refuse), { times: 1 });
  await choose(phone, [await snapshot(phone)], 'Add a photo');
  await expect(phone.role('alert')).toContainText(json.message);
  await inspect(phone.page, 'photo-refused');

  await phone.tap('Retry photo');
  await expect(phone.button('Change photo')).toBeVisible();
  expect(await photoUrl()).toMatch(/^\/media\//);
  await inspect(phone.page, 'photo-set');
  await phone.tap('Remove photo');
  await phone.tap('Remove');
  await expect(phone.button('Add a photo')).toBeVisible();
  expect(await photoUrl()).toBeFalsy();
});
