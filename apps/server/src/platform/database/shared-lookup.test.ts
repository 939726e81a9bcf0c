import { expect, test } from 'vitest';
import { sharedLookup } from './shared-lookup.ts';

const [pool, transaction] = [{} as never, {} as never];

test('lookups of one turn share a query, and each gets its own row or none', async () => {
  const queries = [];
  const find = sharedLookup(async (db, ids) => {
    queries.push([db === pool ? 'pool' : 'transaction', ...ids]);
    return [{ id: 'b' }, { id: 'a' }];
  });
  const rows = await Promise.all([find(pool, 'a'), find(pool, 'gone'), find(transaction, 'b')]);
  expect(rows).toEqual([{ id: 'a' }, undefined, { id: 'b' }]);
  expect(queries).toEqual([
    ['pool', 'a', 'gone'],
    ['transaction', 'b'],
  ]);
});

test('a lookup never joins a query that has begun, nor inherits its failure', async () => {
  const [begun, first] = [Promise.withResolvers(), Promise.withResolvers()];
  const answers = [first.promise, Promise.resolve([{ id: 'a' }])];
  const find = sharedLookup(() => {
    begun.resolve();
    return answers.shift();
  });
  const early = find(pool, 'a');
  await begun.promise;
  expect(await find(pool, 'a')).toEqual({ id: 'a' });
  first.reject(new Error('lost'));
  await expect(early).rejects.toThrow('lost');
});
