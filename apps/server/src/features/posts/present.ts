import { PAGE_SIZE, type Page, type Post } from '@coursemate/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import { isAdmin } from '../../access/groups.ts';
import { visibleComments, type VisiblePost } from '../../access/posts.ts';
import type { Context } from '../../platform/context.ts';
import { isAnyOf } from '../../platform/database/expressions.ts';
import { keyset } from '../../platform/paging.ts';
import { presentPerson } from '../profiles/index.ts';
import { loadAttachedMedia } from './attached-media.ts';
import { loadPolls } from './polls.ts';
import { loadQuizzes } from './quizzes.ts';

/** Posts page by `position`, the order in which they were made. */
export const postPages = keyset(z.int().min(0), PAGE_SIZE.posts);

/** Where a first page begins. */
export const NO_POSITION_YET = Number.MAX_SAFE_INTEGER;

/** Whether the viewer liked each post, and how many of its comments they can see. */
async function loadReactions({ db }: Context, viewerId: string, postIds: string[]) {
  const { rows } = await sql<{ id: string; liked: boolean; comment_count: number }>`
    select asked.id,
      exists (select from likes where post_id = asked.id and user_id = ${viewerId}) as liked,
      (select count(*) from ${visibleComments(viewerId)} c where c.post_id = asked.id) as comment_count
    from unnest(${postIds}::uuid[]) as asked (id)
  `.execute(db);
  return new Map(rows.map((row) => [row.id, row]));
}

async function loadGroups({ db }: Context, viewerId: string, postIds: string[]) {
  const rows = await db
    .selectFrom('posts')
    .innerJoin('groups', 'groups.id', 'posts.group_id')
    .select([
      'posts.id as postId',
      'groups.id',
      'groups.name',
      isAdmin(viewerId, sql.ref('groups.id')).as('isAdmin'),
    ])
    .where(isAnyOf('posts.id', postIds))
    .execute();
  return new Map(rows.map(({ postId, ...group }) => [postId, group]));
}

/** Loads what the posts hold, with one query for each kind of part that any of them has. */
export async function postPresenter(context: Context, viewerId: string, rows: VisiblePost[]) {
  function forPosts<Part>(
    which: (row: VisiblePost) => boolean,
    load: (ids: string[]) => Promise<Part>,
  ) {
    const ids = rows.filter(which).map(({ id }) => id);
    return ids.length > 0 ? load(ids) : Promise.resolve(undefined);
  }
  const [groups, media, polls, quizzes, reactions] = await Promise.all([
    forPosts(
      ({ group_id }) => group_id !== null,
      (ids) => loadGroups(context, viewerId, ids),
    ),
    forPosts(
      ({ type }) => type === 'media',
      (ids) => loadAttachedMedia(context, ids),
    ),
    forPosts(
      ({ type }) => type === 'poll',
      (ids) => loadPolls(context, viewerId, ids),
    ),
    forPosts(
      ({ type }) => type === 'quiz',
      (ids) => loadQuizzes(context, viewerId, ids),
    ),
    forPosts(
      (row) => row.like_count + row.comment_count > 0,
      (ids) => loadReactions(context, viewerId, ids),
    ),
  ]);

  return (row: VisiblePost): Post => ({
    id: row.id,
    author: presentPerson(row.author_id, row),
    type: row.type,
    text: row.text,
    audience: row.audience,
    group: groups?.get(row.id),
    media: media?.get(row.id) ?? [],
    poll: polls?.get(row.id),
    quiz: quizzes?.get(row.id),
    liked: reactions?.get(row.id)?.liked ?? false,
    likeCount: row.like_count,
    commentCount: reactions?.get(row.id)?.comment_count ?? 0,
    createdAt: row.created_at.toISOString(),
  });
}

export async function presentPostPage(
  context: Context,
  viewerId: string,
  rows: VisiblePost[],
): Promise<Page<Post>> {
  return postPages.page(rows, (row) => row.position, await postPresenter(context, viewerId, rows));
}
