import { afterAll, expect, test } from 'vitest';
import { HOUR } from '../../platform/clock.ts';
import { download, photo, upload } from '../../testing/files.ts';
import { startTestServer, statusOf, times } from '../../testing/index.ts';

const server = await startTestServer({ RATE_LIMIT_SCALE: '100' });
afterAll(() => server.stop());
const [owner, friend, stranger] = await times(3, () => server.student());
await server.connect(owner, friend);
const applicant = await server.applicant();
const statuses = (url) =>
  Promise.all(
    [owner, friend, stranger, applicant].map(
      async (viewer) => (await download(server.url + url, viewer)).status,
    ),
  );

test.each([
  ['network', [200, 200, 404, 404]],
  ['public', [200, 200, 200, 404]],
])(
  "a file is its uploader's alone, then follows its %s post, then goes with it",
  async (audience, expected) => {
    const { id, url, previewUrl } = await upload(owner, await photo());
    expect(await statuses(url)).toEqual([200, 404, 404, 404]);
    const post = await owner.api.createPost({ body: { type: 'media', audience, mediaIds: [id] } });
    expect([await statuses(url), await statuses(previewUrl)]).toEqual([expected, expected]);
    await owner.api.deletePost({ params: { id: post.id } });
    expect(await statuses(url)).toEqual([404, 404, 404, 404]);
  },
);

test('an avatar is seen by verified students for as long as it is in use', async () => {
  const { id } = await upload(owner, await photo(), { purpose: 'avatar' });
  expect(await statusOf(friend.api.updateMe({ body: { photoId: id } }))).toBe(400);
  const { photoUrl } = await owner.api.updateMe({ body: { photoId: id } });
  expect((await stranger.api.getProfile({ params: { id: owner.id } })).photoUrl).toBe(photoUrl);
  expect(await statuses(photoUrl)).toEqual([200, 200, 200, 404]);
  expect((await owner.api.updateMe({ body: { photoId: null } })).photoUrl).toBeNull();
  expect(await statuses(photoUrl)).toEqual([200, 404, 404, 404]);
});

test('ranges, caching and HEAD work as players and browsers expect', async () => {
  const { url, sizeBytes } = await upload(owner, await photo());
  const get = (headers) => download(server.url + url, owner, headers);
  const whole = await get();
  expect(Object.fromEntries(whole.headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'accept-ranges': 'bytes',
    'cache-control': expect.stringMatching(/^private, max-age=\d+/),
    'x-content-type-options': 'nosniff',
  });
  for (const [range, start, end] of [
    ['0-9', 0, 9],
    ['100-', 100, sizeBytes - 1],
    ['-5', sizeBytes - 5, sizeBytes - 1],
  ]) {
    const part = await get({ range: `bytes=${range}` });
    expect([part.status, part.headers.get('content-range')]).toEqual([
      206,
      `bytes ${start}-${end}/${sizeBytes}`,
    ]);
    expect(part.bytes.equals(whole.bytes.subarray(start, end + 1))).toBe(true);
  }
  expect((await get({ range: `bytes=${sizeBytes}-` })).status).toBe(416);
  expect((await get({ 'if-none-match': whole.headers.get('etag') })).status).toBe(304);
  const head = await fetch(server.url + url, {
    method: 'HEAD',
    headers: { authorization: `Bearer ${owner.accessToken}` },
  });
  expect(head.headers.get('content-length')).toBe(String(sizeBytes));
  expect((await download(`${server.url}${url}/480p`, owner)).status).toBe(404);
});

test('a pass, as a cookie or a bearer, reads files and nothing else until its sign-in ends', async () => {
  const phone = await server.signIn(owner);
  const { url } = await upload(phone, await photo());
  const issued = await fetch(`${server.url}/media/pass`, {
    method: 'POST',
    headers: { authorization: `Bearer ${phone.accessToken}` },
  });
  const [cookie, ...attributes] = issued.headers.get('set-cookie').split('; ');
  expect(attributes).toEqual(
    expect.arrayContaining(['Path=/media', 'HttpOnly', 'SameSite=Strict']),
  );
  const passes = [{ cookie }, { authorization: `Bearer ${(await issued.json()).token}` }];
  const withPass = (path, method = 'GET') =>
    Promise.all(
      passes.map(async (headers) => (await fetch(server.url + path, { method, headers })).status),
    );

  server.clock.advance(HOUR);
  expect(await withPass(url)).toEqual([200, 200]);
  expect([await withPass('/me'), await withPass('/media?purpose=post', 'POST')].flat()).toEqual([
    401, 401, 401, 401,
  ]);
  await server.api.signOut({ body: { refreshToken: phone.refreshToken } });
  expect(await withPass(url)).toEqual([401, 401]);
});
