import { DatabaseSync } from 'node:sqlite';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { nodeSql } from '../../testing/node-sql';
import type { LocalStore } from './local-store';
import { createMemoryStore } from './memory-store';
import { openSqliteStore } from './sqlite-store';

const ACCOUNTS = ['ada', 'bola'];
const SHELVES = ['cache', 'outbox'] as const;
const draft = (key: string, value: string) => ({ shelf: 'drafts', key, value }) as const;

async function contents(store: LocalStore) {
  const shelves = ACCOUNTS.flatMap((account) => SHELVES.map((shelf) => store.list(account, shelf)));
  return (await Promise.all(shelves)).map((records) =>
    Object.fromEntries(records.map(({ key, value }) => [key, value])),
  );
}

test('SQLite and memory agree after any overlapping writes and erasures', async () => {
  const account = fc.constantFrom(...ACCOUNTS);
  const change = fc.record({
    shelf: fc.constantFrom(...SHELVES),
    key: fc.constantFrom('a', "b'; --", 'Ọ̀ṣun'),
    value: fc.option(fc.string({ unit: 'grapheme' })),
  });
  const step = fc.oneof(
    {
      weight: 6,
      arbitrary: fc
        .tuple(account, fc.array(change))
        .map((write) => (store: LocalStore) => store.write(...write)),
    },
    account.map((id) => (store: LocalStore) => store.eraseAccount(id)),
    fc.constant((store: LocalStore) => store.eraseAllButOutboxes()),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step), async (steps) => {
      const [sqlite, memory] = [await openSqliteStore(nodeSql()), createMemoryStore()];
      await Promise.all(steps.flatMap((run) => [run(sqlite), run(memory)]));
      expect(await contents(sqlite)).toEqual(await contents(memory));
    }),
    { seed: 1 },
  );
});

test('opening the database again keeps its records', async () => {
  const sql = nodeSql();
  await (await openSqliteStore(sql)).write('ada', [draft('post', 'Hello')]);
  const reopened = await openSqliteStore(sql);
  expect(await reopened.get('ada', 'drafts', 'post')).toBe('Hello');
  expect(await reopened.get('bola', 'drafts', 'post')).toBeNull();
});

test('a write that fails leaves nothing behind and spoils no other', async () => {
  const database = new DatabaseSync(':memory:');
  const store = await openSqliteStore(nodeSql(database));
  database.exec('pragma max_page_count = 10');

  const tooBig = store.write('ada', [draft('small', 'fits'), draft('big', 'x'.repeat(1e6))]);
  const next = store.write('ada', [draft('next', 'fits')]);

  await expect(tooBig).rejects.toThrow();
  await next;
  expect(await store.list('ada', 'drafts')).toEqual([{ key: 'next', value: 'fits' }]);
});

test('a full cache drops what was written longest ago, and never a draft or the outbox', async () => {
  const store = await openSqliteStore(nodeSql());
  const value = 'x'.repeat(2 * 2 ** 20);
  await store.write('ada', [draft('post', value), { shelf: 'outbox', key: 'hello', value }]);
  for (const key of ['a', 'b', 'a', 'c'])
    await store.write('ada', [{ shelf: 'cache', key, value }]);

  const shelves = (['cache', 'drafts', 'outbox'] as const).map((shelf) => store.list('ada', shelf));
  const keys = (await Promise.all(shelves)).map((records) => records.map(({ key }) => key));
  expect(keys).toEqual([['a', 'c'], ['post'], ['hello']]);
});
