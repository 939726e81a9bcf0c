import { MB } from '@coursemate/contract';
import { photo, silentVideo } from '@coursemate/server/testing';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { eventually, openCampus } from '../../testing/campus';
import type { Phone } from '../../testing/phone';

const { server, phoneOf, signIn } = await openCampus();

const START = 'POST /media/uploads';
const FIRST_CHUNK = 64 * 1024;
/** A photo of several chunks: decoders ignore what follows the picture. */
const LARGE = Buffer.concat([await photo(), Buffer.alloc(400_000, 7)]);

const trayOf = (phone: Phone) => phone.account.composer.tray;
const first = (phone: Phone) => trayOf(phone).items[0];
const reaches = (phone: Phone, state: string) =>
  eventually(() => expect(first(phone).state).toBe(state));
const bytesRead = ({ gallery }: Phone) => gallery.reads.reduce((sum, length) => sum + length, 0);
const unfinished = (ownerId: string) =>
  server.db.selectFrom('uploads').select('id').where('owner_id', '=', ownerId).execute();

async function picked(bytes: Uint8Array = LARGE) {
  const ada = await server.student();
  const phone = await phoneOf(ada);
  phone.gallery.choose(bytes);
  return { ada, phone, pick: () => trayOf(phone).pick('gallery') };
}

/** The link goes once the first chunk has arrived. */
async function interrupted() {
  const { ada, phone, pick } = await picked();
  phone.wire.weather = () => {
    if (phone.gallery.reads.length < 2) return 'delivered';
    phone.wire.weather = undefined;
    phone.goOffline();
    return 'requestLost';
  };
  await pick();
  await reaches(phone, 'offline');
  expect(first(phone).record.sent).toBe(FIRST_CHUNK);
  phone.gallery.reads.length = 0;
  return { ada, phone, path: `/media/uploads/${first(phone).record.serverId}` };
}

test('a file goes up in chunks, is posted, and then leaves the device', async () => {
  const { ada, phone, pick } = await picked();
  await pick();
  const { composer } = phone.account;
  expect(composer.canPost).toBe(false);
  expect(phone.account.hasUnsent).toBe(true);
  await reaches(phone, 'done');
  expect(phone.gallery.reads[0]).toBe(FIRST_CHUNK);
  expect(bytesRead(phone)).toBe(LARGE.length);

  first(phone).describe('A red corner');
  expect(await composer.post()).toBe(true);
  expect((await ada.api.getNetworkFeed()).items).toMatchObject([
    { media: [{ width: 300, alt: 'A red corner' }] },
  ]);
  expect(phone.gallery.kept.size).toBe(0);
  expect(phone.account.hasUnsent).toBe(false);
});

test('after a drop in the middle of a chunk, only what the server lacks is sent', async () => {
  const { ada, phone, path } = await interrupted();
  await ada.api.appendToUpload({
    params: { id: path.split('/').at(-1)! },
    transfer: {
      data: LARGE.subarray(FIRST_CHUNK, FIRST_CHUNK + 1000),
      headers: {
        'tus-resumable': '1.0.0',
        'upload-offset': FIRST_CHUNK,
        'content-type': 'application/offset+octet-stream',
      },
    },
  });
  phone.goOnline();
  await reaches(phone, 'done');
  expect(bytesRead(phone)).toBe(LARGE.length - FIRST_CHUNK - 1000);
});

test('an upload carries on after a restart', async () => {
  const { phone } = await interrupted();
  await phone.launch();
  expect(first(phone).progress).toBe(FIRST_CHUNK / LARGE.length);
  phone.goOnline();
  await reaches(phone, 'done');
  expect(bytesRead(phone)).toBe(LARGE.length - FIRST_CHUNK);
  expect(phone.wire.count(START)).toBe(1);
});

test('lost replies to a chunk and to the finish cost no bytes twice', async () => {
  const { phone, path } = await interrupted();
  phone.wire.loseReply(`PATCH ${path}`);
  phone.wire.loseReply(`POST ${path}/finish`);
  phone.goOnline();
  await reaches(phone, 'done');
  expect(bytesRead(phone)).toBe(LARGE.length - FIRST_CHUNK);
  expect(phone.wire.count(`POST ${path}/finish`)).toBe(2);
});

test('whatever is lost on the way, the file arrives', async () => {
  const { phone } = await picked();
  const fates = fc.array(fc.constantFrom('delivered', 'requestLost', 'replyLost'), {
    minLength: 12,
    maxLength: 20,
  });
  const arrives = fc.asyncProperty(fates, async ([...planned]) => {
    phone.wire.weather = () => planned.shift() ?? 'delivered';
    await trayOf(phone).pick('gallery');
    await reaches(phone, 'done');
    expect(first(phone).record.media).toMatchObject({ width: 300, height: 200 });
    trayOf(phone).clear();
    phone.gallery.choose(LARGE);
  });
  await fc.assert(arrives, { seed: 3, numRuns: 5 });
});

test('cancelling offline tells the server once the network is back', async () => {
  const { ada, phone } = await interrupted();
  trayOf(phone).remove(first(phone));
  expect(await unfinished(ada.id)).toHaveLength(1);
  phone.goOnline();
  await eventually(async () => expect(await unfinished(ada.id)).toEqual([]));
  expect(phone.gallery.kept.size).toBe(0);
  expect(bytesRead(phone)).toBe(0);
});

test('cancelling before the server has named the upload still removes it', async () => {
  const { ada, phone, pick } = await picked();
  const start = phone.wire.holdReply(START);
  await pick();
  await start.answered;
  trayOf(phone).remove(first(phone));
  start.release();
  await eventually(async () => expect(await unfinished(ada.id)).toEqual([]));
});

test("a refusal shows the server's words on that file alone, even after a restart", async () => {
  const { phone, pick } = await picked(Buffer.from([0, 1, 2, 3, 255]));
  phone.gallery.choose(await photo());
  await pick();
  const states = () => trayOf(phone).items.map(({ state }) => state);
  await eventually(() => expect(states()).toEqual(['failed', 'done']));
  expect(first(phone).record.failure).toMatch(/photo|video/i);
  await phone.launch();
  expect(states()).toEqual(['failed', 'done']);
  expect(phone.account.composer.canPost).toBe(false);
});

test('a server that keeps failing is left alone until Retry, which resumes', async () => {
  const { phone, path } = await interrupted();
  const busy = { code: 'busy', message: 'We are busy.' };
  for (let time = 0; time < 4; time++) phone.wire.answer(`HEAD ${path}`, 503, busy);
  phone.goOnline();
  await reaches(phone, 'failed');
  expect(first(phone).record.failure).toBe('We are busy.');
  first(phone).retry();
  await reaches(phone, 'done');
  expect(bytesRead(phone)).toBe(LARGE.length - FIRST_CHUNK);
});

test('what is too large, too long or too many is refused before any data is spent', async () => {
  const { phone, pick } = await picked(new Uint8Array(10 * MB + 1));
  const tray = trayOf(phone);
  await pick();
  expect(tray.problem).toBe('That photo is too large. The most is 10 MB.');
  phone.gallery.choose(await silentVideo(), 'video', 61);
  await pick();
  expect(tray.problem).toBe('That video is 61 seconds long. The most is 60 seconds.');
  expect(phone.wire.count(START)).toBe(0);

  phone.gallery.choose(await photo());
  phone.gallery.choose(await silentVideo(), 'video', 2);
  await pick();
  expect(tray.problem).toBe('A post holds up to 4 photos, or one video.');
  expect(phone.gallery.kept.size).toBe(1);
});

test('a photo taken while the app was closed joins the draft', async () => {
  const { phone } = await picked();
  phone.gallery.picker.pick = () => new Promise(() => {});
  void trayOf(phone).pick('camera');
  await phone.launch();
  await reaches(phone, 'done');
  expect(phone.account.photo.tray.items).toEqual([]);
});

test('signing out takes the files with it', async () => {
  const { ada, phone } = await interrupted();
  await phone.app.session.signOut();
  expect(phone.gallery.kept.size).toBe(0);
  phone.goOnline();
  await signIn(phone, ada);
  expect(trayOf(phone).items).toEqual([]);
});

test('a student who is not yet verified adds, changes and removes a profile photo', async () => {
  const phone = await phoneOf(await server.applicant());
  const { account } = phone;
  const seen = new Set();
  for (const count of [1, 2]) {
    phone.gallery.choose(await photo());
    await account.photo.tray.pick('gallery');
    await eventually(() => expect(account.photo.tray.items).toEqual([]));
    expect(account.me.photoUrl).toMatch(/^\/media\//);
    expect(seen.add(account.me.photoUrl).size).toBe(count);
  }
  await account.photo.remove();
  expect(account.me.photoUrl).toBeFalsy();
});

test('after a day, what the server has swept goes up again', async () => {
  const { ada, phone: halfway } = await interrupted();
  const { ada: bola, phone: finished, pick } = await picked();
  await pick();
  await reaches(finished, 'done');
  finished.goOffline();
  await server.restart(() => server.clock.advance(25 * 3600_000));
  await eventually(async () => expect(await unfinished(ada.id)).toEqual([]));

  halfway.goOnline();
  await reaches(halfway, 'done');
  expect(bytesRead(halfway)).toBe(LARGE.length);

  finished.goOnline();
  await expect(finished.account.composer.post()).rejects.toThrow('going up again');
  await reaches(finished, 'done');
  expect(await finished.account.composer.post()).toBe(true);
  await server.renew(bola);
  expect((await bola.api.getNetworkFeed()).items).toMatchObject([{ media: [{ width: 300 }] }]);
});
