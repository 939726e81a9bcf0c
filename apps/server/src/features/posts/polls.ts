import { randomUUID } from 'node:crypto';
import type { NewPoll, Poll } from '@coursemate/contract';
import { sql, type Expression } from 'kysely';
import type { UserRef } from '../../access/viewer.ts';
import { DAY, later } from '../../platform/clock.ts';
import { transact, type Context } from '../../platform/context.ts';
import { fieldProblem, notFound, Problem } from '../../platform/problem.ts';
import { lockPost } from './lock.ts';
import { percentages } from './percentages.ts';

export async function createPoll(
  { db, clock }: Context,
  post_id: string,
  poll: NewPoll,
): Promise<void> {
  const closes_at = later(clock.now(), poll.durationDays * DAY);
  await db.insertInto('polls').values({ post_id, closes_at }).execute();
  await db
    .insertInto('poll_options')
    .values(poll.options.map((label, index) => ({ id: randomUUID(), post_id, index, label })))
    .execute();
}

export interface StoredPoll {
  closes_at: string;
  my_option_id: string | null;
  options: { id: string; label: string; votes: number }[];
}

export function pollOf(viewer: UserRef, post: string | Expression<string>) {
  return sql<StoredPoll | null>`(
    select json_build_object(
      'closes_at', closes_at,
      'my_option_id', (select option_id from poll_votes where post_id = ${post} and user_id = ${viewer}),
      'options', (select json_agg(option order by index) from poll_options option where post_id = ${post})
    ) from polls where post_id = ${post}
  )`;
}

const hasClosed = (poll: StoredPoll, now: Date) => new Date(poll.closes_at) <= now;

/** Tallies reach only the author, those who voted, and everyone after closing. */
export function presentPoll(poll: StoredPoll, now: Date, isAuthor: boolean): Poll {
  const isClosed = hasClosed(poll, now);
  const showsTally = isClosed || poll.my_option_id !== null || isAuthor;
  const percents = percentages(poll.options.map(({ votes }) => votes));
  return {
    options: poll.options.map(({ id, label, votes }, index) =>
      showsTally ? { id, label, votes, percent: percents[index] } : { id, label },
    ),
    closesAt: new Date(poll.closes_at).toISOString(),
    isClosed,
    myOptionId: poll.my_option_id ?? undefined,
  };
}

export function vote(
  context: Context,
  userId: string,
  postId: string,
  optionId: string,
): Promise<void> {
  return transact(context, async (tx) => {
    await lockPost(tx, userId, postId);
    const { poll } = await tx.db
      .selectNoFrom(pollOf(userId, postId).as('poll'))
      .executeTakeFirstOrThrow();
    if (!poll) throw notFound('poll');
    if (poll.my_option_id) throw new Problem('conflict', 'You have already voted in this poll.');
    if (hasClosed(poll, tx.clock.now())) throw new Problem('conflict', 'This poll has closed.');
    if (!poll.options.some(({ id }) => id === optionId)) {
      throw fieldProblem('optionId', "Choose one of this poll's options.");
    }
    await tx.db
      .insertInto('poll_votes')
      .values({ post_id: postId, user_id: userId, option_id: optionId })
      .execute();
  });
}
