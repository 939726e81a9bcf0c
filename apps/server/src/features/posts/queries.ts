import type { Post } from '@coursemate/contract';
import { sql } from 'kysely';
import { visiblePosts } from '../../access/posts.ts';
import type { Sight } from '../../access/users.ts';
import type { Context } from '../../platform/context.ts';
import { notFound } from '../../platform/problem.ts';
import { requireMember } from '../groups/index.ts';
import { requireRelation } from '../profiles/index.ts';
import { NO_POSITION_YET, postPages, postPresenter, presentPostPage } from './present.ts';

function selectPosts({ db }: Context, viewerId: string, sight?: Sight) {
  return db.selectFrom(visiblePosts(viewerId, sight).as('post')).selectAll();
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

async function listFrom(
  context: Context,
  viewerId: string,
  source: { id: string; sight?: Sight },
  before: number,
) {
  const rows = await selectPosts(context, viewerId, source.sight)
    .where('source_id', '=', source.id)
    .where('position', '<', before)
    .orderBy('position', 'desc')
    .limit(sql.lit(postPages.limit))
    .execute();
  return presentPostPage(context, viewerId, rows);
}

/** What a student wrote in groups stays in those groups. */
export async function listUserPosts(
  context: Context,
  viewerId: string,
  id: string,
  cursor?: string,
) {
  const before = postPages.read(cursor) ?? NO_POSITION_YET;
  await requireRelation(context, viewerId, id);
  return listFrom(context, viewerId, { id }, before);
}

export async function listGroupPosts(
  context: Context,
  viewerId: string,
  id: string,
  cursor?: string,
) {
  const before = postPages.read(cursor) ?? NO_POSITION_YET;
  const sight = await requireMember(context, viewerId, id);
  return listFrom(context, viewerId, { id, sight }, before);
}
