import {
  TUS_HEADERS,
  type MediaItem,
  type MediaKind,
  type MediaPurpose,
} from '@coursemate/contract';
import { isCancel } from 'axios';
import { runInAction, when } from 'mobx';
import type { Queue } from '../../platform/queue';
import { backoff } from '../../platform/timing';
import { describeFailure, inBackground, isPassing, isUnreachable } from '../shared/failures';
import { makeStore } from '../shared/make-store';
import type { Scope } from '../shared/scope';
import { SyncTask } from '../shared/sync-task';
import { isOutOfStep, sendFile, type Position } from './transfer';

/** After this many faults of the server's in a row, the student decides whether to go on. */
const MOST_RETRIES = 3;

/** All that an upload needs to carry on after a restart. */
export interface UploadRecord extends Position {
  /** Of the copy in `platform.files`. */
  key: string;
  purpose: MediaPurpose;
  kind: MediaKind;
  bytes: number;
  seconds?: number;
  name?: string;
  alt?: string;
  media?: MediaItem;
  /** Why it stopped, in words for the student. */
  failure?: string;
}

export type UploadState = 'offline' | 'sending' | 'finishing' | 'done' | 'failed';

interface Owner {
  inTurn: Queue;
  save(): void;
}

/** One file on its way to the server. It keeps going by itself until it is done or refused. */
export class Upload {
  record: UploadRecord;
  /** For a thumbnail. */
  address: string | undefined = undefined;
  private leftDevice = 0;
  private running: Promise<void> = Promise.resolve();
  private readonly lifetime = new AbortController();
  private readonly scope: Scope;
  private readonly owner: Owner;

  constructor(scope: Scope, owner: Owner, record: UploadRecord) {
    this.scope = scope;
    this.owner = owner;
    this.record = record;
    makeStore(this);
    scope.signal.addEventListener('abort', () => this.lifetime.abort());
    // A file that has gone has no thumbnail, and says so if it has to be read.
    scope.platform.files.address(record.key).then(
      (address) => runInAction(() => (this.address = address)),
      () => {},
    );
    if (!record.media && !record.failure) this.start();
  }

  get state(): UploadState {
    const { media, failure, sent, bytes } = this.record;
    if (media) return 'done';
    if (failure) return 'failed';
    if (!this.scope.network.online) return 'offline';
    return sent < bytes ? 'sending' : 'finishing';
  }

  /** From 0 to 1. */
  get progress(): number {
    return Math.max(this.record.sent, this.leftDevice) / this.record.bytes;
  }

  describe(alt: string): void {
    this.update({ alt });
  }

  /** Goes on after a failure. If it was done, sends it again only if the server has swept it. */
  retry(): void {
    if (this.state !== 'failed' && this.state !== 'done') return;
    this.update({ failure: undefined, media: undefined });
    this.start();
  }

  /** Stops, and frees the room that it takes here and, if unfinished, on the server. */
  async discard(): Promise<void> {
    const { api, platform } = this.scope;
    this.lifetime.abort();
    await platform.files.remove(this.record.key);
    await this.running;
    const { serverId: id, media } = this.record;
    if (!id || media) return;
    await new SyncTask(this.scope, async () => {
      await api.cancelUpload({ params: { id }, transfer: { headers: TUS_HEADERS } });
    }).run();
  }

  private start(): void {
    this.running = this.run();
    inBackground(this.running);
  }

  private async run(): Promise<void> {
    const { network, platform } = this.scope;
    const { signal } = this.lifetime;
    let failures = 0;
    while (!signal.aborted) {
      const { sent } = this.record;
      try {
        await when(() => network.online, { signal });
        const media = await this.owner.inTurn(() => this.send());
        if (media) return this.update({ media });
      } catch (error) {
        if (signal.aborted) return;
        if (this.record.sent > sent) failures = 0;
        const mayPass = (isPassing(error) || isOutOfStep(error)) && failures < MOST_RETRIES;
        if (!mayPass && !isUnreachable(error)) {
          return this.update({ failure: describeFailure(error) });
        }
        const pause = backoff(failures++, platform.timing);
        await new Promise((resolve) => setTimeout(resolve, pause));
      }
    }
  }

  /** Resolves to nothing if it was called off. */
  private async send(): Promise<MediaItem | undefined> {
    const { network } = this.scope;
    if (this.lifetime.signal.aborted || !network.online) return undefined;
    // A request on a link that has gone would otherwise hang until its timeout.
    const attempt = new AbortController();
    const abort = () => attempt.abort();
    when(() => !network.online, abort, { signal: attempt.signal });
    this.lifetime.signal.addEventListener('abort', abort);
    try {
      return await this.transfer(attempt.signal);
    } catch (error) {
      if (isCancel(error)) return undefined;
      throw error;
    } finally {
      this.lifetime.signal.removeEventListener('abort', abort);
      abort();
    }
  }

  private transfer(signal: AbortSignal): Promise<MediaItem> {
    return sendFile(this.scope, {
      ...this.record,
      signal,
      onProgress: (bytes) => runInAction(() => (this.leftDevice = bytes)),
      onPosition: (position) => {
        this.update(position);
        return this.scope.storage.settled();
      },
    });
  }

  private update(change: Partial<UploadRecord>): void {
    this.record = { ...this.record, ...change };
    this.leftDevice = change.sent ?? this.leftDevice;
    this.owner.save();
  }
}
