import { afterAll, expect, test } from 'vitest';
import { DAY } from '../../platform/clock.ts';
import { allPages, startTestServer, statusOf, times, uniqueEmail } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const students = (count) => times(count, () => server.student());
const ask = (from, to) => from.api.requestConnection({ body: { userId: to.id } });
const accept = (me, from) => me.api.acceptConnection({ params: { userId: from.id } });
const decline = (me, from) => me.api.declineConnection({ params: { userId: from.id } });
const remove = (me, other) => me.api.removeConnection({ params: { userId: other.id } });
const relation = async (me, { id }) => (await me.api.getProfile({ params: { id } })).relation;
const list = async (me, kind) =>
  (await allPages((page) => me.api.listConnections({ query: { ...page, relation: kind } }))).map(
    ({ id }) => id,
  );

test('a request is listed on both sides, and accepting it connects them', async () => {
  const [ada, emeka] = await students(2);
  const socket = await emeka.socket();
  expect(await ask(ada, emeka)).toEqual({ relation: 'sent' });
  expect(await socket.next('relation')).toEqual({ type: 'relation', userId: ada.id });
  expect([await list(ada, 'sent'), await list(emeka, 'received')]).toEqual([[emeka.id], [ada.id]]);

  expect(await accept(emeka, ada)).toEqual({ relation: 'connected' });
  expect([await list(ada, 'connected'), await list(emeka, 'connected')]).toEqual([
    [emeka.id],
    [ada.id],
  ]);
  expect([await list(ada, 'sent'), await list(emeka, 'received')]).toEqual([[], []]);
});

test('only the student who was asked can accept, and asking twice is refused', async () => {
  const [ada, emeka, stranger] = await students(3);
  await ask(ada, emeka);
  expect(await statusOf(accept(ada, emeka))).toBe(404);
  expect(await statusOf(accept(stranger, ada))).toBe(404);
  expect(await statusOf(ask(ada, emeka))).toBe(409);
  expect(await statusOf(ask(ada, ada))).toBe(400);
  expect(await statusOf(ask(ada, await server.applicant()))).toBe(404);
  expect(await relation(ada, emeka)).toBe('sent');
});

test('a decline is silent: the request still looks sent, and no event says otherwise', async () => {
  const [ada, emeka] = await students(2);
  await ask(ada, emeka);
  const socket = await ada.socket();
  expect(await decline(emeka, ada)).toEqual({ relation: 'none' });
  await socket.settle();
  expect(socket.all('relation')).toEqual([]);
  expect([await relation(ada, emeka), await list(ada, 'sent')]).toEqual(['sent', [emeka.id]]);
  expect(await list(emeka, 'received')).toEqual([]);
  expect(await statusOf(ask(ada, emeka))).toBe(409);
  expect(await ask(emeka, ada)).toEqual({ relation: 'connected' });
});

test('crossed requests connect, even at the same instant', async () => {
  const [ada, emeka] = await students(2);
  await Promise.all([ask(ada, emeka), ask(emeka, ada)]);
  expect([await relation(ada, emeka), await relation(emeka, ada)]).toEqual([
    'connected',
    'connected',
  ]);
});

test('a request can be withdrawn, and either student can disconnect', async () => {
  const [ada, emeka] = await students(2);
  await ask(ada, emeka);
  await remove(ada, emeka);
  expect(await statusOf(accept(emeka, ada))).toBe(404);
  await server.connect(ada, emeka);
  expect(await remove(emeka, ada)).toEqual({ relation: 'none' });
  expect(await relation(ada, emeka)).toBe('none');
});

test('a 16-year-old takes requests only from their own school, and no outsider can tell', async () => {
  const minor = await server.student({}, { ageBand: '16-17', guardianConsent: true });
  const classmate = await server.student();
  const outsider = await server.student(
    { institutionId: 'university-of-lagos' },
    { email: uniqueEmail('unilag.edu.ng') },
  );
  const socket = await minor.socket();

  expect(await ask(outsider, minor)).toEqual(await ask(outsider, classmate));
  await socket.settle();
  expect(socket.all('relation')).toEqual([]);
  expect(await statusOf(accept(minor, outsider))).toBe(404);
  await ask(classmate, minor);
  expect(await list(minor, 'received')).toEqual([classmate.id]);
});

test('30 requests may wait; a declined one holds its place until withdrawn or 30 days pass', async () => {
  const [ada, ...others] = await students(35);
  const statuses = await Promise.all(others.map((other) => statusOf(ask(ada, other))));
  const asked = others.filter((_, index) => statuses[index] === 'ok');
  const [spare, another] = others.filter((other) => !asked.includes(other));
  expect(asked).toHaveLength(30);

  await decline(asked[0], ada);
  expect(await statusOf(ask(ada, spare))).toBe(409);
  await remove(ada, asked[0]);
  await ask(ada, spare);
  await accept(asked[1], ada);

  server.clock.advance(30 * DAY);
  await server.renew(ada, asked[2]);
  expect([await list(ada, 'sent'), await list(asked[2], 'received')]).toEqual([[], []]);
  expect(await list(ada, 'connected')).toEqual([asked[1].id]);
  expect(await statusOf(ask(ada, another))).toBe('ok');
  expect(await statusOf(ask(ada, asked[2]))).toBe('ok');
});

test('a long list pages once through each student', async () => {
  const [ada, ...others] = await students(33);
  await Promise.all(others.map((other) => ask(other, ada)));
  expect((await list(ada, 'received')).toSorted()).toEqual(others.map(({ id }) => id).toSorted());
});
