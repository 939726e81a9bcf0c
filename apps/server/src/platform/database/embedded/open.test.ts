import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pino } from 'pino';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createEmbeddedTestDatabase } from '../../../testing/database.ts';
import { StartupError } from '../../startup-error.ts';
import { MAINTENANCE_INTERVAL_MS } from './maintenance.ts';
import { openEmbedded } from './open.ts';

let dataDir;

beforeEach(async () => {
  const place = await createEmbeddedTestDatabase();
  dataDir = place.dataDir;
  onTestFinished(() => place.remove());
});

async function open(folder = dataDir) {
  const pool = await openEmbedded(folder, pino({ enabled: false }));
  onTestFinished(() => pool.close());
  return pool;
}

/** Opens the database in another process, which then runs `code` with `sql` and `close` at hand. */
function openElsewhere(code) {
  const source = `
    import { openEmbedded } from ${JSON.stringify(new URL('open.ts', import.meta.url))};
    const { sql, close } = await openEmbedded(${JSON.stringify(dataDir)}, console);
    ${code}`;
  const child = spawn(process.execPath, ['--input-type=module', '--eval', source]);
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([exitCode]) => exitCode);
  const kill = async () => {
    child.kill('SIGKILL');
    await ended;
  };
  onTestFinished(kill);
  return { output, ended, kill };
}

const eventually = (check) => vi.waitFor(check, { timeout: 50_000, interval: 5 });

it('refuses a second process, until the first is killed', async () => {
  const first = openElsewhere(`console.log('open')`);
  await eventually(() => expect(first.output.stdout).toBe('open\n'));

  const refused = await open().catch((error) => error);
  expect(refused).toBeInstanceOf(StartupError);
  expect(refused.message).toContain(`${dataDir} is in use by another process`);

  await first.kill();
  const { sql } = await open();
  expect(await sql`select 1 as n`).toEqual([{ n: 1 }]);
});

it('loses no acknowledged commit to a kill', async () => {
  const writer = openElsewhere(`
    await sql\`create table numbers (n int)\`;
    for (let n = 1; ; n++) console.log((await sql\`insert into numbers values (\${n})\`, n));`);
  const acknowledged = () => writer.output.stdout.split('\n').length - 1;
  await eventually(() => expect(acknowledged()).toBeGreaterThan(100));
  await writer.kill();

  const { sql } = await open();
  const kept = await sql`select count(*) from numbers where n <= ${acknowledged()}`;
  expect(kept).toEqual([{ count: acknowledged() }]);
});

it('opens after a first start was killed while it wrote the files', async () => {
  rmSync(join(dataDir, 'postgres'), { recursive: true, force: true });
  const first = openElsewhere('');
  const begun = () =>
    ['postgres', 'postgres.new'].some((name) => existsSync(join(dataDir, name, 'base/1')));
  await eventually(() => expect(begun()).toBe(true));
  await first.kill();

  const { sql } = await open();
  expect(await sql`select 1 as n`).toEqual([{ n: 1 }]);
});

it('leaves the event loop free during a statement', async () => {
  const { sql } = await open();
  const ticks: number[] = [];
  const timer = setInterval(() => ticks.push(Date.now()), 10);
  onTestFinished(() => clearInterval(timer));

  const [{ began, ended }] = await sql<[{ began: Date; ended: Date }]>`
    select now() as began, pg_sleep(1), clock_timestamp() as ended`;
  expect(ticks.some((tick) => tick > began.getTime() && tick < ended.getTime())).toBe(true);
});

it('vacuums, analyses and checkpoints by itself', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const { sql } = await open();
  await sql`create table numbers as select generate_series(1, 1000) as n`;
  await sql`delete from numbers where n > 100`;
  await sql`select pg_stat_force_next_flush()`;
  const [{ written }] = await sql<[{ written: string }]>`select pg_current_wal_lsn() as written`;
  const state = () => sql`
    select (select redo_lsn >= ${written}::pg_lsn from pg_control_checkpoint()) as checkpointed,
      pg_relation_size('numbers') = 8192 as vacuumed,
      exists (select from pg_stats where tablename = 'numbers') as analysed`;
  expect(await state()).toEqual([{ checkpointed: false, vacuumed: false, analysed: false }]);

  vi.advanceTimersByTime(MAINTENANCE_INTERVAL_MS);
  await eventually(async () =>
    expect(await state()).toEqual([{ checkpointed: true, vacuumed: true, analysed: true }]),
  );
});

it('drops a transaction that an abandoned connection left open', async () => {
  const { sql } = await open();
  const connection = await sql.reserve();
  await connection.unsafe('begin; create table abandoned ()');
  connection.release();
  expect(await sql`select to_regclass('abandoned') as found`).toEqual([{ found: null }]);
});

it('takes the process down when the disk fails, rather than hanging', async () => {
  // A checkpoint cannot open the control file, which PostgreSQL treats as fatal. The timer stands
  // for a server, which would catch the error and live on.
  const { output, ended } = openElsewhere(`
    await sql\`create table numbers (n int)\`;
    process.getBuiltinModule('fs').rmSync(${JSON.stringify(join(dataDir, 'postgres/global/pg_control'))});
    await sql\`checkpoint\`.catch(() => setInterval(() => {}, 1000));`);
  expect(await ended).toBe(1);
  expect(output.stderr).toContain('The embedded database stopped unexpectedly');
});

it('prints nothing, and lets the process end once closed', async () => {
  const { output, ended } = openElsewhere('await sql`select 1`; await close();');
  expect(await ended).toBe(0);
  expect(output).toEqual({ stdout: '', stderr: '' });
});

it('says when the data folder cannot be written', async () => {
  writeFileSync(join(dataDir, 'file'), '');
  await expect(open(join(dataDir, 'file/data'))).rejects.toThrow(/^Cannot write to .*DATA_DIR/);
});

it('says when the database is damaged, and leaves its files alone', async () => {
  await (await open()).close();
  rmSync(join(dataDir, 'postgres/PG_VERSION'));
  await expect(open()).rejects.toThrow(/^The database in .* could not be opened .*backup\.$/);
  expect(existsSync(join(dataDir, 'postgres/PG_VERSION'))).toBe(false);
});
