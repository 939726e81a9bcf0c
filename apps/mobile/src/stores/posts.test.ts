import { expect, test } from 'vitest';
import { eventually, numbered, openCampus } from '../testing/campus';
import type { List, PostModel } from './app';

const { server, phoneOf } = await openCampus();

const FEED = 'GET /feed/network';
const post = (text: string) => ({ type: 'text', text, audience: 'network' }) as const;
const texts = ({ items }: List<PostModel>) => items.map(({ data }) => data.text);

async function withPosts(count: number) {
  const ada = await server.student();
  for (const text of numbered(count, 'Post')) await ada.api.createPost({ body: post(text) });
  const phone = await phoneOf(ada);
  return { ada, phone, feed: phone.account.posts.feed, all: numbered(count, 'Post').reverse() };
}

test('the feed pages to its end, and a failed page can be tried again', async () => {
  const { phone, feed, all } = await withPosts(25);
  expect(feed.status).toBe('loading');
  await feed.load();
  expect(texts(feed)).toEqual(all.slice(0, 20));

  phone.wire.loseRequest(FEED);
  await feed.loadMore();
  expect(feed).toMatchObject({ status: 'ready', moreError: expect.any(String), hasMore: true });

  await Promise.all([feed.loadMore(), feed.loadMore()]);
  expect(texts(feed)).toEqual(all);
  expect(feed).toMatchObject({ hasMore: false, moreError: undefined });
  expect(phone.wire.count(FEED)).toBe(3);
});

test('a page that was asked for before a refresh is dropped', async () => {
  const { ada, phone, feed, all } = await withPosts(25);
  await feed.load();
  const slow = phone.wire.holdReply(FEED);
  const more = feed.loadMore();
  await slow.answered;
  await ada.api.createPost({ body: post('Newest') });
  await feed.refresh();
  slow.release();
  await more;

  await feed.loadMore();
  expect(texts(feed)).toEqual(['Newest', ...all]);
});

test('offline, the cached page shows, and it refreshes when the network returns', async () => {
  const { ada, phone, all } = await withPosts(3);
  await phone.account.posts.feed.load();
  await ada.api.createPost({ body: post('While away') });
  phone.goOffline();
  await phone.launch();

  const { feed } = phone.account.posts;
  await feed.load();
  expect(feed.status).toBe('ready');
  expect(texts(feed)).toEqual(all);
  phone.goOnline();
  await eventually(() => expect(texts(feed)).toEqual(['While away', ...all]));
});

test('with nothing cached, being offline and a server error are told apart', async () => {
  const { ada, phone, feed } = await withPosts(1);
  const mine = phone.account.posts.by(ada.id);
  phone.wire.answer(`GET /users/${ada.id}/posts`, 500, { code: 'server_error', message: 'Sorry.' });
  await mine.load();
  expect(mine).toMatchObject({ status: 'error', error: 'Sorry.' });
  await eventually(() => expect(mine.status).toBe('ready'));

  phone.goOffline();
  await feed.load();
  expect(feed.status).toBe('offline');
});

test('coming back to the feed at once costs no data', async () => {
  const { phone, feed } = await withPosts(1);
  await feed.load();
  await feed.load();
  expect(phone.wire.count(FEED)).toBe(1);
});

test('a new post tops the feed and my profile as one object, even past a slow refresh', async () => {
  const { ada, phone, feed } = await withPosts(1);
  const { posts, drafts } = phone.account;
  const slow = phone.wire.holdReply(FEED);
  const loading = feed.load();
  await slow.answered;

  drafts.post.set(post('Fresh'));
  const created = await posts.create(post('Fresh'));
  slow.release();
  await Promise.all([loading, posts.by(ada.id).load()]);

  expect(texts(feed)).toEqual(['Fresh', 'Post 1']);
  expect(texts(posts.by(ada.id))).toEqual(['Fresh', 'Post 1']);
  expect(feed.items[0]).toBe(created);
  expect(posts.by(ada.id).items[1]).toBe(feed.items[1]);
  expect(drafts.post.value).toBeUndefined();
});

test('a post whose reply was lost is made once, even if the app restarts before the retry', async () => {
  const { phone } = await withPosts(0);
  phone.account.drafts.post.set(post('Once'));
  phone.wire.loseReply('POST /posts');
  await expect(phone.account.posts.create(post('Once'))).rejects.toThrow();

  await phone.launch();
  const { posts, drafts } = phone.account;
  expect(drafts.post.value?.text).toBe('Once');
  await posts.create(post('Once'));
  await posts.feed.refresh();
  expect(texts(posts.feed)).toEqual(['Once']);

  await posts.create(post('Once'));
  await posts.feed.refresh();
  expect(texts(posts.feed)).toEqual(['Once', 'Once']);
});

test('a changed name shows on posts that are already loaded', async () => {
  const { phone, feed } = await withPosts(1);
  await feed.load();
  await phone.account.updateProfile({ displayName: 'Adaeze Obi' });
  expect(feed.items[0]?.author.summary.displayName).toBe('Adaeze Obi');
});

test('a cached post that the server no longer shows leaves the feed for good', async () => {
  const { phone, feed } = await withPosts(2);
  await feed.load();
  const { id } = feed.items[0];
  phone.wire.answer(`GET /posts/${id}`, 404, { code: 'not_found', message: 'Not here.' });
  await phone.account.posts.lookUp(id).load();
  expect(texts(feed)).toEqual(['Post 1']);

  phone.goOffline();
  await phone.launch();
  await phone.account.posts.feed.load();
  expect(texts(phone.account.posts.feed)).toEqual(['Post 1']);
});
