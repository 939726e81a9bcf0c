import { sql } from 'kysely';
import type { Row } from '../platform/database/tables.ts';
import { areConnected } from './connections.ts';
import { passesModeration } from './moderation.ts';
import { visibleUsers, type VisibleUser } from './users.ts';
import type { UserRef } from './viewer.ts';

export type VisiblePost = Row<'posts'> &
  Pick<VisibleUser, 'display_name' | 'school' | 'course_name' | 'level' | 'is_sample'>;

/** Each post that the viewer may see, with its author's byline. */
export function visiblePosts(viewer: UserRef) {
  return sql<VisiblePost>`(
    select p.*, author.display_name, author.school, author.course_name, author.level,
      author.is_sample
    from posts p
    join ${visibleUsers(viewer)} author on author.id = p.author_id
    where ${passesModeration('p', 'author_id', viewer)} and (
      p.audience = 'public'
      or p.author_id = ${viewer}
      or ${areConnected(viewer, sql.ref('p.author_id'))}
    )
  )`;
}
