import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';
import { statement } from './statement.ts';

const server = await startTestServer();
afterAll(() => server.stop());

test('each call has its own values, however often and in whatever order they are used', async () => {
  const echo = statement(
    { word: 'text', count: 'bigint' },
    ({ word, count }) => sql`select ${count} + ${count} as twice, ${word} as word`,
  );
  expect(await echo(server.db, { count: 2, word: "it's" })).toEqual([{ twice: 4, word: "it's" }]);
  expect(await echo(server.db, { word: '$2', count: 5 })).toEqual([{ twice: 10, word: '$2' }]);
});

test('a value that is not a declared parameter is refused', async () => {
  const mixed = statement({ word: 'text' }, ({ word }) => sql`select ${word}, ${'other'}`);
  await expect(mixed(server.db, { word: 'one' })).rejects.toThrow('undeclared value');
});
