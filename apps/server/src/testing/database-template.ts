import { join } from 'node:path';
import { pino } from 'pino';
import { openDatabase } from '../platform/database/open.ts';
import { createEmbeddedTestDatabase } from './database.ts';

/** Vitest's global set-up: runs initdb once, for every embedded test database to copy. */
export default async function setup(): Promise<() => Promise<void>> {
  const template = await createEmbeddedTestDatabase();
  const database = await openDatabase({ ...template, logger: pino({ enabled: false }) });
  await database.close();
  process.env['TEST_DATABASE_TEMPLATE'] = join(template.dataDir, 'postgres');
  return () => template.remove();
}
