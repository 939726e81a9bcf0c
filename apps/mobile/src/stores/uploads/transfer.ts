import { TUS_HEADERS, type MediaItem, type MediaPurpose } from '@coursemate/contract';
import { ApiError } from '@coursemate/contract/client';
import { failedWith, isGone } from '../shared/failures';
import type { Scope } from '../shared/scope';

const KB = 1024;
/** The first chunk gets through a 2G link. Later ones grow if the link proves quick. */
const CHUNK = { least: 32 * KB, first: 64 * KB, most: 1024 * KB, quickMs: 2000, slowMs: 10_000 };

/** How far the server has got with a file. */
export interface Position {
  serverId: string | undefined;
  sent: number;
}

export const AT_START: Position = { serverId: undefined, sent: 0 };

interface Job extends Position {
  key: string;
  bytes: number;
  purpose: MediaPurpose;
  name?: string;
  signal: AbortSignal;
  /** Resolves once the position would survive a restart. */
  onPosition(position: Position): Promise<void>;
  /** Counts bytes that have left, which the server may not have yet. */
  onProgress(bytes: number): void;
}

function nextChunkSize(size: number, tookMs: number): number {
  if (tookMs < CHUNK.quickMs) return Math.min(CHUNK.most, size * 2);
  return tookMs > CHUNK.slowMs ? Math.max(CHUNK.least, size / 2) : size;
}

const patience = ({ platform }: Scope) => platform.timing.request * 3;

function fileIsGone(): never {
  const message = 'That file is no longer on this device. Remove it and add it again.';
  throw new ApiError(400, { code: 'file_gone', message });
}

const base64 = (text: string) => btoa(String.fromCharCode(...new TextEncoder().encode(text)));

async function begin({ api }: Scope, { purpose, bytes, name }: Job): Promise<string> {
  const named = name ? { 'upload-metadata': `filename ${base64(name)}` } : {};
  const headers = { ...TUS_HEADERS, 'upload-length': bytes, ...named };
  // Never aborted: only its reply can tell a cancellation what to remove.
  const started = await api.startUpload({ query: { purpose }, transfer: { headers } });
  return String(started.headers['location']).replace(/.*\//, '');
}

async function askOffset({ api }: Scope, { signal }: Job, id: string): Promise<number> {
  const transfer = { headers: TUS_HEADERS };
  const reply = await api.getUploadOffset({ params: { id }, signal, transfer });
  return Number(reply.headers['upload-offset']);
}

async function append(scope: Scope, job: Job, id: string, offset: number, size: number) {
  const length = Math.min(size, job.bytes - offset);
  const data = await scope.platform.files.read(job.key, offset, length).catch(fileIsGone);
  if (data.byteLength === 0) fileIsGone();
  const reply = await scope.api.appendToUpload({
    params: { id },
    signal: job.signal,
    transfer: {
      data,
      headers: {
        ...TUS_HEADERS,
        'upload-offset': offset,
        'content-type': 'application/offset+octet-stream',
      },
      timeout: patience(scope),
      onUploadProgress: ({ loaded }) => job.onProgress(offset + loaded),
    },
  });
  return Number(reply.headers['upload-offset']);
}

async function sendRest(scope: Scope, job: Job): Promise<MediaItem> {
  const id = job.serverId ?? (await begin(scope, job));
  // A finished upload has no offset to ask for, but finishing it again gives the same media.
  let sent = job.serverId && job.sent < job.bytes ? await askOffset(scope, job, id) : job.sent;
  await job.onPosition({ serverId: id, sent });
  for (let size = CHUNK.first; sent < job.bytes;) {
    const startedAt = Date.now();
    sent = await append(scope, job, id, sent, size);
    size = nextChunkSize(size, Date.now() - startedAt);
    await job.onPosition({ serverId: id, sent });
  }
  const transfer = { timeout: patience(scope) };
  return scope.api.finishUpload({ params: { id }, signal: job.signal, transfer });
}

/** Whether the server's idea of the upload differs from ours, which the next try puts right. */
export const isOutOfStep = (error: unknown) => isGone(error) || failedWith(error, 409);

/** One try at taking a file from wherever it stopped to finished media, over tus. */
export async function sendFile(scope: Scope, job: Job): Promise<MediaItem> {
  try {
    return await sendRest(scope, job);
  } catch (error) {
    if (isGone(error)) await job.onPosition(AT_START);
    throw error;
  }
}
