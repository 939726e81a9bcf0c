import type { Logger } from 'pino';
import postgres from 'postgres';
import { StartupError } from '../startup-error.ts';
import { errorCode, isDatabaseUnavailable } from './errors.ts';
import { CLOSE_TIMEOUT_SECONDS, type Pool, poolOptions } from './pool.ts';

/** Compiling a query, or starting workers for it, takes longer than running any of ours. */
const SHORT_QUERIES = { jit: 'off', max_parallel_workers_per_gather: 0 };

/** Connects to a PostgreSQL server. The pool holds 10 connections unless the URL has `?max=`. */
export async function connectToServer(url: string, logger: Logger): Promise<Pool> {
  const sql = createPool(url, logger);
  try {
    await requireUtf8(sql);
  } catch (error) {
    await sql.end({ timeout: 0 });
    throw error instanceof StartupError ? error : new StartupError(explain(error, sql));
  }
  return { sql, close: () => sql.end({ timeout: CLOSE_TIMEOUT_SECONDS }) };
}

function createPool(url: string, logger: Logger): postgres.Sql {
  if (!/^postgres(ql)?:\/\//.test(url) || !URL.canParse(url)) {
    throw new StartupError(
      'DATABASE_URL is not a PostgreSQL address. Write it as postgres://user:password@host:5432/database, with special characters percent-encoded.',
    );
  }
  try {
    return postgres(url, {
      ...poolOptions(logger),
      connection: { application_name: 'coursemate', TimeZone: 'UTC', ...SHORT_QUERIES },
      connect_timeout: 10,
      // The default grows to 20 seconds, which would outlast most restarts of the server.
      backoff: (retries) => Math.min(0.05 * 2 ** retries, 1),
    });
  } catch (error) {
    throw new StartupError(`An option in DATABASE_URL cannot be used (${String(error)}). Fix it.`);
  }
}

async function requireUtf8(sql: postgres.Sql): Promise<void> {
  const [row] = await sql<{ server_encoding: string }[]>`show server_encoding`;
  if (row?.server_encoding !== 'UTF8') {
    throw new StartupError(
      `The database in DATABASE_URL is encoded as ${row?.server_encoding}. Create one with: createdb --encoding=UTF8 --template=template0 NAME`,
    );
  }
}

/** Built from the parts of the address, so that the password is never printed. */
function explain(error: unknown, { options }: postgres.Sql): string {
  const server = `PostgreSQL at ${options.host.join()}:${options.port.join()}`;
  const code = errorCode(error);
  if (code === '28P01' || code === '28000') {
    return `${server} refused the user or the password. Check them in DATABASE_URL.`;
  }
  if (code === '3D000') {
    return `${server} has no database "${options.database}". Create it, or name another in DATABASE_URL.`;
  }
  if (isDatabaseUnavailable(error)) {
    return `${server} is not accepting connections (${code}). Start it, or correct DATABASE_URL.`;
  }
  return `${server} could not be used (${String(error)}). Check DATABASE_URL.`;
}
