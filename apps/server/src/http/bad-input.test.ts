import { MAX_BODY_BYTES, MAX_FRAME_BYTES } from '@coursemate/contract';
import * as fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { groupOf, refusal, startTestServer, statusOf, times } from '../testing/index.ts';
import { ROUTE_ENTRIES, sampleCalls } from '../testing/sample-calls.ts';

const server = await startTestServer({ RATE_LIMIT_SCALE: '100' });
afterAll(() => server.stop());
const [student, friend] = await times(2, () => server.student());
await server.connect(student, friend);
const conversation = await student.api.openConversation({ body: { userId: friend.id } });
const subjects = {
  userId: friend.id,
  postId: (await student.api.createPost({ body: { type: 'text', text: 'Hi', audience: 'public' } }))
    .id,
  mediaId: crypto.randomUUID(),
  groupId: (await groupOf(student, [friend])).id,
  conversationId: conversation.id,
};

async function raw(path, { headers = {}, ...init } = {}) {
  const response = await fetch(server.url + path, {
    ...init,
    headers: {
      authorization: `Bearer ${student.accessToken}`,
      'content-type': 'application/json',
      ...headers,
    },
  });
  return { status: response.status, ...(await response.json()) };
}
const post = (body, headers) => raw('/posts', { method: 'POST', body, headers });
const valid = { type: 'text', text: 'Hello', audience: 'public' };

describe('over HTTP', () => {
  test.each([
    ['malformed JSON', '{"text": ', 400, 'body'],
    ['an array', '[]', 400, 'body'],
    ['deep nesting', '['.repeat(200_000) + ']'.repeat(200_000), 400, 'body'],
    ['a __proto__ key', '{"__proto__": {"type": "text"}}', 400, 'body'],
    ['bytes that are not UTF-8', Buffer.from([0x7b, 0xff, 0xfe, 0x7d]), 400, 'body'],
    ['no body', undefined, 400, 'type'],
    ['a wrong type', JSON.stringify({ ...valid, text: 7 }), 400, 'text'],
    ['a NUL', JSON.stringify({ ...valid, text: 'a\0' }), 400, 'text'],
    [
      'a tower of accents',
      JSON.stringify({ ...valid, text: `a${'\u0301\u0323'.repeat(200_000)}` }),
      400,
      'text',
    ],
    [
      'an oversized body',
      JSON.stringify({ ...valid, text: 'x'.repeat(MAX_BODY_BYTES) }),
      413,
      'body',
    ],
  ])('%s is refused, naming the field', async (_, body, status, field) => {
    expect(await post(body)).toMatchObject({
      status,
      message: expect.any(String),
      fields: { [field]: expect.any(String) },
    });
  });

  test('a body that is not JSON is 415', async () => {
    expect((await post('text=hi', { 'content-type': 'text/plain' })).status).toBe(415);
  });

  test('an id of any shape in a body names something missing', async () => {
    for (const userId of ['nobody', '\0']) {
      expect(await statusOf(student.api.requestConnection({ body: { userId } }))).toBe(404);
    }
  });

  test('an overlong request key is refused', async () => {
    const reply = await post(JSON.stringify(valid), { 'idempotency-key': 'k'.repeat(201) });
    expect(reply.fields).toHaveProperty('idempotency-key');
  });

  test.each([
    ['/posts/%E0%A4%A', 400],
    ['/posts/%00', 404],
    [`/posts/${'x'.repeat(500)}`, 404],
    [`/institutions?q=${'x'.repeat(20_000)}`, 400],
    ['/institutions?q=%00', 400],
    ['/institutions?q=a&q=b', 400],
    ['/nowhere', 404],
  ])('address %# is refused in the usual shape', async (path, status) => {
    expect(await raw(path)).toMatchObject({
      status,
      code: expect.any(String),
      message: expect.any(String),
    });
  });

  const paged = ROUTE_ENTRIES.filter(([, route]) => route.query?.shape.cursor).map(
    ([name]) => name,
  );
  const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
  test.each(paged)('a malformed cursor for %s is 400', async (name) => {
    const call = sampleCalls(subjects)[name];
    for (const cursor of [
      'nonsense',
      encode(-1),
      encode(1e30),
      encode([1e18, friend.id]),
      encode([0, '\0', friend.id]),
    ]) {
      const error = await refusal(student.api[name]({ ...call, query: { ...call.query, cursor } }));
      expect([error.status, Object.keys(error.fields)]).toEqual([400, ['cursor']]);
    }
  });

  const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\0', 'a\0b@unn.edu.ng', '\ud800', 2 ** 31, -1, 1.5, ['\0'], 'x'.repeat(5000)),
  );
  test.each(ROUTE_ENTRIES.filter(([, route]) => route.body).map(([name]) => name))(
    'junk in any field of %s is never a fault',
    async (name) => {
      const call = sampleCalls(subjects)[name];
      await fc.assert(
        fc.asyncProperty(fc.constantFrom(...Object.keys(call.body)), junk, async (field, value) => {
          const status = await statusOf(
            student.api[name]({ ...call, body: { ...call.body, [field]: value } }),
          );
          expect(status).toSatisfy((found) => found === 'ok' || (found >= 400 && found < 500));
        }),
        { seed: 1, numRuns: 40 },
      );
    },
  );
});

describe('over the socket', () => {
  test.each([
    ['not JSON', '{', 'frame'],
    ['null', 'null', 'frame'],
    ['binary', Buffer.from([0xff, 0x00]), 'frame'],
    ['of an unknown type', '{"type":"dance"}', 'type'],
    ['a send with no clientId', '{"type":"send"}', 'clientId'],
  ])('a frame that is %s gets an error, and the socket lives', async (_, frame, field) => {
    const socket = await student.socket();
    socket.raw.send(frame);
    expect((await socket.next('error')).fields).toHaveProperty(field);
    await socket.settle();
  });

  test('an oversized frame closes that socket and no other', async () => {
    const [socket, other] = [await student.socket(), await student.socket()];
    socket.raw.send('x'.repeat(MAX_FRAME_BYTES + 1));
    expect(await socket.closed).toBe(1009);
    await other.settle();
  });
});
