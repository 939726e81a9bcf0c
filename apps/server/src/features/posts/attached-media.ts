import { TOO_MUCH_MEDIA, type MediaItem } from '@coursemate/contract';
import { isAnyOf } from '../../platform/database/expressions.ts';
import type { Context } from '../../platform/context.ts';
import { violates } from '../../platform/database/errors.ts';
import { fieldProblem } from '../../platform/problem.ts';
import { deleteMedia, presentMedia, requireOwnMedia } from '../media/index.ts';

export async function attachMedia(
  tx: Context,
  post: { id: string; authorId: string },
  ids: string[],
  altTexts: string[] = [],
): Promise<void> {
  const files = await requireOwnMedia(tx, post.authorId, {
    purpose: 'post',
    field: 'mediaIds',
    ids,
  });
  if (files.length > 1 && files.some(({ kind }) => kind === 'video')) {
    throw fieldProblem('mediaIds', TOO_MUCH_MEDIA);
  }
  const rows = ids.map((media_id, index) => ({
    post_id: post.id,
    index,
    media_id,
    alt: altTexts[index] ?? '',
  }));
  try {
    await tx.db.insertInto('post_media').values(rows).execute();
  } catch (error) {
    if (!violates(error, 'one_post_per_file')) throw error;
    throw fieldProblem('mediaIds', 'One of those files is already in another post.', 'conflict');
  }
}

export async function deleteAttachedMedia(tx: Context, postId: string): Promise<void> {
  const rows = await tx.db
    .deleteFrom('post_media')
    .where('post_id', '=', postId)
    .returning('media_id')
    .execute();
  await deleteMedia(
    tx,
    rows.map(({ media_id }) => media_id),
  );
}

export async function loadAttachedMedia({ db }: Context, postIds: string[]) {
  const rows = await db
    .selectFrom('post_media')
    .innerJoin('media', 'media.id', 'post_media.media_id')
    .selectAll('media')
    .select(['post_id', 'alt'])
    .where(isAnyOf('post_id', postIds))
    .orderBy('index')
    .execute();
  const byPost = [...Map.groupBy(rows, (row) => row.post_id)];
  return new Map<string, MediaItem[]>(
    byPost.map(([postId, files]) => [postId, files.map((file) => presentMedia(file, file.alt))]),
  );
}
