import type { Logger } from 'pino';
import type postgres from 'postgres';

/** A postgres.js pool, and how to let go of it and of whatever stands behind it. */
export interface Pool {
  sql: postgres.Sql;
  close(): Promise<void>;
}

/** How long statements in flight get to finish when the pool closes. */
export const CLOSE_TIMEOUT_SECONDS = 5;

const INT8_OID = 20;

/** The options that make both kinds of database behave alike. */
export function poolOptions(logger: Logger): postgres.Options {
  return {
    // Counts and identities stay far below 2^53.
    types: { int8: { from: INT8_OID, parse: Number } },
    // Looking up custom types can open a second connection, which the embedded database lacks.
    // The price: an array of citext or of an enum must be selected as text[].
    fetch_types: false,
    // A starved pool answers with an error instead of piling up requests for ever.
    queue_timeout: 30,
    onnotice: (notice) => logger.debug({ notice: notice['message'] }, 'database notice'),
  };
}
