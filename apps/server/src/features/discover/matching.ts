import { RECOMMENDATIONS_SHOWN } from '@coursemate/contract';
import { sql } from 'kysely';
import { isOpenTo, requestCutoff } from '../../access/connections.ts';
import { visibleUsers, type VisibleUser } from '../../access/users.ts';
import type { Context } from '../../platform/context.ts';

export type MatchProfile = Pick<
  VisibleUser,
  'id' | 'interests' | 'interest_bits' | 'goals' | 'goal_bits' | 'course_key' | 'level'
>;

/** Spares, so that connecting with or dismissing a few needs no new search. */
const KEPT = RECOMMENDATIONS_SHOWN * 3;

/** Visible students whom the viewer has not dismissed, asked, been asked by or connected with. */
export function candidatesFor(viewerId: string, now: Date) {
  return sql<VisibleUser>`(
    select * from ${visibleUsers(viewerId)} student
    where student.id <> ${viewerId} and ${isOpenTo('student', viewerId)} and (student.id in (
      select candidate_id from dismissals where user_id = ${viewerId}
      union all
      select case when low_id = ${viewerId} then high_id else low_id end from connections
      where (low_id = ${viewerId} or high_id = ${viewerId})
        and (status = 'accepted' or requested_at > ${requestCutoff(now)})
    )) is not true
  )`;
}

const sharedBits = (column: string, bits: string | null) =>
  sql`bit_count(${sql.ref(column)} & ${bits}::bit(128))`;

function jaccard(column: string, bits: string | null) {
  return sql`(${sharedBits(column, bits)}::float8 / bit_count(${sql.ref(column)} | ${bits}::bit(128)))`;
}

function findBest({ db, clock }: Context, me: MatchProfile, among: 'the likely' | 'everyone') {
  const isLikely = sql<boolean>`(
    ${sharedBits('interest_bits', me.interest_bits)} > 1 or ${sharedBits('goal_bits', me.goal_bits)} > 0
  )`;
  const score = sql<number>`
    0.5 * ${jaccard('interest_bits', me.interest_bits)} + 0.3 * ${jaccard('goal_bits', me.goal_bits)}
    + 0.1::float8 * (course_key = ${me.course_key})::int + 0.1::float8 * (level = ${me.level})::int`;
  const ranked = db
    .selectFrom(candidatesFor(me.id, clock.now()).as('candidate'))
    .select(['id', score.as('score')])
    .where(among === 'everyone' ? sql<boolean>`true` : isLikely)
    .orderBy('score', 'desc')
    .orderBy('id')
    .limit(sql.lit(KEPT));
  // Tags are read afterwards, since the sort would copy everyone's.
  return db
    .selectFrom(ranked.as('best'))
    .innerJoin('users', 'users.id', 'best.id')
    .select(['best.id', 'score', 'interests', 'goals'])
    .execute();
}

/**
 * The best matches, exactly. Those who share a goal or two interests are scored first. Everyone else
 * is scored only if too few of them beat the best that anyone else could do, as on a small campus.
 */
export async function findMatches(context: Context, me: MatchProfile) {
  const bestOfTheRest = 0.5 * (1 / me.interests.length) + 0.1 + 0.1;
  const likely = await findBest(context, me, 'the likely');
  const certain = likely.filter(({ score }) => score > bestOfTheRest);
  const best =
    certain.length >= RECOMMENDATIONS_SHOWN ? certain : await findBest(context, me, 'everyone');
  return best.map(({ id, score, interests, goals }) => ({
    candidate_id: id,
    score,
    shared_tags: [
      ...me.interests.filter((tag) => interests.includes(tag)),
      ...me.goals.filter((tag) => goals.includes(tag)),
    ],
  }));
}
