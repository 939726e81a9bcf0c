import type { Kysely } from 'kysely';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Tables } from './tables.ts';

type Db = Kysely<Tables>;

/**
 * Lookups by id made in one turn of the event loop share one query. Nothing is remembered: the
 * query starts after every lookup that it answers, so each sees all that was committed before it.
 */
export function sharedLookup<Row extends { id: string }>(
  load: (db: Db, ids: string[]) => Promise<Row[]>,
) {
  const gathering = new WeakMap<Db, { ids: string[]; rows: Promise<Map<string, Row>> }>();

  async function loadSoon(db: Db, ids: string[]) {
    await nextTurn();
    gathering.delete(db);
    return new Map((await load(db, ids)).map((row) => [row.id, row]));
  }

  return async (db: Db, id: string): Promise<Row | undefined> => {
    let batch = gathering.get(db);
    if (!batch) {
      const ids: string[] = [];
      gathering.set(db, (batch = { ids, rows: loadSoon(db, ids) }));
    }
    batch.ids.push(id);
    return (await batch.rows).get(id);
  };
}
