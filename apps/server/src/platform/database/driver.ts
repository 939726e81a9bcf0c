import {
  type ConnectionBuilder,
  type Dialect,
  type Driver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type TransactionSettings,
} from 'kysely';
import type postgres from 'postgres';
import { Session } from './session.ts';

/** Kysely over a postgres.js pool. Only transactions and `connection()` reserve a connection. */
export class PooledKysely<Tables> extends Kysely<Tables> {
  readonly #pinned: Kysely<Tables>;

  constructor(pool: postgres.Sql) {
    super({ dialect: createDialect(createDriver(pool, { pinned: false })) });
    this.#pinned = new Kysely({ dialect: createDialect(createDriver(pool, { pinned: true })) });
  }

  /** A driver cannot tell this from a single statement, and the migrator's lock relies on it. */
  override connection(): ConnectionBuilder<Tables> {
    return this.#pinned.connection();
  }
}

function createDialect(driver: Driver): Dialect {
  return {
    createDriver: () => driver,
    createAdapter: () => new PostgresAdapter(),
    createIntrospector: (db) => new PostgresIntrospector(db),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  };
}

function createDriver(pool: postgres.Sql, { pinned }: { pinned: boolean }): Driver {
  return {
    // The pool belongs to whoever opened it.
    async init() {},
    async destroy() {},

    async acquireConnection() {
      const session = new Session(pool);
      if (pinned) await session.pin();
      return session;
    },

    async releaseConnection(session: Session) {
      session.release();
    },

    async beginTransaction(session: Session, { isolationLevel, accessMode }: TransactionSettings) {
      const isolation = isolationLevel ? `isolation level ${isolationLevel}` : '';
      await control(session, `begin ${isolation} ${accessMode ?? ''}`);
    },

    async commitTransaction(session: Session) {
      // After a failed statement PostgreSQL answers COMMIT by rolling back, with no error.
      if ((await control(session, 'commit')) !== 'COMMIT') {
        throw new Error('The transaction was rolled back, because a statement in it had failed');
      }
    },

    async rollbackTransaction(session: Session) {
      await control(session, 'rollback');
    },
  };
}

async function control(session: Session, statement: string): Promise<string> {
  const connection = await session.pin();
  return (await connection.unsafe(statement)).command;
}
