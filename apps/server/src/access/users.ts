import { sql } from 'kysely';
import type { Row } from '../platform/database/tables.ts';
import type { UserRef } from './viewer.ts';

type ProfileColumn =
  | 'display_name'
  | 'search_name'
  | 'institution_id'
  | 'faculty'
  | 'course_name'
  | 'level';

/** A verified student's profile is complete, which a constraint guarantees. */
export type VisibleUser = Omit<Row<'users'>, ProfileColumn> & {
  [Column in ProfileColumn]: NonNullable<Row<'users'>[Column]>;
} & { school: string; institution_name: string };

/** What is shown of a student beside something that they wrote. */
export type Byline = Pick<
  VisibleUser,
  'display_name' | 'photo_id' | 'school' | 'course_name' | 'level' | 'is_sample'
>;
export const AUTHOR_BYLINE = sql`author.display_name, author.photo_id, author.school,
  author.course_name, author.level, author.is_sample`;

/** Written as a list, which PostgreSQL reads once for a query instead of probing for each row. */
export function noBlockBetween(viewer: UserRef, other: UserRef) {
  return sql<boolean>`(${other} in (
    select blocked_id from blocks where blocker_id = ${viewer}
    union all
    select blocker_id from blocks where blocked_id = ${viewer}
  )) is not true`;
}

/** Verified students who are not suspended, not leaving, and on neither side of a block. */
export function visibleUsers(viewer: UserRef) {
  // Unlike a join, these are looked up only for the rows that survive a sort and a limit.
  return sql<VisibleUser>`(
    select u.*,
      (select coalesce(short_name, name) from institutions where id = u.institution_id) as school,
      (select name from institutions where id = u.institution_id) as institution_name
    from users u
    where u.is_active and ${noBlockBetween(viewer, sql.ref('u.id'))}
  )`;
}
