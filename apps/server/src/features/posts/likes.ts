import type { Likes } from '@coursemate/contract';
import { transact, type Context } from '../../platform/context.ts';
import { lockPost } from './lock.ts';

/** Sets or unsets, never toggles, so that a repeat changes nothing. */
export function setLike(
  context: Context,
  userId: string,
  postId: string,
  liked: boolean,
): Promise<Likes> {
  const like = { post_id: postId, user_id: userId };
  return transact(context, async (tx) => {
    const { like_count } = await lockPost(tx, userId, postId);
    const change = liked
      ? tx.db
          .insertInto('likes')
          .values(like)
          .onConflict((conflict) => conflict.doNothing())
          .returning('post_id')
      : tx.db
          .deleteFrom('likes')
          .where((where) => where.and(like))
          .returning('post_id');
    const changed = (await change.execute()).length;
    return { liked, likeCount: like_count + (liked ? changed : -changed) };
  });
}
