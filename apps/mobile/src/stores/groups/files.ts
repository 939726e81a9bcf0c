import { LIMITS, PAGE_SIZE, type Resource as SharedFile } from '@coursemate/contract';
import { ApiError } from '@coursemate/contract/client';
import { observable, runInAction } from 'mobx';
import type { Drafts } from '../drafts';
import { isGone, refusesField } from '../shared/failures';
import { PagedList } from '../shared/paged-list';
import { nextAttempt, type Attempt } from '../shared/request-key';
import type { Scope } from '../shared/scope';
import { Tray } from '../uploads/tray';
import type { Upload } from '../uploads/upload';

const SWEPT = 'This file waited a while, so it is going up again. Share it when it finishes.';

/** A group's resources, and the one that I am about to add. */
export class GroupFiles {
  readonly list: PagedList<SharedFile>;
  readonly tray: Tray;
  private readonly removed = observable.set<string>();
  private readonly scope: Scope;
  private readonly id: string;
  private attempt: Attempt | undefined;

  constructor(scope: Scope, drafts: Drafts, id: string) {
    this.scope = scope;
    this.id = id;
    this.list = new PagedList<SharedFile>(scope, {
      fetch: (cursor) => scope.api.listResources({ params: { id }, query: { cursor } }),
      adopt: (file) => file,
      belongs: (file) => !this.removed.has(file.id),
      cache: { key: `group/${id}/files`, size: PAGE_SIZE.resources, toData: (file) => file },
    });
    this.tray = new Tray(scope, drafts, { name: `resource/${id}`, purpose: 'resource', most: 1 });
    this.tray.open();
  }

  get upload(): Upload | undefined {
    return this.tray.items[0];
  }

  /** What was typed for the upload, or else its name without the ending. */
  get title(): string {
    const { alt, name = '' } = this.upload?.record ?? {};
    return alt ?? name.replace(/\.\w{2,4}$/, '').slice(0, LIMITS.resourceTitle.max);
  }

  /** Shares the finished upload. Safe to call again after a failure. */
  async share(title: string): Promise<void> {
    const { upload, id } = this;
    if (!upload?.record.media) return;
    const body = { title, mediaId: upload.record.media.id };
    this.attempt = nextAttempt(this.attempt, body, this.scope.platform);
    const { requestKey } = this.attempt;
    try {
      this.list.prepend(await this.scope.api.addResource({ params: { id }, body, requestKey }));
      this.tray.remove(upload);
    } catch (error) {
      if (!refusesField(error, 'mediaId')) throw error;
      upload.retry();
      throw new ApiError(400, { code: 'media_swept', message: SWEPT });
    }
  }

  async remove({ id }: SharedFile): Promise<void> {
    await this.scope.api.deleteResource({ params: { id } }).catch((error: unknown) => {
      if (!isGone(error)) throw error;
    });
    runInAction(() => this.removed.add(id));
  }

  forget(): void {
    this.list.forget();
    this.tray.clear();
  }
}
