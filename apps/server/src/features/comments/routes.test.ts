import { afterAll, expect, test } from 'vitest';
import { allPages, refusal, startTestServer, statusOf, times } from '../../testing/index.ts';

const server = await startTestServer({ RATE_LIMIT_SCALE: '100' });
afterAll(() => server.stop());
const [author, reader, troll] = await times(3, () => server.student());

async function thread(audience = 'public') {
  const params = {
    id: (await author.api.createPost({ body: { type: 'text', text: 'Thoughts?', audience } })).id,
  };
  return {
    params,
    say: (by, text, requestKey) => by.api.addComment({ params, body: { text }, requestKey }),
    read: (by) => allPages((query) => by.api.listComments({ params, query })),
    count: async (by) => (await by.api.getPost({ params })).commentCount,
  };
}

test('comments page oldest first, once each', async () => {
  const { say, read, count } = await thread();
  const written = [];
  for (let n = 0; n < 35; n++) written.push(await say(n % 2 ? reader : troll, `Comment ${n}`));
  expect([await read(author), await count(author)]).toEqual([written, 35]);
});

test('a retry adds one comment, and a bad one none', async () => {
  const { say, count } = await thread();
  await times(5, () => say(reader, 'Once', 'key'));
  for (const text of [' ', 'x'.repeat(1001)])
    expect((await refusal(say(reader, text))).fields).toHaveProperty('text');
  expect(await count(reader)).toBe(1);
});

test("only a comment's author deletes it, even once the post is out of their sight", async () => {
  await server.connect(author, reader);
  const { say, read, params } = await thread('network');
  const comment = { params: { id: (await say(reader, 'Mine')).id } };
  expect(await statusOf(troll.api.deleteComment(comment))).toBe(404);
  expect(await statusOf(author.api.deleteComment(comment))).toBe(403);
  await reader.api.removeConnection({ params: { userId: author.id } });
  await reader.api.deleteComment(comment);
  expect(await read(author)).toEqual([]);
  const stored = await server.db
    .selectFrom('posts')
    .select('comment_count')
    .where('id', '=', params.id)
    .executeTakeFirst();
  expect(stored.comment_count).toBe(0);
});

test('the count equals the comments that the viewer can see', async () => {
  const { say, read, count } = await thread();
  await say(troll, 'Blocked by the reader');
  const hidden = await say(reader, 'Hidden by reports');
  await say(author, 'Plain');
  await server.db
    .insertInto('blocks')
    .values({ blocker_id: reader.id, blocked_id: troll.id, created_at: server.clock.now() })
    .execute();
  await server.db
    .updateTable('comments')
    .set({ moderation: 'hidden' })
    .where('id', '=', hidden.id)
    .execute();

  const view = async (by) => [await count(by), (await read(by)).map(({ text }) => text)];
  expect(await view(reader)).toEqual([2, ['Hidden by reports', 'Plain']]);
  expect(await view(author)).toEqual([2, ['Blocked by the reader', 'Plain']]);
});
