import { foldForSearch, PAGE_SIZE } from '@coursemate/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import { relationTo } from '../../access/connections.ts';
import { visibleUsers } from '../../access/users.ts';
import type { Context } from '../../platform/context.ts';
import { keyset } from '../../platform/paging.ts';
import { presentRelatedPerson } from './present.ts';
import { PERSON_COLUMNS } from './queries.ts';

const RankNameAndId = z.tuple([z.int32(), z.string().regex(/^[\p{L}\p{N} ]*$/u), z.guid()]);
const pages = keyset(RankNameAndId, PAGE_SIZE.people);

/** As much of a name as a sort key or a cursor needs, however many letters folding made of it. */
export function searchNameOf(displayName: string): string {
  return Array.from(foldForSearch(displayName)).slice(0, 100).join('');
}

/**
 * Words match anywhere in a name, since Babatunde goes by Tunde. Folding leaves only letters and
 * digits, so nothing typed can act as a wildcard.
 */
export async function searchPeople(
  context: Context,
  viewerId: string,
  text: string,
  cursor?: string,
) {
  const after = pages.read(cursor);
  const phrase = foldForSearch(text);
  if (text && !phrase) return { items: [], nextCursor: null };

  const words = phrase.split(' ').toSorted((a, b) => b.length - a.length);
  const patterns = words.map((word) => `%${word}%`);
  const atMySchool = sql<boolean>`
    person.institution_id = (select institution_id from users where id = ${viewerId})`;
  // The index serves a single pattern but not "like all", so the longest word is named twice.
  const matches = sql<boolean>`
    person.search_name like ${patterns[0]} and person.search_name like all (${patterns}::text[])`;
  const rank = phrase
    ? sql<number>`(
        (not ${atMySchool})::int * 2 + (' ' || person.search_name not like ${`% ${phrase}%`})::int
      )`
    : sql<number>`0::int`;

  const rows = await context.db
    .selectFrom(visibleUsers(viewerId).as('person'))
    .select([...PERSON_COLUMNS, 'person.search_name', rank.as('rank')])
    .select(relationTo(viewerId, sql.ref('person.id'), context.clock.now()).as('relation'))
    .where('person.id', '<>', viewerId)
    .where(phrase ? matches : atMySchool)
    .$if(after !== undefined, (query) =>
      query.where(
        sql<boolean>`(${rank}, person.search_name, person.id) > (${sql.join(after ?? [])})`,
      ),
    )
    .orderBy('rank')
    .orderBy('person.search_name')
    .orderBy('person.id')
    .limit(sql.lit(pages.limit))
    .execute();
  return pages.page(rows, (row) => [row.rank, row.search_name, row.id], presentRelatedPerson);
}
