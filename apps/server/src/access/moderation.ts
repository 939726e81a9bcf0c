import { sql } from 'kysely';
import type { UserRef } from './viewer.ts';

/** An item hidden by reports stays visible to its author alone; a removed one to nobody. */
export function passesModeration(table: string, authorColumn: string, viewer: UserRef) {
  const moderation = sql.ref(`${table}.moderation`);
  return sql<boolean>`(
    ${moderation} = 'shown'
    or (${moderation} = 'hidden' and ${sql.ref(`${table}.${authorColumn}`)} = ${viewer})
  )`;
}
