import { randomUUID } from 'node:crypto';
import type { NewPoll, Poll } from '@coursemate/contract';
import { DAY, later } from '../../platform/clock.ts';
import { transact, type Context } from '../../platform/context.ts';
import { isAnyOf } from '../../platform/database/expressions.ts';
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

/** Tallies reach only the author, those who voted, and everyone after closing. */
export async function loadPolls({ db, clock }: Context, viewerId: string, postIds: string[]) {
  const rows = await db
    .selectFrom('polls')
    .innerJoin('posts', 'posts.id', 'polls.post_id')
    .innerJoin('poll_options as option', 'option.post_id', 'polls.post_id')
    .leftJoin('poll_votes as mine', (join) =>
      join.onRef('mine.post_id', '=', 'polls.post_id').on('mine.user_id', '=', viewerId),
    )
    .select([
      'polls.post_id',
      'closes_at',
      'author_id',
      'option.id',
      'label',
      'votes',
      'mine.option_id',
    ])
    .where(isAnyOf('polls.post_id', postIds))
    .orderBy('option.index')
    .execute();

  const polls = new Map<string, Poll>();
  for (const [postId, options] of Map.groupBy(rows, (row) => row.post_id)) {
    const [poll] = options;
    if (!poll) continue;
    const isClosed = poll.closes_at <= clock.now();
    const showsTally = isClosed || poll.option_id !== null || poll.author_id === viewerId;
    const percents = percentages(options.map(({ votes }) => votes));
    polls.set(postId, {
      options: options.map(({ id, label, votes }, index) =>
        showsTally ? { id, label, votes, percent: percents[index] } : { id, label },
      ),
      closesAt: poll.closes_at.toISOString(),
      isClosed,
      myOptionId: poll.option_id ?? undefined,
    });
  }
  return polls;
}

export function vote(
  context: Context,
  userId: string,
  postId: string,
  optionId: string,
): Promise<void> {
  return transact(context, async (tx) => {
    await lockPost(tx, userId, postId);
    const poll = (await loadPolls(tx, userId, [postId])).get(postId);
    if (!poll) throw notFound('poll');
    if (poll.myOptionId) throw new Problem('conflict', 'You have already voted in this poll.');
    if (poll.isClosed) throw new Problem('conflict', 'This poll has closed.');
    if (!poll.options.some(({ id }) => id === optionId)) {
      throw fieldProblem('optionId', "Choose one of this poll's options.");
    }
    await tx.db
      .insertInto('poll_votes')
      .values({ post_id: postId, user_id: userId, option_id: optionId })
      .execute();
  });
}
