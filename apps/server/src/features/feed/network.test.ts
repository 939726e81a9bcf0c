import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { allPages, startTestServer, times } from '../../testing/index.ts';
import { RECENT_WINDOW } from './network.ts';

const server = await startTestServer({ RATE_LIMIT_SCALE: '100' });
afterAll(() => server.stop());
const post = (student, text, audience = 'network') =>
  student.api.createPost({ body: { type: 'text', text, audience } });
const texts = (posts) => posts.map(({ text }) => text);

test("holds my posts and my connections', newest first, and nobody else's", async () => {
  const [me, friend, asked, stranger] = await times(4, () => server.student());
  await server.connect(me, friend);
  await me.api.requestConnection({ body: { userId: asked.id } });
  expect(await me.api.getNetworkFeed()).toEqual({ items: [], nextCursor: null });

  await post(friend, 'one');
  await post(me, 'two');
  await post(stranger, 'public stranger', 'public');
  await post(asked, 'not yet a connection', 'public');
  await post(friend, 'three', 'public');
  expect(texts((await me.api.getNetworkFeed()).items)).toEqual(['three', 'two', 'one']);

  await friend.api.removeConnection({ params: { userId: me.id } });
  expect(texts((await me.api.getNetworkFeed()).items)).toEqual(['two']);
});

test('pages of 20 repeat and skip nothing while posts arrive', async () => {
  const me = await server.student();
  for (let n = 0; n < 40; n++) await post(me, `post ${n}`);
  const first = await me.api.getNetworkFeed();
  await post(me, 'newer');
  const second = await me.api.getNetworkFeed({ query: { cursor: first.nextCursor } });
  expect([first.items.length, second.nextCursor]).toEqual([20, null]);
  expect(texts([...first.items, ...second.items])).toEqual(
    Array.from({ length: 40 }, (_, n) => `post ${39 - n}`),
  );
});

test('equals a plain filter over every post, however busy or quiet the network', async () => {
  const people = await times(30, () => server.student());
  const [me] = people;
  const [friends, suspended] = [people.slice(1, 27), people[1]];
  for (const friend of friends) await server.connect(me, friend);
  await server.db
    .updateTable('users')
    .set({ suspended_at: server.clock.now() })
    .where('id', '=', suspended.id)
    .execute();

  const burst = fc.record({
    author: fc.constantFrom(...people),
    count: fc.oneof({ weight: 9, arbitrary: fc.constant(1) }, fc.integer({ min: 2, max: 30 })),
    moderation: fc.constantFrom('shown', 'shown', 'shown', 'hidden', 'removed'),
    // Gaps stand for everyone else's posts, and move the page across the window's edge.
    gap: fc.oneof({ weight: 8, arbitrary: fc.constant(0) }, fc.nat(RECENT_WINDOW * 1.5)),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(burst, { maxLength: 120, size: 'max' }), async (bursts) => {
      let position = 0;
      const rows = bursts.flatMap(({ author, count, moderation, gap }) => {
        position += gap;
        return Array.from({ length: count }, () => ({
          position: ++position,
          author_id: author.id,
          moderation,
        }));
      });
      await server.db.deleteFrom('posts').execute();
      await sql`
        insert into posts (id, position, author_id, type, text, audience, moderation, created_at)
        overriding system value
        select gen_random_uuid(), position, author_id, 'text', position, 'network', moderation, now()
        from json_populate_recordset(null::posts, ${JSON.stringify(rows)}::text::json)
      `.execute(server.db);

      const expected = rows.filter(({ author_id, moderation }) =>
        author_id === me.id
          ? moderation !== 'removed'
          : moderation === 'shown' &&
            author_id !== suspended.id &&
            friends.some(({ id }) => id === author_id),
      );
      const feed = await allPages((query) => me.api.getNetworkFeed({ query }));
      expect(texts(feed)).toEqual(expected.map((row) => String(row.position)).toReversed());
    }),
    { seed: 20_270_106, numRuns: 40 },
  );
});
