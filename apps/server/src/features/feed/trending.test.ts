import * as fc from 'fast-check';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { DAY, earlier, HOUR, MINUTE } from '../../platform/clock.ts';
import { allPages, refusal, startTestServer, times } from '../../testing/index.ts';

const server = await startTestServer({ RATE_LIMIT_SCALE: '100' });
afterAll(() => server.stop());
const [author, reader, fan] = await times(3, () => server.student());
await server.connect(author, reader);

async function wait(milliseconds) {
  server.clock.advance(milliseconds);
  await server.renew(author, reader, fan);
}
async function startAfresh() {
  await server.db.deleteFrom('posts').execute();
  await wait(MINUTE);
}
beforeEach(startAfresh);

const post = (text, extra = {}) =>
  author.api.createPost({ body: { type: 'text', text, audience: 'public', ...extra } });
const trending = async () =>
  (await allPages((query) => reader.api.getTrendingFeed({ query }))).map(({ text }) => text);

test('a comment weighs two likes or votes, and the public posts of 7 days are in, zeros included', async () => {
  await post('too old');
  await wait(1);
  await post('nearly a week old');
  await wait(7 * DAY - MINUTE - 1);
  const commented = await post('one comment');
  const poll = await post('one vote', {
    type: 'poll',
    poll: { options: ['A', 'B'], durationDays: 1 },
  });
  const liked = await post('one like');
  await post('nothing');
  await post('network only', { audience: 'network' });
  await trending();

  await fan.api.addComment({ params: { id: commented.id }, body: { text: 'True' } });
  await fan.api.vote({ params: { id: poll.id }, body: { optionId: poll.poll.options[0].id } });
  await fan.api.likePost({ params: { id: liked.id } });
  await wait(MINUTE);
  expect(await trending()).toEqual([
    'one comment',
    'one like',
    'one vote',
    'nothing',
    'nearly a week old',
  ]);
});

test('the order is the trend score, with ties to the newest', async () => {
  const planted = fc.record({
    like_count: fc.nat(40),
    comment_count: fc.nat(9),
    vote_count: fc.nat(3),
    hours: fc.nat(200),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(planted, { minLength: 1, maxLength: 60, size: 'max' }),
      async (posts) => {
        await startAfresh();
        const rows = posts.map(({ hours, ...counts }, n) => ({
          ...counts,
          id: crypto.randomUUID(),
          author_id: author.id,
          type: 'text',
          audience: 'public',
          text: String(n),
          created_at: earlier(server.clock.now(), hours * HOUR),
        }));
        await server.db.insertInto('posts').values(rows).execute();
        const expected = posts
          .map((p, n) => ({
            n,
            hours: p.hours,
            score: (p.like_count + 2 * p.comment_count + p.vote_count) / (p.hours + 2) ** 1.5,
          }))
          .filter(({ hours }) => hours < 7 * 24)
          .toSorted((a, b) => b.score - a.score || a.hours - b.hours || b.n - a.n);
        expect(await trending()).toEqual(expected.map(({ n }) => String(n)));
      },
    ),
    { seed: 11, numRuns: 20 },
  );
});

test.each(['getNetworkFeed', 'getTrendingFeed'])(
  'paging %s while posts arrive, rise and go repeats and skips nothing',
  async (feed) => {
    const happening = fc.tuple(
      fc.constantFrom('post', 'like', 'comment', 'delete', 'refresh'),
      fc.nat(),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 21, max: 70 }),
        fc.array(fc.array(happening, { maxLength: 8 }), { minLength: 4 }),
        async (count, between) => {
          await startAfresh();
          const ids = (await times(count, (n) => post(`post ${n}`))).map(({ id }) => id);
          const order = (await allPages((query) => reader.api[feed]({ query }))).map(
            ({ id }) => id,
          );
          expect(order).toHaveLength(count);

          const [seen, missed] = [[], new Set()];
          let cursor;
          for (const happenings of between) {
            const page = await reader.api[feed]({ query: { cursor } });
            seen.push(...page.items.map(({ id }) => id));
            if (!(cursor = page.nextCursor)) break;
            for (const [what, pick] of happenings) {
              const params = { id: ids[pick % ids.length] };
              if (what === 'post') await post('newcomer');
              if (what === 'like') await fan.api.likePost({ params });
              if (what === 'comment') await fan.api.addComment({ params, body: { text: 'Up' } });
              if (what === 'refresh') await wait(MINUTE).then(() => fan.api[feed]());
              if (what === 'delete') {
                await author.api.deletePost({ params });
                ids.splice(ids.indexOf(params.id), 1);
                if (!seen.includes(params.id)) missed.add(params.id);
              }
            }
          }
          expect(seen).toEqual(order.filter((id) => !missed.has(id)));
        },
      ),
      { seed: 5, numRuns: 8 },
    );
  },
);

test('a ranking that has been forgotten says to refresh', async () => {
  await times(21, (n) => post(`post ${n}`));
  const { nextCursor: cursor } = await reader.api.getTrendingFeed();
  await server.restart(() => server.clock.advance(2 * HOUR + 1));
  await expect
    .poll(() => server.db.selectFrom('trending_rankings').select('id').execute(), {
      timeout: 20_000,
    })
    .toEqual([]);
  await server.renew(reader);
  expect(await refusal(reader.api.getTrendingFeed({ query: { cursor } }))).toMatchObject({
    status: 400,
    code: 'link_expired',
  });
});
