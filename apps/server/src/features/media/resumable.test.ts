import { randomBytes } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { MB, MEDIA, TUS_HEADERS } from '@coursemate/contract';
import { Upload } from 'tus-js-client';
import { afterAll, expect, test } from 'vitest';
import { download, filesOnDisk, photo, startResumable } from '../../testing/files.ts';
import { refusal, startTestServer, statusOf, times } from '../../testing/index.ts';

const server = await startTestServer({ RATE_LIMIT_SCALE: '100' });
afterAll(() => server.stop());
const [student, other] = await times(2, () => server.student());
const notes = Buffer.from(randomBytes(100_000).toString('hex'));
const filesOf = async ({ params }) =>
  (await filesOnDisk(server.database.dataDir)).filter((name) => name.startsWith(params.id));

test("the protocol's own client can upload in chunks", async () => {
  const url = await new Promise((resolve, reject) => {
    const sending = new Upload(notes, {
      endpoint: `${server.url}/media/uploads`,
      headers: { authorization: `Bearer ${student.accessToken}` },
      metadata: { purpose: 'resource', filename: 'Ẹ̀kọ́.txt' },
      chunkSize: 64_000,
      onSuccess: () => resolve(sending.url),
      onError: reject,
    });
    sending.start();
  });
  const item = await student.api.finishUpload({ params: { id: url.split('/').at(-1) } });
  expect(item.fileName).toBe('Ẹ̀kọ́.txt');
  expect((await download(server.url + item.url, student)).bytes.equals(notes)).toBe(true);
});

test('an upload goes on from where it was after a dropped connection and a restart', async () => {
  const upload = await startResumable(student, notes.length, 'resource');
  const dropped = request(`${server.url}/media/uploads/${upload.params.id}`, {
    method: 'PATCH',
    headers: {
      ...TUS_HEADERS,
      authorization: `Bearer ${student.accessToken}`,
      'content-type': 'application/offset+octet-stream',
      'content-length': notes.length,
      'upload-offset': 0,
    },
  }).on('error', () => {});
  dropped.write(notes.subarray(0, 70_000));
  const arrived = async () =>
    (await stat(join(server.database.dataDir, 'uploads', upload.params.id))).size;
  await expect.poll(arrived, { timeout: 20_000 }).toBe(70_000);
  dropped.destroy();
  await server.restart();

  expect(await upload.offset()).toBe(70_000);
  expect(await statusOf(upload.finish())).toBe(409);
  expect(await statusOf(upload.append(0, notes))).toBe(409);
  await upload.append(70_000, notes.subarray(70_000));
  const items = [...(await times(3, upload.finish)), await upload.finish()];
  expect(new Set(items.map(({ id }) => id))).toEqual(new Set([upload.params.id]));
  expect((await download(server.url + items[0].url, student)).bytes.equals(notes)).toBe(true);
  expect(await filesOf(upload)).toEqual([upload.params.id]);
});

test("another student's upload is missing, however it is asked for", async () => {
  const { params } = await startResumable(student, 10);
  for (const name of ['getUploadOffset', 'appendToUpload', 'cancelUpload', 'finishUpload']) {
    expect(await statusOf(other.api[name]({ params, transfer: { headers: TUS_HEADERS } }))).toBe(
      404,
    );
  }
});

test('cancelling removes what had arrived', async () => {
  const upload = await startResumable(student, notes.length, 'resource');
  await upload.append(0, notes.subarray(0, 100));
  await student.api.cancelUpload({ params: upload.params });
  expect([await statusOf(upload.offset()), await filesOf(upload)]).toEqual([404, []]);
});

test('a cancel that races the finish ends in whole media or in nothing', async () => {
  const bytes = await photo();
  for (let round = 0; round < 6; round++) {
    const upload = await startResumable(student, bytes.length);
    await upload.append(0, bytes);
    const calls = [upload.finish, () => student.api.cancelUpload({ params: upload.params })];
    const statuses = await Promise.all(
      (round % 2 ? calls : calls.toReversed()).map((call) => statusOf(call())),
    );
    const finished = statuses[round % 2 ? 0 : 1] === 'ok';
    expect([new Set(statuses), (await filesOf(upload)).length]).toEqual([
      new Set(['ok', 404]),
      finished ? 2 : 0,
    ]);
  }
});

test('too large a file is refused at the start, and too large a photo after its first chunk', async () => {
  expect(await statusOf(startResumable(student, MEDIA.videoBytes + 1))).toBe(413);
  const upload = await startResumable(student, 11 * MB);
  await upload.append(0, Buffer.concat([await photo()], 10_000));
  expect((await refusal(upload.append(10_000, Buffer.alloc(10)))).message).toMatch(
    /photo is too large.* 10 MB/,
  );
  expect(await filesOf(upload)).toEqual([]);
});

test('no more is taken than was declared', async () => {
  const upload = await startResumable(student, 10);
  expect(await statusOf(upload.append(0, notes.subarray(0, 20)))).toBe(413);
});

test('a finished upload of the wrong kind is refused, and leaves nothing', async () => {
  const upload = await startResumable(student, notes.length);
  await upload.append(0, notes);
  expect([await statusOf(upload.finish()), await filesOf(upload)]).toEqual([415, []]);
});

test('uploads that have only begun count against the quota', async () => {
  const applicant = await server.applicant();
  const statuses = await times(8, () => statusOf(startResumable(applicant, 10 * MB, 'avatar')));
  expect(statuses.filter((status) => status === 'ok')).toHaveLength(5);
});
