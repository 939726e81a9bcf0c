import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';
import type postgres from 'postgres';

const WRITES = new Set(['INSERT', 'UPDATE', 'DELETE', 'MERGE']);

/**
 * What Kysely takes for a connection. Until it is pinned, each statement goes straight to the
 * pool, which saves a reservation and lets postgres.js pipeline statements under load.
 */
export class Session implements DatabaseConnection {
  readonly #pool: postgres.Sql;
  #pinned: postgres.ReservedSql | undefined;

  constructor(pool: postgres.Sql) {
    this.#pool = pool;
  }

  async pin(): Promise<postgres.ReservedSql> {
    return (this.#pinned ??= await this.#pool.reserve());
  }

  release(): void {
    this.#pinned?.release();
    this.#pinned = undefined;
  }

  async executeQuery<R>({ sql, parameters }: CompiledQuery): Promise<QueryResult<R>> {
    if (parameters.length === 0 && sql.includes(';')) return this.#runScript(sql);

    const values = parameters as postgres.ParameterOrJSON<never>[];
    const result = await (this.#pinned ?? this.#pool).unsafe<R[]>(sql, values, {
      prepare: true,
      simple: false,
    });
    const rows = [...result];
    return WRITES.has(result.command) ? { rows, numAffectedRows: BigInt(result.count) } : { rows };
  }

  streamQuery(): never {
    throw new Error('Streaming would hold a connection: page with a keyset cursor instead');
  }

  /** Several statements cannot be prepared. The rows of all of them come back in one list. */
  async #runScript<R>(script: string): Promise<QueryResult<R>> {
    const connection = await this.pin();
    try {
      const results = await connection.unsafe<R[][]>(script, { simple: true });
      return { rows: results.flat() };
    } catch (error) {
      // A failure skips the script's own COMMIT. If the rollback fails too, the connection is gone.
      if (/^\s*begin\b/i.test(script)) await connection`rollback`.catch(() => {});
      throw error;
    }
  }
}
