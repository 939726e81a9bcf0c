import fs from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createEmbeddedTestDatabase } from '../../../testing/database.ts';
import { startEngine } from './engine.ts';

it('syncs the log at each commit, and tables and folders at a checkpoint', async () => {
  const place = await createEmbeddedTestDatabase();
  onTestFinished(() => place.remove());
  const folder = join(place.dataDir, 'postgres');
  await using pglite = await startEngine(folder);
  const inodeOf = async (pathSql) => {
    const { rows } = await pglite.query<{ path: string }>(`select ${pathSql} as path`);
    return fs.statSync(join(folder, rows[0].path)).ino;
  };
  await pglite.exec('create table notes (n int)');

  const synced = new Set();
  const { fsyncSync } = fs;
  using _ = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    synced.add(fs.fstatSync(descriptor).ino);
    fsyncSync(descriptor);
  });

  await pglite.exec('insert into notes values (1)');
  expect(synced).toContain(await inodeOf(`'pg_wal/' || pg_walfile_name(pg_current_wal_lsn())`));

  await pglite.exec('checkpoint');
  expect(synced).toContain(await inodeOf(`pg_relation_filepath('notes')`));
  expect(synced).toContain(await inodeOf(`'pg_xact'`));
});
