import { foldForSearch, PAGE_SIZE } from '@coursemate/contract';
import { sql } from 'kysely';
import type * as z from 'zod';
import { relationTo } from '../../access/connections.ts';
import { visibleUsers } from '../../access/users.ts';
import type { Context } from '../../platform/context.ts';
import { holdsEveryWord } from '../../platform/database/expressions.ts';
import { keyset, RankNameAndId } from '../../platform/paging.ts';
import { presentRelatedPerson } from './present.ts';
import { PERSON_COLUMNS } from './queries.ts';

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

/** Ranks 0 and 1 are at my school. Within each pair, a match at the start of a word comes first. */
const MY_SCHOOL = 0;
const ELSEWHERE = 2;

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
    .$if(phrase !== '', (query) => query.where(holdsEveryWord('person.search_name', phrase)))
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
