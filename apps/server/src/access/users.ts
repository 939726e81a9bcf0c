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

export function noBlockBetween(one: UserRef, other: UserRef) {
  return sql<boolean>`(
    not exists (select from blocks where blocker_id = ${one} and blocked_id = ${other})
    and not exists (select from blocks where blocked_id = ${one} and blocker_id = ${other})
  )`;
}

/** Verified students who are not suspended, not leaving, and on neither side of a block. */
export function visibleUsers(viewer: UserRef) {
  return sql<VisibleUser>`(
    select u.*, coalesce(i.short_name, i.name) as school, i.name as institution_name
    from users u
    left join institutions i on i.id = u.institution_id
    where u.is_active and ${noBlockBetween(viewer, sql.ref('u.id'))}
  )`;
}
