import * as fc from 'fast-check';
import { CompiledQuery, sql } from 'kysely';
import { PgBoss } from 'pg-boss';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createTestDatabase } from '../../testing/database.ts';
import { isDatabaseUnavailable } from './errors.ts';
import { openDatabase } from './open.ts';

let place, database, db;

beforeAll(async () => {
  place = await createTestDatabase();
  database = await openDatabase({ ...place, logger: pino({ enabled: false }) });
  db = database.db;
  await sql`create table notes (
    id bigint generated always as identity, title text constraint one_title unique,
    tags text[], extra jsonb, pinned boolean, written_at timestamptz
  )`.execute(db);
});

afterAll(async () => {
  await database.close();
  await place.remove();
});

const one = async (query, on = db) => (await query.execute(on)).rows[0];
const add = (title, on = db) => on.insertInto('notes').values({ title }).execute();
const exists = async (title) =>
  (await db.selectFrom('notes').select('id').where('title', '=', title).execute()).length === 1;

describe('values', () => {
  it('come back as they were stored', async () => {
    const text = fc.string({ unit: 'grapheme' }).filter((value) => !value.includes('\0'));
    const note = fc.record({
      tags: fc.array(fc.oneof(text, fc.constantFrom('NULL', '', '{a,b}', '"', '\\', 'Ọ̀ṣun'))),
      extra: fc.record({ text, list: fc.array(fc.integer()), nothing: fc.constant(null) }),
      pinned: fc.option(fc.boolean()),
      written_at: fc.date({ min: new Date(0), max: new Date('2100'), noInvalidDate: true }),
    });
    const roundTrip = fc.asyncProperty(note, async (values) => {
      const insert = db.insertInto('notes').values(values).returning(Object.keys(values));
      expect(await insert.execute()).toEqual([values]);
    });
    await fc.assert(roundTrip, { seed: 1, numRuns: 50 });
  });

  it('store an object as a jsonb object, not a string', async () => {
    expect(await one(sql`select ${{ a: 1 }}::jsonb -> 'a' as a`)).toEqual({ a: 1 });
  });

  it('take arrays with a cast, empty ones too', async () => {
    const id = crypto.randomUUID();
    const at = '2027-01-02T03:04:05.678Z';
    const arrays = (ids, counts, times) =>
      one(sql`select ${ids}::uuid[] as ids, ${counts}::int8[] as counts,
        ${times}::timestamptz[] as times`);
    expect(await arrays([], [], [])).toEqual({ ids: [], counts: [], times: [] });
    expect(await arrays([id], [1, 2 ** 40], [at, null])).toEqual({
      ids: [id],
      counts: [1, 2 ** 40],
      times: [new Date(at), null],
    });
  });

  it('give counts and identities as numbers, and say how many rows changed', async () => {
    const insert = db.insertInto('notes').values({ title: 'counted' }).returning('id');
    const { id } = await insert.executeTakeFirstOrThrow();
    expect(id).toBeTypeOf('number');
    expect(await one(sql`select count(*) from notes where id = ${id}`)).toEqual({ count: 1 });
    const deleted = await db.deleteFrom('notes').where('id', '=', id).executeTakeFirst();
    expect(deleted.numDeletedRows).toBe(1n);
  });
});

describe('the session', () => {
  it('is in UTF8 and UTC', async () => {
    expect(await one(sql`show server_encoding`)).toEqual({ server_encoding: 'UTF8' });
    expect(await one(sql`show timezone`)).toEqual({ TimeZone: 'UTC' });
  });

  it('loads the text extensions', async () => {
    await sql`create extension pg_trgm; create extension citext; create extension unaccent`.execute(
      db,
    );
    expect(
      await one(sql`select unaccent(${'Ọṣun'}) as folded, similarity('ada', 'ada') as score,
        'ADA'::citext = ${'ada'} as same, 'Ada'::citext as name`),
    ).toEqual({ folded: 'Osun', score: 1, same: true, name: 'Ada' });
  });

  it('prepares statements, with parameters or without', async () => {
    const prepared = await db.connection().execute(async (connection) => {
      await sql`select 'marker'`.execute(connection);
      await sql`select 'marker', ${1}::int`.execute(connection);
      return one(
        sql`select count(*) from pg_prepared_statements where statement like ${"select 'marker'%"}`,
        connection,
      );
    });
    expect(prepared).toEqual({ count: 2 });
  });

  it('keeps connection() to itself, as the lock on migrations needs', async () => {
    const whose = sql`select current_setting('test.owner', true) as owner`;
    const borrow = (owner) =>
      db.connection().execute(async (connection) => {
        await sql`select set_config('test.owner', ${owner}, false)`.execute(connection);
        return (await one(whose, connection)).owner;
      });
    const owners = Array.from({ length: 30 }, (_, index) => String(index));
    expect(await Promise.all(owners.map(borrow))).toEqual(owners);
  });

  it('prints no notices', async () => {
    using log = vi.spyOn(console, 'log');
    await sql`drop table if exists never_made`.execute(db);
    expect(log).not.toHaveBeenCalled();
  });
});

describe('an error', () => {
  it('names its code and constraint, and is not taken for an outage', async () => {
    await add('twice');
    const error = await add('twice').catch((thrown) => thrown);
    expect(error).toMatchObject({ code: '23505', constraint_name: 'one_title' });
    expect(isDatabaseUnavailable(error)).toBe(false);
  });

  it('spoils none of the statements around it', async () => {
    const divisors = Array.from({ length: 60 }, (_, index) => [0, 1, 'x'][index % 3]);
    const outcomes = await Promise.all(
      divisors.map((by) => one(sql`select 7 / ${by}::int as n`).catch((error) => error.code)),
    );
    expect(outcomes).toEqual(divisors.map((by) => ({ 0: '22012', 1: { n: 7 }, x: '22P02' })[by]));
  });

  it('is what endless recursion ends in', async () => {
    await sql`create function deeper(n int) returns int language plpgsql
      as 'begin return deeper(n) + 1; end'`.execute(db);
    await expect(one(sql`select deeper(1)`)).rejects.toMatchObject({ code: '54001' });
    expect(await one(sql`select 1 as n`)).toEqual({ n: 1 });
  });
});

describe('a transaction', () => {
  it('commits, at the isolation level asked for', async () => {
    const serializable = db.transaction().setIsolationLevel('serializable');
    const level = await serializable.execute(async (tx) => {
      await add('kept', tx);
      return one(sql`show transaction_isolation`, tx);
    });
    expect(level).toEqual({ transaction_isolation: 'serializable' });
    expect(await exists('kept')).toBe(true);
  });

  it('rolls back on an error, and takes no outside statement with it', async () => {
    let outside = Promise.resolve();
    const failing = db.transaction().execute(async (tx) => {
      await add('inside', tx);
      outside = add('outside');
      await sql`selec`.execute(tx);
    });
    await expect(failing).rejects.toMatchObject({ code: '42601' });
    await outside;
    expect([await exists('inside'), await exists('outside')]).toEqual([false, true]);
  });

  it('does not pass for committed after an error was swallowed', async () => {
    const swallowing = db.transaction().execute(async (tx) => {
      await add('lost', tx);
      await add('lost', tx).catch(() => {});
    });
    await expect(swallowing).rejects.toThrow('rolled back');
  });
});

describe('a script', () => {
  it('returns the rows of all its statements', async () => {
    const { rows } = await sql`begin; select 1 as n; select 2 as n; commit;`.execute(db);
    expect(rows).toEqual([{ n: 1 }, { n: 2 }]);
  });

  it('leaves no transaction open when it fails', async () => {
    const script = sql`begin; insert into notes (title) values ('half'); select 1 / 0; commit;`;
    const [failed, found] = await Promise.allSettled([script.execute(db), exists('half')]);
    expect(failed).toMatchObject({ reason: { code: '22012' } });
    expect(found).toMatchObject({ value: false });
  });
});

it('carries pg-boss: its schema, and a job sent in a transaction, failed and completed', async () => {
  const adapt = (on) => ({
    executeSql: (text, values) => on.executeQuery(CompiledQuery.raw(text, values)),
  });
  const backend = database.kind === 'embedded' ? 'pglite' : 'postgres';
  const boss = new PgBoss({ db: adapt(db), backend, supervise: false, schedule: false });
  await boss.start();
  await boss.createQueue('mail', { retryLimit: 1 });
  const data = { to: ['ada'], note: 'it\'s "Ọ̀ṣun"' };
  const id = await db.transaction().execute((tx) => boss.send('mail', data, { db: adapt(tx) }));

  expect(await boss.fetch('mail')).toMatchObject([{ id, data }]);
  await boss.fail('mail', id, { reason: 'busy' });
  expect(await boss.fetch('mail')).toMatchObject([{ id }]);
  await boss.complete('mail', id, { sent: true });
  await boss.schedule('mail', '0 * * * *', data);
  await boss.supervise();

  expect(await boss.findJobs('mail', { id })).toMatchObject([
    { state: 'completed', output: { sent: true } },
  ]);
  expect(await boss.getSchedules()).toMatchObject([{ data }]);
  await boss.stop();
});
