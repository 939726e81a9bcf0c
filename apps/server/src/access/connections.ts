import { CONNECTION_REQUESTS, type Relation } from '@coursemate/contract';
import { sql } from 'kysely';
import { DAY, earlier } from '../platform/clock.ts';
import { groupsOf, membersOf } from './groups.ts';
import type { UserRef } from './viewer.ts';

/** Matches a table that keeps one row per pair of students, the lower id first. */
export function isPair(table: string, one: UserRef, other: UserRef) {
  return sql<boolean>`(
    ${sql.ref(`${table}.low_id`)} = least(${one}::uuid, ${other}::uuid)
    and ${sql.ref(`${table}.high_id`)} = greatest(${one}::uuid, ${other}::uuid)
  )`;
}

export function pairColumns(one: string, other: string) {
  return one < other ? { low_id: one, high_id: other } : { low_id: other, high_id: one };
}

export function areConnected(one: UserRef, other: UserRef) {
  return sql<boolean>`exists (
    select from connections pair where ${isPair('pair', one, other)} and pair.status = 'accepted'
  )`;
}

export function connectionsOf(user: UserRef) {
  return sql<{ id: string }>`(
    select high_id as id from connections where low_id = ${user} and status = 'accepted'
    union all
    select low_id from connections where high_id = ${user} and status = 'accepted'
  )`;
}

/** Requests from before this have lapsed, answered or not, so that a lapse betrays no decline. */
export function requestCutoff(now: Date): Date {
  return earlier(now, CONNECTION_REQUESTS.lifeDays * DAY);
}

/**
 * At 16 or 17 a student is recommended to, and takes requests from, only their own institution and
 * their approval groups. `student` is the alias of a row of users.
 */
export function isOpenTo(student: string, other: UserRef) {
  const column = (name: string) => sql.ref(`${student}.${name}`);
  return sql<boolean>`(
    ${column('age_band')} = '18+'
    or ${column('institution_id')} = (select institution_id from users where id = ${other})
    or ${column('id')} in (
      select fellow.id from ${groupsOf(other)} shared
      join groups g on g.id = shared.id and g.visibility = 'approval',
      lateral ${membersOf(sql.ref('g.id'))} fellow
    )
  )`;
}

function takesRequestsFrom(addressee: UserRef, requester: UserRef) {
  return sql<boolean>`exists (
    select from users addressee where addressee.id = ${addressee} and ${isOpenTo('addressee', requester)}
  )`;
}

/**
 * Connections and requests as the viewer knows them. A request that was declined, or that its
 * addressee may not take, still looks sent: anything else would reveal a decline or an age.
 */
export function visibleRelations(viewer: UserRef, now: Date) {
  return sql<{ user_id: string; relation: Relation; since: Date }>`(
    select c.user_id, coalesce(c.accepted_at, c.requested_at) as since,
      case
        when c.status = 'accepted' then 'connected'
        when c.requester_id = ${viewer} then 'sent'
        else 'received'
      end as relation
    from (
      select high_id as user_id, * from connections where low_id = ${viewer}
      union all
      select low_id, * from connections where high_id = ${viewer}
    ) c
    where c.status = 'accepted' or (
      c.requested_at > ${requestCutoff(now)} and (
        c.requester_id = ${viewer}
        or (c.status = 'pending' and ${takesRequestsFrom(viewer, sql.ref('c.user_id'))})
      )
    )
  )`;
}

export function relationTo(viewer: UserRef, other: UserRef, now: Date) {
  return sql<Relation>`case when ${viewer}::uuid = ${other} then 'self' else coalesce(
    (select relation from ${visibleRelations(viewer, now)} r where r.user_id = ${other}), 'none'
  ) end`;
}
