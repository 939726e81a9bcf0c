import type { Kysely } from 'kysely';
import type { Logger } from 'pino';
import { PooledKysely } from './driver.ts';
import { openEmbedded } from './embedded/open.ts';
import { connectToServer } from './server.ts';
import type { Tables } from './tables.ts';

export interface Database {
  db: Kysely<Tables>;
  kind: 'embedded' | 'server';
  close(): Promise<void>;
}

/** Opens the PostgreSQL server at `url`, or without one the embedded database in `dataDir`. */
export async function openDatabase(options: {
  url: string | undefined;
  dataDir: string;
  logger: Logger;
}): Promise<Database> {
  const { url, dataDir, logger } = options;
  const pool = await (url ? connectToServer(url, logger) : openEmbedded(dataDir, logger));
  return {
    db: new PooledKysely<Tables>(pool.sql),
    kind: url ? 'server' : 'embedded',
    close: () => pool.close(),
  };
}
