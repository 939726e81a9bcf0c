import { reaction } from 'mobx';
import type { Drafts } from './drafts';
import { refusesField } from './shared/failures';
import type { Scope } from './shared/scope';
import { SyncTask } from './shared/sync-task';
import { Tray } from './uploads/tray';

type SetPhoto = (photoId: string | null) => Promise<void>;

/** A picked photo becomes the student's as soon as it has arrived, wherever they are by then. */
export class ProfilePhoto {
  readonly tray: Tray;
  readonly saving: SyncTask;
  private readonly scope: Scope;
  private readonly setPhoto: SetPhoto;

  constructor(scope: Scope, drafts: Drafts, setPhoto: SetPhoto) {
    this.scope = scope;
    this.setPhoto = setPhoto;
    this.tray = new Tray(scope, drafts, { name: 'avatar', purpose: 'avatar', most: 1 });
    this.saving = new SyncTask(scope, () => this.save());
  }

  open(): void {
    reaction(
      () => this.tray.mediaIds[0],
      () => void this.saving.run(),
      { signal: this.scope.signal },
    );
    this.tray.open();
  }

  remove(): Promise<void> {
    return this.setPhoto(null);
  }

  private async save(): Promise<void> {
    const [upload] = this.tray.items;
    if (!upload?.record.media) return;
    try {
      await this.setPhoto(upload.record.media.id);
      this.tray.remove(upload);
    } catch (error) {
      if (!refusesField(error, 'photoId')) throw error;
      upload.retry();
    }
  }
}
