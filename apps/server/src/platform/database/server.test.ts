import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { findPostgres, startPostgresServer } from '../../../../../scripts/postgres-server.ts';
import { StartupError } from '../startup-error.ts';
import { isDatabaseUnavailable } from './errors.ts';
import { openDatabase } from './open.ts';

async function open(url) {
  const database = await openDatabase({ url, dataDir: '', logger: pino({ enabled: false }) });
  onTestFinished(() => database.close());
  return database.db;
}

async function refusal(url) {
  const error = await open(url).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(StartupError);
  expect(error.message).toMatch(/^.*DATABASE_URL.*$/);
  return error.message;
}

it.each(['mysql://ada:hunter2@127.0.0.1/db', 'postgres://ada:hunter2@127.0.0.1:port/db'])(
  'refuses the address %s without printing it',
  async (url) => {
    expect(await refusal(url)).not.toContain('hunter2');
  },
);

// These stop the server, so they have one of their own.
describe.runIf(process.env['TEST_DATABASE_URL'] && findPostgres())('a PostgreSQL server', () => {
  let server;
  beforeAll(async () => {
    server = await startPostgresServer({ fsync: false });
  });
  afterAll(() => server.stop());

  const urlWith = (parts) => Object.assign(new URL(server.url), parts).href;

  it('names a wrong password without printing it', async () => {
    const message = await refusal(urlWith({ password: 'hunter2' }));
    expect(message).toContain('refused the user or the password');
    expect(message).not.toContain('hunter2');
  });

  it('names a missing database', async () => {
    expect(await refusal(urlWith({ pathname: 'nowhere' }))).toContain('no database "nowhere"');
  });

  it('refuses a database that is not UTF8', async () => {
    const create = sql`create database old encoding 'LATIN1' locale 'C' template template0`;
    await create.execute(await open(server.url));
    expect(await refusal(urlWith({ pathname: 'old' }))).toContain('LATIN1');
  });

  it('says that it is down at start-up', async () => {
    await server.restart(async () => {
      const message = await refusal(server.url);
      expect(message).toContain('not accepting connections');
      expect(message).not.toContain(new URL(server.url).password);
    });
  });

  it('is unavailable during a restart, and works again after it', async () => {
    const db = await open(server.url);
    const query = async (on = db) => (await sql`select ${1}::int as n`.execute(on)).rows;
    await query();

    const interrupted = db.transaction().execute(async (tx) => {
      await server.restart(async () => {
        await expect(query()).rejects.toSatisfy(isDatabaseUnavailable);
        await expect(db.transaction().execute(query)).rejects.toSatisfy(isDatabaseUnavailable);
      });
      await query(tx);
    });
    await expect(interrupted).rejects.toSatisfy(isDatabaseUnavailable);

    expect(await vi.waitFor(() => query(), 30_000)).toEqual([{ n: 1 }]);
    expect(await db.transaction().execute(query)).toEqual([{ n: 1 }]);
  });
});
