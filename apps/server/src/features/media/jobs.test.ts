import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { HOUR } from '../../platform/clock.ts';
import { filesOnDisk, photo, silentVideo, startResumable, upload } from '../../testing/files.ts';
import { startTestServer } from '../../testing/index.ts';
import { MEDIA_REFERENCES } from './jobs.ts';

const server = await startTestServer({ FFMPEG_PATH: 'no-such-program' });
afterAll(() => server.stop());
const idsOnDisk = async () =>
  new Set((await filesOnDisk(server.database.dataDir)).map((name) => name.split('.')[0]));
const eventually = (read) => expect.poll(read, { timeout: 20_000 });

test('the sweep knows every column that refers to a file', async () => {
  const { rows } = await sql`
    select conrelid::regclass::text as table, attname from pg_constraint
    join pg_attribute on attrelid = conrelid and attnum = any (conkey)
    where confrelid = 'media'::regclass order by 1, 2
  `.execute(server.db);
  expect(rows.map(({ table, attname }) => [table, attname])).toEqual(MEDIA_REFERENCES.toSorted());
});

test('after 24 hours only files that something refers to remain, and deleting a post removes its own', async () => {
  const student = await server.student();
  const [posted, avatar, unused] = [
    await upload(student, await silentVideo()),
    await upload(student, await photo(), { purpose: 'avatar' }),
    await upload(student, await photo()),
  ];
  const abandoned = await startResumable(student, 1000);
  const post = await student.api.createPost({
    body: { type: 'media', audience: 'network', mediaIds: [posted.id] },
  });
  await student.api.updateMe({ body: { photoId: avatar.id } });
  server.clock.advance(HOUR);
  await server.renew(student);
  const recent = await upload(student, await photo());
  expect(await idsOnDisk()).toEqual(
    new Set([posted.id, avatar.id, unused.id, abandoned.params.id, recent.id]),
  );

  await server.restart(() => server.clock.advance(23 * HOUR));
  await eventually(idsOnDisk).toEqual(new Set([posted.id, avatar.id, recent.id]));

  await server.renew(student);
  const params = { id: post.id };
  // With no ffmpeg, the stripped original is what is served.
  expect((await student.api.getPost({ params })).media).toEqual([posted]);
  await student.api.deletePost({ params });
  await eventually(idsOnDisk).toEqual(new Set([avatar.id, recent.id]));
});
