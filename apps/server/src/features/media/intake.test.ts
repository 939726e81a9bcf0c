import { execFileSync, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MB, MEDIA } from '@coursemate/contract';
import { parse as parseDisposition } from 'content-disposition';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { afterAll, describe, expect, test } from 'vitest';
import {
  download,
  filesOnDisk,
  LOCATION,
  photo,
  picture,
  silentVideo,
  upload,
} from '../../testing/files.ts';
import { refusal, startTestServer, statusOf, times } from '../../testing/index.ts';
import { MAX_PREVIEW_BYTES } from './processing/preview.ts';

const server = await startTestServer({ RATE_LIMIT_SCALE: '100' });
afterAll(() => server.stop());
const student = await server.student();
const fetchBytes = async (url) => (await download(server.url + url, student)).bytes;
const heic = await readFile(join(import.meta.dirname, '../../testing/corner.heic'));
const noise = (width, height) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
const gif = () =>
  sharp(randomBytes(60 * 120 * 3), { raw: { width: 60, height: 120, channels: 3, pageHeight: 40 } })
    .gif()
    .toBuffer();

async function redCorners(bytes) {
  const pixels = await sharp(bytes)
    .resize(2, 2, { fit: 'fill', kernel: 'nearest' })
    .removeAlpha()
    .raw()
    .toBuffer();
  return ['top left', 'top right', 'bottom left', 'bottom right'].filter(
    (_, n) => pixels[n * 3] > pixels[n * 3 + 1],
  );
}

/** Earlier videos may still be gaining their renditions. */
async function settledFiles() {
  await server.finishJobs();
  return filesOnDisk(server.database.dataDir);
}

async function expectRefused(bytes, status, words, options) {
  const before = await settledFiles();
  const error = await refusal(upload(student, bytes, options));
  expect([error.status, error.fields.file]).toEqual([status, expect.stringMatching(words)]);
  expect(await settledFiles()).toEqual(before);
  expect(await server.db.selectFrom('uploads').selectAll().execute()).toEqual([]);
}

describe('a photo', () => {
  test.each([
    [1, 'top left'],
    [2, 'top right'],
    [3, 'bottom right'],
    [4, 'bottom left'],
    [5, 'top left'],
    [6, 'top right'],
    [7, 'bottom right'],
    [8, 'bottom left'],
  ])('in orientation %d is turned upright, with its corner at %s', async (orientation, corner) => {
    const item = await upload(
      student,
      await picture().withMetadata({ orientation }).jpeg().toBuffer(),
    );
    expect([item.width, item.height]).toEqual(orientation < 5 ? [300, 200] : [200, 300]);
    for (const url of [item.url, item.previewUrl])
      expect(await redCorners(await fetchBytes(url))).toEqual([corner]);
  });

  test('loses its location and every other tag', async () => {
    const exif = {
      IFD0: { Make: 'Tecno' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '6/1 51/1 0/1' },
    };
    const tagged = await picture().withExif(exif).jpeg().toBuffer();
    expect(tagged.includes('Tecno')).toBe(true);
    const item = await upload(student, tagged);
    for (const url of [item.url, item.previewUrl]) {
      const { exif: kept, xmp } = await sharp(await fetchBytes(url)).metadata();
      expect([kept, xmp]).toEqual([undefined, undefined]);
    }
  });

  test.each([
    ['HEIC', async () => heic],
    [
      'CMYK JPEG',
      async () =>
        sharp(await photo())
          .toColourspace('cmyk')
          .jpeg()
          .toBuffer(),
    ],
    [
      '16-bit PNG',
      async () =>
        sharp(await photo())
          .toColourspace('rgb16')
          .png()
          .toBuffer(),
    ],
    ['WebP', () => picture().webp().toBuffer()],
    ['AVIF', () => picture().avif({ effort: 0 }).toBuffer()],
  ])('as %s is served in a format that every phone shows, whatever its name', async (_, make) => {
    const item = await upload(student, await make(), { name: 'clip.mp4' });
    const bytes = await fetchBytes(item.url);
    expect(await sharp(bytes).metadata()).toMatchObject({
      format: expect.stringMatching(/jpeg|webp/),
      space: 'srgb',
    });
    expect([item.kind, item.sizeBytes, await redCorners(bytes)]).toEqual([
      'image',
      bytes.length,
      ['top left'],
    ]);
  });

  test('in black and white, or one pixel high, still gets a preview', async () => {
    for (const image of [noise(50, 50).toColourspace('b-w'), noise(3000, 1)]) {
      expect((await upload(student, await image.png().toBuffer())).previewBytes).toBeGreaterThan(0);
    }
  });

  test('keeps its transparency', async () => {
    const item = await upload(student, await noise(40, 40).ensureAlpha(0.5).png().toBuffer());
    expect((await sharp(await fetchBytes(item.url)).stats()).isOpaque).toBe(false);
  });

  test('that moves keeps its frames, behind a still preview', async () => {
    const item = await upload(student, Buffer.concat([await gif(), Buffer.alloc(200)]));
    const frames = async (url) => (await sharp(await fetchBytes(url)).metadata()).pages ?? 1;
    expect([
      item.width,
      item.height,
      await frames(item.url),
      await frames(item.previewUrl),
    ]).toEqual([60, 40, 3, 1]);
  });

  test('has a small preview however busy it is, and a placeholder of its colours', async () => {
    const busy = await upload(student, await noise(720, 900).jpeg().toBuffer());
    expect(busy.previewBytes).toBeLessThanOrEqual(MAX_PREVIEW_BYTES);
    expect((await fetchBytes(busy.previewUrl)).length).toBe(busy.previewBytes);
    const { placeholder } = await upload(student, await photo());
    const { r, g, b } = thumbHashToAverageRGBA(Buffer.from(placeholder, 'base64'));
    expect([g > r, r > b]).toEqual([true, true]);
  });

  test('is refused past the limits of bytes and pixels', async () => {
    const padded = Buffer.concat([await photo()], MEDIA.imageBytes);
    expect((await upload(student, padded)).kind).toBe('image');
    await expectRefused(
      Buffer.concat([padded, Buffer.alloc(1)]),
      413,
      /photo is too large.* 10 MB/,
    );
    const vast = sharp({ create: { width: 9000, height: 9000, channels: 3, background: 'white' } });
    await expectRefused(await vast.png().toBuffer(), 413, /65 megapixels/);
  });
});

describe('a video', () => {
  test('is measured as displayed, and loses its location', async () => {
    const original = await silentVideo({ rotation: 90 });
    expect(original.includes(LOCATION)).toBe(true);
    const item = await upload(student, original, { name: 'photo.jpg' });
    expect(item).toMatchObject({ kind: 'video', width: 180, height: 320, durationSeconds: 2 });
    const served = await fetchBytes(item.url);
    expect(served.includes(LOCATION)).toBe(false);
    expect(served.indexOf('moov')).toBeLessThan(served.indexOf('mdat'));
    const track = await new Input({
      source: new BufferSource(served),
      formats: ALL_FORMATS,
    }).getPrimaryVideoTrack();
    expect(await track.getRotation()).toBe(90);
  });

  test('that was trimmed loses the part that was cut, and is measured without it', async () => {
    const bytes = await silentVideo({ seconds: 90 });
    const header = bytes.indexOf('mvhd') + 4;
    bytes.writeUInt32BE(3 * bytes.readUInt32BE(header + 12), header + 16);
    const item = await upload(student, bytes);
    const served = new Input({
      source: new BufferSource(await fetchBytes(item.url)),
      formats: ALL_FORMATS,
    });
    const { packetCount } = await (await served.getPrimaryVideoTrack()).computePacketStats();
    expect([item.durationSeconds, packetCount]).toEqual([3, 30]);
  });

  test('may run to 60.5 seconds, and is refused past that or past 100 MB', async () => {
    expect((await upload(student, await silentVideo({ seconds: 60.5 }))).durationSeconds).toBe(
      60.5,
    );
    await expectRefused(await silentVideo({ seconds: 60.6 }), 400, /61 seconds long.* 60 seconds/);
    await expectRefused(Buffer.concat([await silentVideo()], MEDIA.videoBytes + MB), 413, /100 MB/);
  });
});

describe.runIf(spawnSync('ffmpeg', ['-version']).status === 0)('with ffmpeg, a video', () => {
  async function film(name, args) {
    const path = join(server.database.dataDir, name);
    execFileSync('ffmpeg', ['-v', 'error', ...args.split(' '), path]);
    return readFile(path);
  }
  const SOUND = '-f lavfi -i sine=duration=1';

  test('gains a poster and a 480p H.264 rendition, which posts then use', async () => {
    const bytes = await film(
      'tall.mov',
      `-f lavfi -i testsrc=size=720x1280:duration=1 ${SOUND} -pix_fmt yuv420p -preset ultrafast`,
    );
    const { id } = await upload(student, bytes);
    const post = await student.api.createPost({
      body: { type: 'media', audience: 'network', mediaIds: [id] },
    });
    const current = async () => (await student.api.getPost({ params: { id: post.id } })).media[0];
    await expect
      .poll(async () => (await current()).url, { timeout: 50_000 })
      .toBe(`/media/${id}/480p`);

    const item = await current();
    const small = await fetchBytes(item.url);
    const input = new Input({ source: new BufferSource(small), formats: ALL_FORMATS });
    const [track, sound] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
    expect([
      await track.getCodec(),
      await track.getDisplayWidth(),
      await sound.getCodec(),
      small.length,
    ]).toEqual(['avc', 480, 'aac', item.sizeBytes]);
    expect(await sharp(await fetchBytes(item.previewUrl)).metadata()).toMatchObject({
      width: 480,
      height: 854,
    });
  });

  test.each([
    ['opus.webm', '-c:v libvpx -c:a libopus'],
    ['vp9.mp4', '-c:v libvpx-vp9 -pix_fmt yuv420p -c:a aac'],
    ['late.mkv', '-pix_fmt yuv420p -c:a aac -output_ts_offset 100'],
    ['fragments.mp4', '-pix_fmt yuv420p -g 5 -movflags frag_keyframe'],
  ])('as %s is taken, at its true length', async (name, codecs) => {
    const item = await upload(
      student,
      await film(name, `-f lavfi -i testsrc=size=64x48:duration=1 ${SOUND} ${codecs}`),
    );
    expect(item.durationSeconds).toBeCloseTo(1, 0);
  });

  test('with no picture, or in a dead format, is refused with the cause', async () => {
    await expectRefused(await film('sound.mp4', SOUND), 415, /no picture/);
    await expectRefused(
      await film('old.3gp', '-f lavfi -i testsrc=size=176x144:duration=1 -c:v h263'),
      415,
      /H\.263/,
    );
  });
});

describe('a refused file leaves nothing behind', () => {
  test.each([
    ['JPEG', () => noise(400, 400).jpeg().toBuffer()],
    ['PNG', () => noise(100, 100).png().toBuffer()],
    ['WebP', () => noise(100, 100).webp().toBuffer()],
    ['GIF', gif],
    ['HEIC', async () => heic],
    ['MP4', silentVideo],
  ])('when a %s is cut short', async (_, make) => {
    const whole = await make();
    await expectRefused(
      whole.subarray(0, Math.floor(whole.length * 0.8)),
      400,
      /damaged or incomplete/,
    );
  });

  test('when it is empty, or not what its name says', async () => {
    await expectRefused(Buffer.alloc(0), 400, /empty/);
    await expectRefused(Buffer.from('<svg onload="alert(1)"/>'), 415, /Choose a photo/, {
      name: 'me.png',
    });
    await expectRefused(Buffer.concat([Buffer.from('MZ')], 500), 415, /cannot use/, {
      name: 'notes.pdf',
      purpose: 'resource',
    });
    await expectRefused(await silentVideo(), 415, /is a video/, { purpose: 'avatar' });
    await expectRefused(Buffer.from('I am a student'), 415, /photo or a PDF/, {
      purpose: 'evidence',
    });
  });

  test.each([
    ['is not multipart', 'application/json', '{}'],
    ['has no boundary', 'multipart/form-data', 'x'],
    ['has no file', 'multipart/form-data; boundary=b', '--b--\r\n'],
    [
      'never ends its file',
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
    ],
  ])('when the request %s', async (_, type, data) => {
    const call = student.api.uploadMedia({
      query: { purpose: 'post' },
      transfer: { data, headers: { 'content-type': type } },
    });
    expect(await refusal(call)).toMatchObject({
      status: 400,
      fields: { file: expect.any(String) },
    });
    expect(await server.db.selectFrom('uploads').selectAll().execute()).toEqual([]);
  });
});

test.each([
  ["Ọ̀ṣun's notes; part 1.pdf", '%PDF-1.4\n%%EOF', "Ọ̀ṣun's notes; part 1.pdf"],
  ['page.html', '<script>alert(1)</script>', 'page.txt'],
  ['CSC 101.2', 'GIF is a format', 'CSC 101.2.txt'],
  ['exam\u202efdp.exe', '%PDF-1.4\n%%EOF', 'examfdp.pdf'],
])(
  'the document %j downloads byte for byte, under a name that is true',
  async (name, text, served) => {
    const item = await upload(student, Buffer.from(text), { name, purpose: 'resource' });
    const { bytes, headers } = await download(server.url + item.url, student);
    expect(bytes.toString()).toBe(text);
    expect(parseDisposition(headers.get('content-disposition'))).toMatchObject({
      type: 'attachment',
      parameters: { filename: served },
    });
  },
);

test('a repeated request key gives the first file, even when the repeats overlap', async () => {
  const before = await settledFiles();
  const items = await times(3, async () => upload(student, await photo(), { requestKey: 'same' }));
  expect(items).toEqual([items[0], items[0], items[0]]);
  expect(await settledFiles()).toHaveLength(before.length + 2);
});

test('before verification only an avatar or evidence goes up, and evidence never comes back', async () => {
  const applicant = await server.applicant();
  const send = async (purpose) => upload(applicant, await photo(), { purpose });
  for (const purpose of ['post', 'message', 'resource'])
    expect(await statusOf(send(purpose))).toBe(403);
  const status = async (purpose) =>
    (await download(server.url + (await send(purpose)).url, applicant)).status;
  expect([await status('avatar'), await status('evidence')]).toEqual([200, 404]);
});

test('a full quota refuses the next file', async () => {
  const hoarder = await server.student();
  const { id } = await upload(hoarder, await photo());
  await server.db
    .updateTable('media')
    .set({ size_bytes: MEDIA.quotaBytes - 100 })
    .where('id', '=', id)
    .execute();
  expect(await refusal(upload(hoarder, await photo()))).toMatchObject({
    status: 413,
    message: expect.stringContaining('storage'),
  });
});
