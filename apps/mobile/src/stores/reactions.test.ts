import type { NewPost } from '@coursemate/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { eventually, numbered, openCampus } from '../testing/campus';

const { server, phoneOf } = await openCampus();

const TEXT = { type: 'text', text: 'Hello', audience: 'public' } as const;
const POLL = { ...TEXT, type: 'poll', poll: { options: ['Rice', 'Beans'], durationDays: 1 } };
const question = (prompt: string) => ({ prompt, options: ['Yes', 'No'], correctIndex: 0 });
const QUIZ = { ...TEXT, type: 'quiz', quiz: { questions: [question('One?'), question('Two?')] } };

/** Bola has posted, and Ada has the post in her feed. */
async function reading(body: object = TEXT) {
  const [ada, bola] = [await server.student(), await server.student()];
  await server.connect(ada, bola);
  const { id } = await bola.api.createPost({ body: body as NewPost });
  const phone = await phoneOf(ada);
  await phone.account.posts.feed.load();
  const post = phone.account.posts.feed.items[0];
  const params = { id };
  /** The post and its comments as its screen would load them. */
  async function open() {
    const lookup = phone.account.posts.lookUp(id);
    await lookup.load();
    const comments = phone.account.posts.commentsOn(lookup.value!);
    await comments.list.load();
    return {
      post: lookup.value!,
      comments,
      texts: () => comments.list.items.map(({ text }) => text),
    };
  }
  return { ada, bola, phone, post, params, open, path: `/posts/${id}` };
}

test('a like shows at once in every list, and a slow page does not undo it', async () => {
  const { bola, phone, post } = await reading();
  const profile = phone.account.posts.by(bola.id);
  const slow = phone.wire.holdReply(`GET /users/${bola.id}/posts`);
  const loading = profile.load();
  await slow.answered;

  const liking = post.toggleLike();
  expect(post).toMatchObject({ liked: true, likeCount: 1 });
  await liking;
  slow.release();
  await loading;
  expect(profile.items[0]).toMatchObject({ liked: true, likeCount: 1 });
});

test('a like that fails is taken back', async () => {
  const { phone, post, path } = await reading();
  phone.wire.loseRequest(`PUT ${path}/like`);
  await expect(post.toggleLike()).rejects.toMatchObject({ status: 0 });
  expect(post).toMatchObject({ liked: false, likeCount: 0 });
});

test('however fast the taps, the phone and the server end as the last one asked', async () => {
  const { ada, post, params } = await reading();
  let liked = false;
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(8), { minLength: 1, maxLength: 6 }), async (pauses) => {
      const taps = [];
      for (const pause of pauses) {
        taps.push(post.toggleLike());
        liked = !liked;
        await new Promise((resume) => setTimeout(resume, pause));
      }
      await Promise.all(taps);
      const expected = { liked, likeCount: Number(liked) };
      expect(post).toMatchObject(expected);
      expect(await ada.api.getPost({ params })).toMatchObject(expected);
    }),
    { seed: 1, numRuns: 12 },
  );
});

test('a vote whose reply is lost can be sent again, and its reply leaves a like alone', async () => {
  const { phone, post, path } = await reading(POLL);
  const { id } = post.data.poll!.options[1];
  phone.wire.loseReply(`POST ${path}/votes`);
  await expect(post.vote(id)).rejects.toThrow();

  await post.toggleLike();
  await post.vote(id);
  expect(post.data.poll).toMatchObject({
    myOptionId: id,
    options: [{ percent: 0 }, { percent: 100 }],
  });
  expect(post.liked).toBe(true);
});

test('a second vote is refused, and the first one shows', async () => {
  const { ada, post, params } = await reading(POLL);
  const [first, second] = post.data.poll!.options;
  await ada.api.vote({ params, body: { optionId: first.id } });
  await expect(post.vote(second.id)).rejects.toThrow('already voted');
  expect(post.data.poll?.myOptionId).toBe(first.id);
});

test("a quiz's result survives a lost reply, and is there offline after a restart", async () => {
  const { phone, post, path, open } = await reading(QUIZ);
  await open();
  phone.wire.loseReply(`POST ${path}/attempts`);
  await expect(post.answerQuiz([0, 1])).rejects.toThrow();
  await post.answerQuiz([0, 1]);

  phone.goOffline();
  await phone.launch();
  expect((await open()).post.data.quiz?.result).toMatchObject({ score: 1, total: 2 });
});

test('comments page oldest first, mine stays last, and those seen are there offline', async () => {
  const { bola, phone, params, open } = await reading();
  const all = numbered(32, 'Comment');
  for (const text of all) await bola.api.addComment({ params, body: { text } });
  const { post, comments, texts } = await open();
  comments.write('Mine');
  await comments.send();
  expect(texts()).toEqual([...all.slice(0, 30), 'Mine']);
  await comments.list.loadMore();
  expect(texts()).toEqual([...all, 'Mine']);
  expect(post.data.commentCount).toBe(33);

  await comments.remove(comments.list.items.at(-1)!.id);
  phone.goOffline();
  await phone.launch();
  const offline = await open();
  expect(offline.texts()).toEqual(all);
  expect(offline.post.data.commentCount).toBe(32);
});

test('a comment whose reply is lost is kept, and posted and counted once after a restart', async () => {
  const { phone, path, open } = await reading();
  const before = await open();
  before.comments.write('Thank you');
  phone.wire.loseReply(`POST ${path}/comments`);
  await expect(before.comments.send()).rejects.toThrow();

  await phone.launch();
  const { post, comments, texts } = await open();
  expect(comments.text).toBe('Thank you');
  await comments.send();
  expect([texts(), post.data.commentCount, comments.text]).toEqual([['Thank you'], 1, '']);
});

test('a deleted post leaves the feed and the cache', async () => {
  const { phone } = await reading();
  const mine = await phone.account.posts.create(TEXT);
  await phone.account.posts.lookUp(mine.id).load();
  await mine.remove();
  expect(phone.account.posts.feed.items).not.toContain(mine);

  phone.goOffline();
  await phone.launch();
  const lookup = phone.account.posts.lookUp(mine.id);
  await lookup.load();
  expect(lookup.status).toBe('offline');
});

test('Trending starts again from the top when its cursor has expired', async () => {
  const { bola, phone } = await reading();
  for (const text of numbered(21)) await bola.api.createPost({ body: { ...TEXT, text } });
  const { trending } = phone.account.posts;
  await trending.load();
  phone.wire.answer('GET /feed/trending', 400, { code: 'link_expired', message: 'Moved on.' });
  await trending.loadMore();
  expect(trending).toMatchObject({ restarts: 1, moreError: undefined, loadingMore: false });
  expect(phone.wire.count('GET /feed/trending')).toBe(3);

  await trending.loadMore();
  await eventually(() => expect(trending.items.length).toBeGreaterThan(20));
});
