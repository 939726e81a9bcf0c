import type { Post } from '@coursemate/contract';
import { sql } from 'kysely';
import { visiblePosts } from '../../access/posts.ts';
import type { Context } from '../../platform/context.ts';
import { notFound } from '../../platform/problem.ts';
import { requireRelation } from '../profiles/index.ts';
import { NO_POSITION_YET, postPages, postPresenter, presentPostPage } from './present.ts';

function selectPosts({ db }: Context, viewerId: string) {
  return db.selectFrom(visiblePosts(viewerId).as('post')).selectAll();
}

export async function requirePostRow(context: Context, viewerId: string, id: string) {
  const row = await selectPosts(context, viewerId).where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound('post');
  return row;
}

export async function requirePost(context: Context, viewerId: string, id: string): Promise<Post> {
  const row = await requirePostRow(context, viewerId, id);
  return (await postPresenter(context, viewerId, [row]))(row);
}

export async function listUserPosts(
  context: Context,
  viewerId: string,
  authorId: string,
  cursor?: string,
) {
  const before = postPages.read(cursor) ?? NO_POSITION_YET;
  await requireRelation(context, viewerId, authorId);
  const rows = await selectPosts(context, viewerId)
    .where('author_id', '=', authorId)
    .where('position', '<', before)
    .orderBy('position', 'desc')
    .limit(sql.lit(postPages.limit))
    .execute();
  return presentPostPage(context, viewerId, rows);
}
