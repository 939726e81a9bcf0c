import type { MediaItem, Rendition } from '@coursemate/contract';
import type { Row } from '../../platform/database/tables.ts';

export function mediaUrl(id: string, rendition?: Rendition): string {
  return rendition ? `/media/${id}/${rendition}` : `/media/${id}`;
}

export function presentMedia(row: Omit<Row<'media'>, 'created_at'>, alt?: string): MediaItem {
  return {
    id: row.id,
    kind: row.kind,
    url: mediaUrl(row.id, row.small_video_bytes ? '480p' : undefined),
    sizeBytes: row.small_video_bytes ?? row.size_bytes,
    width: row.width,
    height: row.height,
    previewUrl: row.preview_bytes ? mediaUrl(row.id, 'preview') : undefined,
    previewBytes: row.preview_bytes ?? undefined,
    placeholder: row.placeholder ?? undefined,
    durationSeconds: row.duration_seconds ?? undefined,
    fileName: row.file_name ?? undefined,
    alt: alt || undefined,
  };
}
