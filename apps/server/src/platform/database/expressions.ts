import { sql } from 'kysely';

/** Unlike an IN list, one statement serves any number of ids, so it is prepared once. */
export function isAnyOf(column: string, ids: string[]) {
  return sql<boolean>`${sql.ref(column)} = any (${ids}::uuid[])`;
}
