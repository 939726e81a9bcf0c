import { afterAll, describe, expect, test } from 'vitest';
import {
  photo,
  refusal,
  silentVideo,
  startTestServer,
  statusOf,
  times,
  upload,
} from '../../testing/index.ts';

const server = await startTestServer({ RATE_LIMIT_SCALE: '10' });
afterAll(() => server.stop());
const [author, friend, stranger] = await times(3, () => server.student());
await server.connect(author, friend);

const post = (text, { audience = 'network', requestKey, as = author } = {}) =>
  as.api.createPost({ body: { type: 'text', text, audience }, requestKey });
const postsOf = async ({ id }, viewer) =>
  (await viewer.api.listUserPosts({ params: { id } })).items;

test.each([
  ['network', 404],
  ['public', 'ok'],
])('a %s post reaches connections, and for a stranger is %s', async (audience, status) => {
  const created = await post('Who has the MTH 211 notes?', { audience });
  const params = { id: created.id };
  expect(await friend.api.getPost({ params })).toEqual(created);
  expect(await statusOf(stranger.api.getPost({ params }))).toBe(status);
  const listed = (await postsOf(author, stranger)).some(({ id }) => id === created.id);
  expect(listed).toBe(status === 'ok');
});

test('a hidden post and a missing one read the same', async () => {
  const { id } = await post('For my network');
  const hidden = await refusal(stranger.api.getPost({ params: { id } }));
  const missing = await refusal(stranger.api.getPost({ params: { id: crypto.randomUUID() } }));
  expect([hidden.code, hidden.message]).toEqual([missing.code, missing.message]);
});

describe('text', () => {
  test.each([
    'Ẹ kú àárọ̀. Ụtụtụ ọma. Ɓarka da ƙoƙari 👩🏾‍🎓🇳🇬',
    `<img src=x onerror=alert(1)> '); drop table posts; -- $1 \\ {"a"}`,
    'One\n\n  two',
  ])('%j comes back as it was typed', async (text) => {
    const { id } = await post(text);
    expect((await friend.api.getPost({ params: { id } })).text).toBe(text.normalize('NFC'));
  });

  test('is stored composed, and counted as a reader would count it', async () => {
    const longest = 'ọ̀'.normalize('NFD').repeat(2000);
    expect((await post(longest)).text).toBe(longest.normalize('NFC'));
    expect((await refusal(post(`${longest}a`))).fields.text).toContain('2,000');
  });

  test.each(['', ' \n\t', '\u200b\u2800', 'a\0b', 'half \ud83d'])('%j is refused', async (text) => {
    const error = await refusal(post(text));
    expect([error.status, Object.keys(error.fields)]).toEqual([400, ['text']]);
  });
});

describe('a request key', () => {
  test('makes retries, even simultaneous ones, replay the first post', async () => {
    const replies = await times(8, () => post('Once only', { requestKey: 'once' }));
    expect(replies).toEqual(Array(8).fill(replies[0]));
    expect((await postsOf(author, author)).filter(({ text }) => text === 'Once only')).toHaveLength(
      1,
    );
  });

  test('belongs to one student and one request', async () => {
    const mine = await post('Mine', { requestKey: 'shared' });
    expect((await post('Mine', { requestKey: 'shared', as: friend })).id).not.toBe(mine.id);
    expect(await statusOf(post('Different', { requestKey: 'shared' }))).toBe(409);
  });

  test('is left free by a refusal', async () => {
    const ask = (userId) =>
      stranger.api.requestConnection({ body: { userId }, requestKey: 'free' });
    expect(await statusOf(ask(crypto.randomUUID()))).toBe(404);
    expect(await ask(friend.id)).toEqual({ relation: 'sent' });
    expect(await ask(friend.id)).toEqual({ relation: 'sent' });
  });
});

describe('media', () => {
  const share = (mediaIds, extra = {}) =>
    author.api.createPost({ body: { type: 'media', audience: 'public', mediaIds, ...extra } });
  const photos = (count, by = author, options = {}) =>
    times(count, async () => (await upload(by, await photo(), options)).id);

  test('keeps its order and its descriptions, and needs no text', async () => {
    const ids = (await photos(4)).toReversed();
    const { media, text } = await share(ids, { altTexts: ['', 'My timetable'] });
    expect([text, media.map(({ id }) => id)]).toEqual(['', ids]);
    expect(media.map(({ alt }) => alt)).toEqual([undefined, 'My timetable', undefined, undefined]);
  });

  test("is up to four photos or one video, the author's own, uploaded for a post and used once", async () => {
    const video = (await upload(author, await silentVideo())).id;
    const [used, spare] = await photos(2);
    await share([used]);
    const before = await postsOf(author, author);
    const [five, theirs, avatar] = [
      await photos(5),
      await photos(1, friend),
      await photos(1, author, { purpose: 'avatar' }),
    ];
    const attempts = [
      share([]),
      share(five),
      share([spare, spare]),
      share([video, spare]),
      share(theirs),
      share(avatar),
      share([used]),
      share([spare], { type: 'text', text: 'Hello' }),
    ].map(refusal);
    for (const error of await Promise.all(attempts))
      expect(Object.keys(error.fields)).toEqual(['mediaIds']);
    expect(await postsOf(author, author)).toEqual(before);
    expect((await share([video])).media[0].kind).toBe('video');
  });
});

describe('a like', () => {
  test('is set or unset, never toggled, however many arrive at once', async () => {
    const params = { id: (await post('Like me')).id };
    const likes = await times(50, () => friend.api.likePost({ params }));
    expect(new Set(likes.map((reply) => JSON.stringify(reply)))).toEqual(
      new Set(['{"liked":true,"likeCount":1}']),
    );
    expect(await author.api.getPost({ params })).toMatchObject({ liked: false, likeCount: 1 });
    expect((await friend.api.getPost({ params })).liked).toBe(true);

    await times(50, (n) =>
      [author, friend][n % 2].api[n % 3 ? 'likePost' : 'unlikePost']({ params }),
    );
    const rows = await server.db
      .selectFrom('likes')
      .selectAll()
      .where('post_id', '=', params.id)
      .execute();
    expect((await author.api.getPost({ params })).likeCount).toBe(rows.length);
    await author.api.unlikePost({ params });
    expect(await friend.api.unlikePost({ params })).toEqual({ liked: false, likeCount: 0 });
  });

  test('that races the deletion of its post is never a fault', async () => {
    for (let round = 0; round < 10; round++) {
      const params = { id: (await post('Going')).id };
      const calls = [
        friend.api.likePost({ params }),
        author.api.deletePost({ params }),
        friend.api.addComment({ params, body: { text: 'Wait' } }),
      ];
      for (const status of await Promise.all(calls.map(statusOf)))
        expect(['ok', 404]).toContain(status);
    }
  });
});

test('only its author deletes a post', async () => {
  const params = { id: (await post('Mine')).id };
  expect(await statusOf(stranger.api.deletePost({ params }))).toBe(404);
  expect(await statusOf(friend.api.deletePost({ params }))).toBe(403);
  await author.api.deletePost({ params });
  expect(await statusOf(author.api.getPost({ params }))).toBe(404);
});
