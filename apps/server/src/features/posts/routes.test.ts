import { afterAll, describe, expect, test } from 'vitest';
import { refusal, startTestServer, statusOf, times } from '../../testing/index.ts';

const server = await startTestServer();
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
