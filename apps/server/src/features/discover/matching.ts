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

/** The most that a student who shares no interest can score. */
const BEST_WITHOUT_INTERESTS = 0.5;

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

function jaccard(column: string, bits: string | null) {
  const [theirs, mine] = [sql.ref(column), sql`${bits}::bit(128)`];
  return sql`(bit_count(${theirs} & ${mine})::float8 / bit_count(${theirs} | ${mine}))`;
}

function findBest(
  { db, clock }: Context,
  me: MatchProfile,
  among: 'sharing an interest' | 'everyone',
) {
  const score = sql<number>`
    0.5 * ${jaccard('interest_bits', me.interest_bits)} + 0.3 * ${jaccard('goal_bits', me.goal_bits)}
    + 0.1::float8 * (course_key = ${me.course_key})::int + 0.1::float8 * (level = ${me.level})::int`;
  return db
    .selectFrom(candidatesFor(me.id, clock.now()).as('candidate'))
    .select(['id', 'interests', 'goals', score.as('score')])
    .where(
      among === 'everyone'
        ? sql<boolean>`true`
        : sql<boolean>`interests && ${me.interests}::text[]`,
    )
    .orderBy('score', 'desc')
    .orderBy('id')
    .limit(sql.lit(KEPT))
    .execute();
}

/**
 * The best matches, exactly. An index finds those who share an interest. Everyone else is scored
 * only if too few of them beat the best that anyone else could do, as on a small campus.
 */
export async function findMatches(context: Context, me: MatchProfile) {
  const sharing = await findBest(context, me, 'sharing an interest');
  const certain = sharing.filter(({ score }) => score > BEST_WITHOUT_INTERESTS);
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
