import type { Page } from '@coursemate/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import { fieldProblem } from './problem.ts';

/** Paging by the sort key of the last row seen, which callers hold as an opaque cursor. */
export function keyset<Key>(schema: z.ZodType<Key>, size: number) {
  return {
    /** One row more than a page, which shows whether another page follows. */
    limit: size + 1,

    read(cursor: string | undefined): Key | undefined {
      if (cursor === undefined) return undefined;
      try {
        return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
      } catch {
        throw fieldProblem('cursor', 'That cursor is not valid. Load the list again.');
      }
    },

    page<Row, Item>(
      rows: Row[],
      keyOf: (row: Row) => Key,
      present: (row: Row) => Item,
    ): Page<Item> {
      const last = rows.length > size ? rows[size - 1] : undefined;
      return {
        items: rows.slice(0, size).map((row) => present(row)),
        nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
      };
    },
  };
}

/** Milliseconds since 1970, then the id that breaks ties. */
export const TimeAndId = z.tuple([z.int().min(0).max(1e14), z.guid()]);

type TimeAndId = z.infer<typeof TimeAndId>;

const follows = (operator: '<' | '>') => (time: string, id: string, key: TimeAndId | undefined) =>
  key
    ? sql<boolean>`(${sql.ref(time)}, ${sql.ref(id)}) ${sql.raw(operator)} (${new Date(key[0])}, ${key[1]})`
    : sql<boolean>`true`;

/** The rows that follow a cursor in a list sorted newest first. */
export const isBefore = follows('<');

/** The same, for a list sorted oldest first. */
export const isAfter = follows('>');

/** For search results: a rank, a folded name, then the id that breaks ties. */
export const RankNameAndId = z.tuple([z.int32(), z.string().regex(/^[\p{L}\p{N} ]*$/u), z.guid()]);
