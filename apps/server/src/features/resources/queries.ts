import { PAGE_SIZE, type Resource } from '@coursemate/contract';
import { sql, type InferResult } from 'kysely';
import { visibleResources } from '../../access/groups.ts';
import type { Sight } from '../../access/users.ts';
import type { Context } from '../../platform/context.ts';
import { isBefore, keyset, TimeAndId } from '../../platform/paging.ts';
import { notFound } from '../../platform/problem.ts';
import { requireMember } from '../groups/index.ts';
import { presentMedia } from '../media/index.ts';
import { presentPerson } from '../profiles/index.ts';

const pages = keyset(TimeAndId, PAGE_SIZE.resources);

function selectResources({ db }: Context, viewerId: string, sight?: Sight) {
  return db
    .selectFrom(visibleResources(viewerId, sight).as('resource'))
    .innerJoin('media', 'media.id', 'resource.media_id')
    .selectAll('resource')
    .select(({ fn }) => fn.toJson('media').as('file'));
}

function presentResource(row: InferResult<ReturnType<typeof selectResources>>[number]): Resource {
  const file = presentMedia(row.file);
  const uploader = presentPerson(row.uploader_id, row);
  return {
    id: row.id,
    title: row.title,
    fileUrl: file.url,
    file,
    uploader,
    createdAt: row.created_at.toISOString(),
  };
}

export async function requireResource(
  context: Context,
  viewerId: string,
  id: string,
): Promise<Resource> {
  const row = await selectResources(context, viewerId)
    .where('resource.id', '=', id)
    .executeTakeFirst();
  if (!row) throw notFound('file');
  return presentResource(row);
}

export async function listResources(
  context: Context,
  viewerId: string,
  groupId: string,
  cursor?: string,
) {
  const before = pages.read(cursor);
  const sight = await requireMember(context, viewerId, groupId);
  const rows = await selectResources(context, viewerId, sight)
    .where('resource.group_id', '=', groupId)
    .where(isBefore('resource.created_at', 'resource.id', before))
    .orderBy('resource.created_at', 'desc')
    .orderBy('resource.id', 'desc')
    .limit(sql.lit(pages.limit))
    .execute();
  return pages.page(rows, (row) => [row.created_at.getTime(), row.id], presentResource);
}
