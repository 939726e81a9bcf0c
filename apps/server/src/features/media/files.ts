import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Rendition } from '@coursemate/contract';
import type { Context } from '../../platform/context.ts';

export interface FileRef {
  id: string;
  owner_id: string;
}

export function storageKey({ id, owner_id }: FileRef, rendition?: Rendition): string {
  return `${owner_id}/${id}${rendition ? `.${rendition}` : ''}`;
}

export function removeStored({ storage }: Context, file: FileRef): Promise<void> {
  return storage.remove([undefined, ...Rendition.options].map((form) => storageKey(file, form)));
}

export const incomingFolder = ({ config }: Context) => join(config.dataDir, 'uploads');

/** Where an upload's bytes gather. The tus store keeps its notes beside it, in `{id}.json`. */
export const incomingPath = (context: Context, id: string) => join(incomingFolder(context), id);

const workFolder = (context: Context, id: string) => `${incomingPath(context, id)}.work`;

export async function removeIncoming(context: Context, id: string): Promise<void> {
  const path = incomingPath(context, id);
  const paths = [path, `${path}.json`, workFolder(context, id)];
  await Promise.all(paths.map((each) => rm(each, { recursive: true, force: true })));
}

/** A folder for one attempt's results, which goes with `removeIncoming`. */
export async function createWorkFolder(context: Context, id: string): Promise<string> {
  await mkdir(workFolder(context, id), { recursive: true, mode: 0o700 });
  return mkdtemp(join(workFolder(context, id), 'attempt-'));
}
