import { visiblePosts } from '../../access/posts.ts';
import type { Context } from '../../platform/context.ts';
import { notFound } from '../../platform/problem.ts';

/** A visible post, held so that it cannot be deleted under a like, a vote or a comment. */
export async function lockPost(tx: Context, viewerId: string, id: string) {
  const post = await tx.db
    .selectFrom('posts')
    .select(['author_id', 'like_count'])
    .where('id', '=', id)
    .where((where) =>
      where.exists(
        where
          .selectFrom(visiblePosts(viewerId).as('post'))
          .select('post.id')
          .where('post.id', '=', id),
      ),
    )
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!post) throw notFound('post');
  return post;
}
