import type { AccountStorage } from './account-storage';
import { inBackground } from './failures';
import { makeStore } from './make-store';
import { FROM_CACHE, now, type Moment } from './moment';

/**
 * A block, made by either student, may hide anything that this phone holds. Nobody is told whose
 * it was, so every list, resource and lookup disowns whatever it asked for before the change.
 */
export class Visibility {
  changedAt: Moment = FROM_CACHE;
  /** The `Me.visibilityRev` under which the cache was filled. */
  private rev = 0;
  private readonly storage: AccountStorage;
  private readonly onChange: () => void;

  constructor(storage: AccountStorage, onChange: () => void) {
    this.storage = storage;
    this.onChange = onChange;
    makeStore(this);
  }

  /** Whether what was heard at this moment may no longer be shown. */
  outdates(asOf: Moment): boolean {
    return asOf < this.changedAt;
  }

  async restore(): Promise<void> {
    this.rev = (await this.storage.get<number>('visibility', 'rev')) ?? 0;
  }

  follow(rev: number): void {
    if (rev === this.rev) return;
    this.rev = rev;
    this.changedAt = now();
    const cleared = this.storage.clear('cache');
    this.onChange();
    // Written last, so that an app closed halfway forgets again at its next start.
    inBackground(cleared.then(() => this.storage.commit('visibility', 'rev', rev)));
  }
}
