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

interface Search {
  viewerId: string;
  phrase: string;
  after: z.infer<typeof RankNameAndId> | undefined;
}

/** As much of a name as a sort key or a cursor needs, however many letters folding made of it. */
export function searchNameOf(displayName: string): string {
  return Array.from(foldForSearch(displayName)).slice(0, 100).join('');
}

/** The index holds runs of three letters. For a shorter word it would be read from end to end. */
const SHORTEST_INDEXED = 3;

/** Ranks 0 and 1 are at my school. Within each pair, a match at the start of a word comes first. */
const MY_SCHOOL = 0;
const ELSEWHERE = 2;

/**
 * Words match anywhere in a name, since Babatunde goes by Tunde. Folding leaves only letters and
 * digits, so nothing typed can act as a wildcard.
 */
function nameMatches(phrase: string) {
  const words = phrase.split(' ').toSorted((a, b) => b.length - a.length);
  const patterns = words.map((word) => `%${word}%`);
  const everyWord = sql<boolean>`person.search_name like all (${patterns}::text[])`;
  if ((words[0] ?? '').length < SHORTEST_INDEXED) return everyWord;
  // The index serves a single pattern but not "like all", so the longest word is named twice.
  return sql<boolean>`person.search_name like ${patterns[0]} and ${everyWord}`;
}

function findPeople(
  { db, clock }: Context,
  { viewerId, phrase, after }: Search,
  place: typeof MY_SCHOOL | typeof ELSEWHERE,
) {
  const rank = phrase
    ? sql<number>`(${sql.lit(place)} + (' ' || person.search_name not like ${`% ${phrase}%`})::int)`
    : sql<number>`0::int`;
  const mySchool = sql<string>`(select institution_id from users where id = ${viewerId})`;
  return db
    .selectFrom(visibleUsers(viewerId).as('person'))
    .select([...PERSON_COLUMNS, 'person.search_name', rank.as('rank')])
    .select(relationTo(viewerId, sql.ref('person.id'), clock.now()).as('relation'))
    .where('person.id', '<>', viewerId)
    .where('person.institution_id', place === MY_SCHOOL ? '=' : '<>', mySchool)
    .$if(phrase !== '', (query) => query.where(nameMatches(phrase)))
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
}

/** The rest of the country is searched only when my own school does not fill the page. */
export async function searchPeople(
  context: Context,
  viewerId: string,
  text: string,
  cursor?: string,
) {
  const search = { viewerId, phrase: foldForSearch(text), after: pages.read(cursor) };
  if (text && !search.phrase) return { items: [], nextCursor: null };

  const rows = await findPeople(context, search, MY_SCHOOL);
  if (search.phrase && rows.length < pages.limit) {
    rows.push(...(await findPeople(context, search, ELSEWHERE)));
  }
  return pages.page(rows, (row) => [row.rank, row.search_name, row.id], presentRelatedPerson);
}
