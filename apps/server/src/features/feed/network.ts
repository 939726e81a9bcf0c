import { sql, type Expression } from 'kysely';
import { connectionsOf } from '../../access/connections.ts';
import { groupsOf } from '../../access/groups.ts';
import { visiblePosts } from '../../access/posts.ts';
import type { Context } from '../../platform/context.ts';
import { statement } from '../../platform/database/statement.ts';
import { postPages, wholePostColumns, type WholePost } from '../posts/index.ts';

/** How many of everyone's newest posts are read before asking each source costs less. */
export const RECENT_WINDOW = 4000;

const PAGE = { viewer: 'uuid', before: 'bigint' } as const;
const limit = sql.lit(postPages.limit);

function sourcesOf(viewer: Expression<string>) {
  return sql`(select id from ${connectionsOf(viewer)} connection union all select id from ${groupsOf(viewer)} mine union all select ${viewer})`;
}

/** Checks one candidate at a time, so that a sorted list is read only as far as the page needs. */
function visibleAt(viewer: Expression<string>, position: Expression<number>) {
  return sql`lateral (select * from ${visiblePosts(viewer)} v where v.position = ${position} limit 1)`;
}

/** A busy network fills its page from one short walk back through everyone's posts. */
const walkRecentPosts = statement(
  PAGE,
  ({ viewer, before }) => sql<WholePost>`
    select ${wholePostColumns(viewer)} from (
      select position from posts
      where position < ${before}
        and position >= (select least(${before}, max(position) + 1) - ${sql.lit(RECENT_WINDOW)} from posts)
        -- "is true" keeps this a hash lookup during the walk, instead of a join.
        and (source_id in ${sourcesOf(viewer)}) is true
      order by position desc offset 0
    ) candidate, ${visibleAt(viewer, sql.ref('candidate.position'))} post
    order by candidate.position desc limit ${limit}`,
);

/**
 * A quiet network asks each source for its newest post. A page's worth of those that are visible
 * marks a floor, and only the sources that reach above the floor can be on the page.
 */
const mergeSources = statement(
  PAGE,
  ({ viewer, before }) => sql<WholePost>`
    with heads as materialized (
      select source.id, head.position from ${sourcesOf(viewer)} source, lateral (
        select position from posts where source_id = source.id and position < ${before}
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
    select ${wholePostColumns(viewer)} from heads, floor, lateral (
      select * from ${visiblePosts(viewer)} v
      where v.source_id = heads.id and v.position between floor.position and heads.position
      order by v.position desc limit ${limit}
    ) post
    where heads.position >= floor.position
    order by post.position desc limit ${limit}`,
);

/** The newest visible posts of the viewer, their connections and their groups, from before a position. */
export async function loadNetworkPosts({ db }: Context, viewer: string, before: number) {
  const recent = await walkRecentPosts(db, { viewer, before });
  return recent.length === postPages.limit ? recent : mergeSources(db, { viewer, before });
}
