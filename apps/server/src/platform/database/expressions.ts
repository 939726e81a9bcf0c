import { sql } from 'kysely';

/** Unlike an IN list, one statement serves any number of ids, so it is prepared once. The subquery hides their number, so it is planned once too. */
export function isAnyOf(column: string, ids: string[]) {
  return sql<boolean>`${sql.ref(column)} = any ((select ${ids}::uuid[])::uuid[])`;
}

/** The index holds runs of three letters. For a shorter word it would be read from end to end. */
const SHORTEST_INDEXED = 3;

/**
 * Words match anywhere in a name, since Babatunde goes by Tunde. Folding leaves only letters and
 * digits, so nothing typed can act as a wildcard.
 */
export function holdsEveryWord(column: string, phrase: string) {
  const words = phrase.split(' ').toSorted((a, b) => b.length - a.length);
  const patterns = words.map((word) => `%${word}%`);
  const everyWord = sql<boolean>`${sql.ref(column)} like all (${patterns}::text[])`;
  if ((words[0] ?? '').length < SHORTEST_INDEXED) return everyWord;
  // The index serves a single pattern but not "like all", so the longest word is named twice.
  return sql<boolean>`(${sql.ref(column)} like ${patterns[0]} and ${everyWord})`;
}
