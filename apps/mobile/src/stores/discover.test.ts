import { expect, test } from 'vitest';
import { openCampus } from '../testing/campus';

const { server, phoneOf } = await openCampus();

test('a match can be asked or dismissed, and a dismissal that fails is undone', async () => {
  const [bola, chidi] = [await server.student(), await server.student()];
  const phone = await phoneOf(await server.student());
  const { discover, people } = phone.account;
  const ids = () => new Set(discover.list.items.map(({ id }) => id));
  await discover.list.load();
  expect(ids()).toEqual(new Set([bola.id, chidi.id]));
  expect(discover.list.items[0]?.sharedTags).toContain('Coding');

  phone.goOffline();
  await expect(discover.dismiss(chidi.id)).rejects.toMatchObject({ status: 0 });
  expect(ids()).toContain(chidi.id);
  phone.goOnline();
  await discover.dismiss(chidi.id);
  await people.get(bola.id).request();
  expect(discover.list.items).toMatchObject([{ id: bola.id, person: { relation: 'sent' } }]);

  await discover.list.refresh();
  expect(people.get(bola.id).relation).toBe('sent');
  await phone.launch();
  await phone.account.discover.list.load();
  expect(phone.account.discover.list.items.map(({ id }) => id)).not.toContain(chidi.id);
});
