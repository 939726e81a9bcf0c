import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { DAY, later } from '../../platform/clock.ts';
import { refusal, startTestServer, statusOf, times } from '../../testing/index.ts';
import { percentages } from './percentages.ts';

const server = await startTestServer({ RATE_LIMIT_SCALE: '100' });
afterAll(() => server.stop());
const [author, voter, onlooker] = await times(3, () => server.student());
await server.connect(author, voter);

const create = (poll = {}, text = 'Best time to read?') =>
  author.api.createPost({
    body: {
      type: 'poll',
      text,
      audience: 'public',
      poll: { options: ['Dawn', 'Noon', 'Night'], durationDays: 1, ...poll },
    },
  });
const vote = (student, post, index, requestKey) =>
  student.api.vote({
    params: { id: post.id },
    body: { optionId: post.poll.options[index].id },
    requestKey,
  });
const seenBy = async (student, { id }) => (await student.api.getPost({ params: { id } })).poll;
const tally = (poll) => poll.options.map(({ votes, percent }) => [votes, percent]);

test('acceptance 4: a poll appears in Network, a vote shows percentages, and a second is refused', async () => {
  const post = await create();
  expect(post.poll.closesAt).toBe(later(server.clock.now(), DAY).toISOString());
  expect((await voter.api.getNetworkFeed()).items[0].id).toBe(post.id);
  const { poll } = await vote(voter, post, 2);
  expect([poll.myOptionId, tally(poll)]).toEqual([
    post.poll.options[2].id,
    [
      [0, 0],
      [0, 0],
      [1, 100],
    ],
  ]);
  expect(await statusOf(vote(voter, post, 0))).toBe(409);
});

test('50 votes at once by one student count once, and a retry with its key replays', async () => {
  const post = await create();
  const statuses = await times(50, (n) => statusOf(vote(voter, post, n % 3)));
  expect(statuses.filter((status) => status !== 409)).toEqual(['ok']);
  expect(await vote(onlooker, post, 0, 'key')).toEqual(await vote(onlooker, post, 0, 'key'));

  const rows = await server.db
    .selectFrom('poll_votes')
    .select('option_id')
    .where('post_id', '=', post.id)
    .execute();
  const { vote_count } = await server.db
    .selectFrom('posts')
    .select('vote_count')
    .where('id', '=', post.id)
    .executeTakeFirst();
  expect([rows.length, vote_count]).toEqual([2, 2]);
  for (const { id, votes } of (await seenBy(author, post)).options) {
    expect(votes).toBe(rows.filter(({ option_id }) => option_id === id).length);
  }
});

test("a vote must be for one of this poll's options", async () => {
  const [post, another] = await times(2, () => create());
  expect(await statusOf(vote(voter, { ...another, id: post.id }, 0))).toBe(400);
  const text = await author.api.createPost({
    body: { type: 'text', text: 'No poll', audience: 'public' },
  });
  expect(await statusOf(vote(voter, { ...post, id: text.id }, 0))).toBe(404);
});

test.each([
  { options: ['Only'] },
  { options: ['1', '2', '3', '4', '5', '6', '7'] },
  { options: ['Yes', ' yes'] },
  { options: ['Yes', ' '] },
  { options: ['Yes', 'x'.repeat(81)] },
  { durationDays: 0 },
  { durationDays: 8 },
  { durationDays: 1.5 },
])('a poll with %j is refused', async (poll) => {
  expect(Object.keys((await refusal(create(poll))).fields)).toEqual(['poll']);
});

test('percentages total 100, and each is its exact share rounded up or down by largest remainder', async () => {
  expect(percentages([1, 1, 1])).toEqual([34, 33, 33]);
  expect(percentages([1, 2, 4])).toEqual([14, 29, 57]);
  await fc.assert(
    fc.property(fc.array(fc.nat(5000), { minLength: 2, maxLength: 6 }), (counts) => {
      const total = counts.reduce((sum, count) => sum + count);
      const percents = percentages(counts);
      expect(percents.reduce((sum, percent) => sum + percent)).toBe(total ? 100 : 0);
      percents.forEach((percent, n) =>
        expect(Math.abs(percent - (counts[n] * 100) / (total || 1))).toBeLessThan(1),
      );
    }),
    { seed: 3 },
  );
});

test('tallies reach the author and voters, and everyone only once the poll closes', async () => {
  const post = await create();
  await vote(voter, post, 1);
  const counted = [
    [0, 0],
    [1, 100],
    [0, 0],
  ];
  expect([tally(await seenBy(author, post)), tally(await seenBy(voter, post))]).toEqual([
    counted,
    counted,
  ]);

  server.clock.advance(DAY - 1);
  await server.renew(onlooker);
  const everywhere = [
    await seenBy(onlooker, post),
    await onlooker.api.listUserPosts({ params: { id: author.id } }),
    await onlooker.api.getTrendingFeed(),
  ].map((reply) => reply.items?.find(({ id }) => id === post.id) ?? reply);
  expect(JSON.stringify(everywhere)).not.toMatch(/vote|percent/i);

  server.clock.advance(1);
  const closed = await seenBy(onlooker, post);
  expect([closed.isClosed, tally(closed)]).toEqual([true, counted]);
  expect(JSON.stringify(closed)).not.toContain(voter.id);
  expect(await refusal(vote(onlooker, post, 0))).toMatchObject({
    status: 409,
    message: 'This poll has closed.',
  });
});
