import type { NewPost } from '@coursemate/contract';
import { v7 as uuidv7 } from 'uuid';
import { transact, type Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { attachMedia, deleteAttachedMedia } from './attached-media.ts';
import { lockPost } from './lock.ts';
import { createPoll } from './polls.ts';
import { createQuiz } from './quizzes.ts';

export function createPost(context: Context, authorId: string, post: NewPost): Promise<string> {
  const id = uuidv7();
  const { type, text, audience, mediaIds, altTexts, poll, quiz } = post;
  return transact(context, async (tx) => {
    await tx.db
      .insertInto('posts')
      .values({ id, author_id: authorId, type, text, audience, created_at: tx.clock.now() })
      .execute();
    if (mediaIds?.length) await attachMedia(tx, { id, authorId }, mediaIds, altTexts);
    if (poll) await createPoll(tx, id, poll);
    if (quiz) await createQuiz(tx, id, quiz);
    return id;
  });
}

export function deletePost(context: Context, viewerId: string, id: string): Promise<void> {
  return transact(context, async (tx) => {
    const post = await lockPost(tx, viewerId, id);
    if (post.author_id !== viewerId)
      throw new Problem('not_allowed', 'You can only delete your own posts.');
    await deleteAttachedMedia(tx, id);
    await tx.db.deleteFrom('posts').where('id', '=', id).execute();
  });
}
