import { expect, test } from 'vitest';
import { eventually, openCampus } from '../testing/campus';

const { server, phoneOf } = await openCampus();

const ids = (list: { items: { id: string }[] }) => list.items.map(({ id }) => id);

async function strangers() {
  const [ada, bola] = [await server.student(), await server.student()];
  await bola.api.createPost({ body: { type: 'text', text: 'For friends', audience: 'network' } });
  const phone = await phoneOf(ada);
  const bolaAsks = () => bola.api.requestConnection({ body: { userId: ada.id } });
  return { ada, bola, phone, people: phone.account.people, bolaAsks };
}

test('a request raises the badge, and accepting it moves every list and brings their posts', async () => {
  const { bola, phone, people, bolaAsks } = await strangers();
  const { feed } = phone.account.posts;
  await Promise.all([feed.load(), people.connections.load()]);
  await bolaAsks();
  await eventually(() => expect(people.requestCount).toBe(1));

  await people.get(bola.id).accept();
  expect(people.requestCount).toBe(0);
  await eventually(() => expect(ids(people.connections)).toEqual([bola.id]));
  await eventually(() => expect(feed.items).toHaveLength(1));

  await people.get(bola.id).remove();
  expect(ids(people.connections)).toEqual([]);
  await eventually(() => expect(feed.items).toEqual([]));
});

test('a request made while I was away raises the badge on reconnecting', async () => {
  const { bola, phone, people, bolaAsks } = await strangers();
  phone.goOffline();
  await bolaAsks();
  phone.goOnline();
  await eventually(() => expect(people.requestCount).toBe(1));
  await people.get(bola.id).decline();
  expect(people.requestCount).toBe(0);
});

test('my request shows as sent until they accept it', async () => {
  const { ada, bola, people } = await strangers();
  const person = people.get(bola.id);
  await people.sent.load();
  await person.request();
  await eventually(() => expect(ids(people.sent)).toEqual([bola.id]));

  await bola.api.acceptConnection({ params: { userId: ada.id } });
  await eventually(() => expect(person.relation).toBe('connected'));
  expect(ids(people.sent)).toEqual([]);
});

test('accepting a request that was withdrawn explains itself and corrects the list', async () => {
  const { ada, bola, phone, people, bolaAsks } = await strangers();
  await bolaAsks();
  await eventually(() => expect(people.requestCount).toBe(1));
  phone.relay?.cut();
  await bola.api.removeConnection({ params: { userId: ada.id } });

  await expect(people.get(bola.id).accept()).rejects.toThrow();
  expect(people.get(bola.id)).toMatchObject({ relation: 'none', busy: false });
  expect(people.requestCount).toBe(0);
});

test('a slow search replaces neither a later one nor a relation that changed meanwhile', async () => {
  const { bola, phone, people } = await strangers();
  await bola.api.updateMe({ body: { displayName: 'Ọ̀ṣun Zubairu' } });
  phone.relay?.cut();
  const search = people.search();
  const slow = phone.wire.holdReply('GET /search');
  const everyone = search.results;
  const loading = everyone.load();
  await slow.answered;

  search.setQuery('osun');
  await eventually(() => expect(search.searching).toBe(false));
  await search.results.items[0].request();
  slow.release();
  await loading;

  expect(ids(everyone)).toContain(bola.id);
  expect(ids(search.results)).toEqual([bola.id]);
  expect(people.get(bola.id).relation).toBe('sent');
});

test('a student whom the server no longer shows leaves the lists, the feed and the cache', async () => {
  const { ada, bola, phone, people } = await strangers();
  phone.relay?.cut();
  await server.connect(ada, bola);
  const { feed } = phone.account.posts;
  const { profile } = people.get(bola.id);
  await Promise.all([feed.load(), people.connections.load(), profile.load()]);
  expect([feed.items.length, people.connections.items.length]).toEqual([1, 1]);

  phone.wire.answer(`GET /users/${bola.id}`, 404, { code: 'not_found', message: 'Not here.' });
  await profile.load();
  expect(profile).toMatchObject({ value: undefined, status: 'error', error: 'Not here.' });
  expect([...feed.items, ...people.connections.items]).toEqual([]);

  await phone.app.stop();
  const records = phone.database.prepare('select value from records').all();
  expect(JSON.stringify(records)).not.toContain(bola.id);
});
