import { sql, type Expression } from 'kysely';
import { connectionsOf } from '../../access/connections.ts';
import { visiblePosts, type VisiblePost } from '../../access/posts.ts';
import type { Context } from '../../platform/context.ts';
import { postPages } from '../posts/index.ts';

/** How many of everyone's newest posts are read before asking each source costs less. */
export const RECENT_WINDOW = 3000;

const limit = sql.lit(postPages.limit);

/** Checks one candidate at a time, so that a sorted list is read only as far as the page needs. */
function visibleAt(viewer: string, position: Expression<number>) {
  return sql`lateral (select * from ${visiblePosts(viewer)} v where v.position = ${position} limit 1)`;
}

/** A busy network fills its page from one short walk back through everyone's posts. */
function recentPosts(viewer: string, before: number) {
  return sql`
    select post.* from (
      select position from posts
      where position < ${before} and position >= (select position from window_start)
        -- "is true" keeps this a hash lookup during the walk, instead of a join.
        and (author_id in (select id from sources)) is true
      order by position desc offset 0
    ) candidate, ${visibleAt(viewer, sql.ref('candidate.position'))} post
    order by candidate.position desc limit ${limit}`;
}

/**
 * A quiet network asks each source for its newest older post. A page's worth of those that are
 * visible marks a floor, and only the sources that reach above the floor can be on the page.
 */
function olderPosts(viewer: string) {
  return sql`
    with heads as materialized (
      select sources.id, head.position from sources, lateral (
        select position from posts
        where author_id = sources.id and position < (select position from window_start)
        order by position desc limit 1
      ) head
    ), floor as materialized (
      select coalesce((
        select head.position
        from (select position from heads order by position desc offset 0) head,
          ${visibleAt(viewer, sql.ref('head.position'))} post
        order by head.position desc offset ${limit} - 1 limit 1
      ), 0) as position
    )
    select post.* from heads, floor, lateral (
      select * from ${visiblePosts(viewer)} v
      where v.author_id = heads.id and v.position between floor.position and heads.position
      order by v.position desc limit ${limit}
    ) post
    where heads.position >= floor.position`;
}

/** The newest visible posts by the viewer and their connections, from before a position. */
export async function loadNetworkPosts({ db }: Context, viewer: string, before: number) {
  const { rows } = await sql<VisiblePost>`
    with sources as materialized (
      select id from ${connectionsOf(viewer)} connection union all select ${viewer}::uuid
    ), window_start as materialized (
      select least(${before}, max(position) + 1) - ${sql.lit(RECENT_WINDOW)} as position from posts
    ), recent as materialized (${recentPosts(viewer, before)})
    select * from recent
    union all
    select * from (${olderPosts(viewer)}) older where (select count(*) from recent) < ${limit}
    order by position desc limit ${limit}
  `.execute(db);
  return rows;
}
