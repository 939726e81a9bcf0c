const UNAVAILABLE = new Set([
  // The network
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
  // postgres.js
  'CONNECT_TIMEOUT',
  'CONNECTION_CLOSED',
  'CONNECTION_DESTROYED',
  'CONNECTION_ENDED',
  'QUEUE_TIMEOUT',
  // PostgreSQL
  '08000', // connection_exception
  '08003', // connection_does_not_exist
  '08006', // connection_failure
  '53300', // too_many_connections
  '57P01', // admin_shutdown
  '57P02', // crash_shutdown
  '57P03', // cannot_connect_now
]);

/** The SQLSTATE of a database error, or Node's code for a system error. */
export function errorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error && typeof error.code === 'string'
    ? error.code
    : undefined;
}

/** True when the database could not be reached or is too busy, so a later try may succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  return UNAVAILABLE.has(errorCode(error) ?? '');
}

export function violates(error: unknown, constraint: string): boolean {
  return (
    error instanceof Error && 'constraint_name' in error && error.constraint_name === constraint
  );
}
