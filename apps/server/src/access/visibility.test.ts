import { afterAll, expect, test } from 'vitest';
import { photo, refusal, startTestServer, upload } from '../testing/index.ts';
import { ROUTE_ENTRIES, sampleCalls } from '../testing/sample-calls.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const { db } = server;
const now = server.clock.now();

/** Each read of what other students made, and the marks that it shows when all is well. */
const SHOWS = {
  getProfile: ['name'],
  search: ['name'],
  listConnections: ['name'],
  getPost: ['name', 'networkPost'],
  listUserPosts: ['name', 'networkPost', 'publicPost'],
  getNetworkFeed: ['name', 'networkPost', 'publicPost'],
  getTrendingFeed: ['name', 'publicPost'],
  listComments: ['name', 'comment'],
  getMediaFile: ['photo'],
  getMediaRendition: ['avatar'],
  listConversations: ['name', 'message'],
  getConversation: ['name', 'message'],
  listMessages: ['message'],
  listMessageChanges: ['message'],
};

async function plant() {
  const mark = (kind) => `marked ${kind} ${crypto.randomUUID().slice(0, 8)}`;
  const marks = Object.fromEntries(
    ['name', 'networkPost', 'publicPost', 'comment', 'message'].map((kind) => [kind, mark(kind)]),
  );
  const viewer = await server.student();
  const author = await server.student(
    { displayName: marks.name },
    { ageBand: '16-17', guardianConsent: true },
  );
  await server.connect(viewer, author);
  const { id: mediaId } = await upload(author, await photo());
  const { id: photoId } = await upload(author, await photo(), { purpose: 'avatar' });
  await author.api.updateMe({ body: { photoId } });
  const post = (body) => author.api.createPost({ body });
  const { id: postId } = await post({
    type: 'media',
    text: marks.networkPost,
    audience: 'network',
    mediaIds: [mediaId],
  });
  await post({ type: 'text', text: marks.publicPost, audience: 'public' });
  const mine = {
    id: (await viewer.api.createPost({ body: { type: 'text', text: 'Mine', audience: 'public' } }))
      .id,
  };
  await author.api.addComment({ params: mine, body: { text: marks.comment } });
  // Trending is ranked again.
  server.clock.advance(2000);
  const { id: conversationId } = await author.api.openConversation({ body: { userId: viewer.id } });
  const say = (text) =>
    author.api.sendMessage({
      params: { id: conversationId },
      body: { clientId: crypto.randomUUID(), text },
    });
  await say(marks.message);
  const calls = sampleCalls({ userId: author.id, postId, conversationId, mediaId });
  const reads = {
    ...calls,
    listComments: { params: mine },
    getMediaRendition: { params: { id: photoId, rendition: 'preview' } },
  };
  Object.assign(marks, { photo: 'image/jpeg', avatar: 'image/webp' });

  const read = (name) =>
    viewer.api[name](reads[name]).then(
      (reply) => reply.headers?.['content-type'] ?? JSON.stringify(reply),
      (error) => {
        expect(error.status, name).toBe(404);
        return error.message;
      },
    );
  async function sweep() {
    const seen = {};
    for (const name of Object.keys(SHOWS)) {
      const reply = await read(name);
      seen[name] = Object.keys(marks).filter((kind) => reply.includes(marks[kind]));
    }
    return seen;
  }
  return { viewer, author, calls, mine, say, read, sweep };
}

const ACTS_ON_A_POST = ROUTE_ENTRIES.filter(([, { path }]) => path.startsWith('/posts/:id')).map(
  ([name]) => name,
);

const block = (blocker, blocked) =>
  db
    .insertInto('blocks')
    .values({ blocker_id: blocker.id, blocked_id: blocked.id, created_at: now })
    .execute();
const setUser = ({ id }, values) =>
  db.updateTable('users').set(values).where('id', '=', id).execute();
const moderate =
  (table, column, moderation) =>
  ({ author }) =>
    db.updateTable(table).set({ moderation }).where(column, '=', author.id).execute();

const POSTS = ['networkPost', 'photo', 'publicPost'];
const PERSON = ['name', 'avatar', 'comment', ...POSTS];

/** [cause, how it is applied, the marks that it hides, whether new messages still arrive] */
const CAUSES = [
  [
    'my blocking them',
    ({ viewer, author }) => block(viewer, author),
    [...PERSON, 'message'],
    false,
  ],
  [
    'their blocking me',
    ({ viewer, author }) => block(author, viewer),
    [...PERSON, 'message'],
    false,
  ],
  ['suspension', ({ author }) => setUser(author, { suspended_at: now }), PERSON, false],
  [
    'asking for deletion',
    ({ author }) => setUser(author, { deletion_requested_at: now }),
    PERSON,
    false,
  ],
  [
    'losing verification',
    ({ author }) => setUser(author, { verification_status: 'rejected' }),
    PERSON,
    false,
  ],
  [
    'disconnecting',
    ({ viewer, author }) => viewer.api.removeConnection({ params: { userId: author.id } }),
    ['networkPost', 'photo'],
    false,
  ],
  ['hiding posts', moderate('posts', 'author_id', 'hidden'), POSTS, true],
  ['removing posts', moderate('posts', 'author_id', 'removed'), POSTS, true],
  ['hiding comments', moderate('comments', 'author_id', 'hidden'), ['comment'], true],
  ['removing comments', moderate('comments', 'author_id', 'removed'), ['comment'], true],
  ['hiding messages', moderate('messages', 'sender_id', 'hidden'), ['message'], true],
  ['removing messages', moderate('messages', 'sender_id', 'removed'), ['message'], true],
];

test('the sweep covers every social read', () => {
  const reads = ROUTE_ENTRIES.filter(
    ([, route]) => route.method === 'GET' && (route.access === 'verified' || route.transfer),
  );
  expect(Object.keys(SHOWS).toSorted()).toEqual(reads.map(([name]) => name).toSorted());
});

test.each(CAUSES)(
  '%s hides it from every read, count and socket',
  async (_, apply, hidden, stillDelivers) => {
    const planted = await plant();
    const socket = await planted.viewer.socket();
    expect(await planted.sweep()).toEqual(SHOWS);

    await apply(planted);
    const stillSeen = new Set(Object.values(await planted.sweep()).flat());
    expect(stillSeen).toEqual(
      new Set([...PERSON, 'message'].filter((kind) => !hidden.includes(kind))),
    );
    const { items } = await planted.viewer.api.listConversations();
    expect(items[0]?.unreadCount ?? 0).toBe(hidden.includes('message') ? 0 : 1);

    const { api } = planted.viewer;
    expect((await api.getPost({ params: planted.mine })).commentCount).toBe(
      hidden.includes('comment') ? 0 : 1,
    );
    for (const name of hidden.includes('networkPost') ? ACTS_ON_A_POST : []) {
      expect(await refusal(api[name](planted.calls[name])), name).toMatchObject({
        message: 'We could not find that post.',
      });
    }

    await planted.say('Afterwards').catch(() => {});
    await socket.settle();
    expect(socket.all('message')).toHaveLength(stillDelivers ? 1 : 0);
  },
);

test("no read gives away another student's address or age", async () => {
  const { author, read } = await plant();
  for (const name of Object.keys(SHOWS)) {
    const reply = await read(name);
    for (const secret of [author.email, '"16-17"', 'ageBand', 'deletion'])
      expect(reply, name).not.toContain(secret);
  }
});

test('an author still sees their own hidden post, but not a removed one', async () => {
  const planted = await plant();
  const count = async () =>
    (await planted.author.api.listUserPosts({ params: { id: planted.author.id } })).items.length;
  await moderate('posts', 'author_id', 'hidden')(planted);
  expect(await count()).toBe(2);
  await moderate('posts', 'author_id', 'removed')(planted);
  expect(await count()).toBe(0);
});
