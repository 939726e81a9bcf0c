import { foldForSearch, InstitutionType, type Institution } from '@coursemate/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import listed from '../../../data/institutions.json' with { type: 'json' };
import type { Context } from '../../platform/context.ts';
import type { Row } from '../../platform/database/tables.ts';
import { keyset } from '../../platform/paging.ts';

const pages = keyset(z.int32().min(0), 30);

/** Adds the shipped institutions that the database lacks, and leaves the rest as they are. */
export async function importInstitutions({ db }: Context): Promise<void> {
  const rows = listed.map((entry): Row<'institutions'> => {
    const names = [entry.name, entry.shortName ?? [], entry.aliases ?? []]
      .flat()
      .map(foldForSearch);
    return {
      id: entry.id,
      name: entry.name,
      short_name: entry.shortName ?? null,
      aliases: entry.aliases ?? [],
      type: InstitutionType.parse(entry.type),
      category: entry.category,
      state: entry.state,
      email_domains: entry.emailDomains,
      unconfirmed_domains: entry.unconfirmedDomains ?? [],
      search_names: names,
      search_text: ` ${foldForSearch([...names, entry.state, ...entry.emailDomains].join(' '))}`,
    };
  });
  await sql`
    insert into institutions
    select * from json_populate_recordset(null::institutions, ${JSON.stringify(rows)}::text::json)
    on conflict (id) do nothing
  `.execute(db);
}

function presentInstitution(row: Row<'institutions'>): Institution {
  const { id, name, type, state } = row;
  return { id, name, shortName: row.short_name, type, state, emailDomains: row.email_domains };
}

export async function findInstitution({ db }: Context, id: string) {
  const row = await db
    .selectFrom('institutions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row && presentInstitution(row);
}

/** Every word typed must begin a word of a name, the state or a domain. Whole names lead, then short ones. */
export async function searchInstitutions({ db }: Context, text: string, cursor?: string) {
  const phrase = foldForSearch(text);
  const wordStarts = phrase.split(' ').map((word) => `% ${word}%`);
  const offset = pages.read(cursor) ?? 0;
  const rows = await db
    .selectFrom('institutions')
    .selectAll()
    .where(sql<boolean>`search_text like all (${wordStarts}::text[])`)
    .orderBy(sql`${phrase} = any (search_names)`, 'desc')
    .orderBy(sql`' ' || search_names[1] like all (${wordStarts}::text[])`, 'desc')
    .orderBy(sql`array_position(array['university', 'polytechnic', 'college'], type)`)
    .orderBy(phrase ? sql`length(name)` : sql`name`)
    .orderBy('id')
    .offset(offset)
    .limit(pages.limit)
    .execute();
  return pages.page(rows, (last) => offset + rows.indexOf(last) + 1, presentInstitution);
}
