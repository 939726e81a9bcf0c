import type { Message } from '@coursemate/contract';
import { runInAction } from 'mobx';
import { createQueue } from '../../platform/queue';
import { makeStore } from '../shared/make-store';
import type { Scope } from '../shared/scope';

const CACHED_MESSAGES = 100;

interface Saved {
  messages: Message[];
  rev: number | undefined;
  floor: number;
  cursor: string | undefined;
}

/** An unbroken run of a conversation's newest messages, exact as of the counter `rev`. */
export class History {
  /** Oldest first. */
  messages: Message[] = [];
  /** Undefined until the first page has come. */
  rev: number | undefined = undefined;
  /** Messages with a lower `seq` have not been fetched. Zero when there are none. */
  floor = 0;
  /** Continues below `floor`. Lost when the cache is trimmed, and then found again from the top. */
  private cursor: string | undefined = undefined;
  private restored: Promise<void> | undefined = undefined;
  private readonly inTurn = createQueue();
  private readonly scope: Scope;
  private readonly id: string;

  constructor(scope: Scope, conversationId: string) {
    this.scope = scope;
    this.id = conversationId;
    makeStore(this);
  }

  /** Reads the cache, once. Conversations that are left alone are never read at all. */
  restore(): Promise<void> {
    return (this.restored ??= this.scope.storage.get<Saved>('history', this.id).then((saved) => {
      runInAction(() => Object.assign(this, saved));
    }));
  }

  /** Applies a live message if it is the next change. Otherwise it is old, or there is a gap. */
  receive(message: Message): void {
    if (this.rev !== undefined && message.rev <= this.rev) return;
    if (this.rev === message.rev - 1) this.apply([message], [], message.rev);
    // My own message leaves the outbox now, so it has to show here while the gap is filled.
    else if (message.clientId) this.apply([message], [], this.rev);
  }

  /** Fetches whatever is missing, up to at least `head`. */
  catchUp(head: () => number): Promise<void> {
    const isBehind = () => this.rev === undefined || this.rev < head();
    return this.inTurn(async () => {
      await this.restore();
      if (this.rev === undefined) await this.fetchPage();
      let hasMore = isBehind();
      while (hasMore) hasMore = await this.fetchChanges();
    });
  }

  fetchOlder(): Promise<void> {
    return this.inTurn(async () => {
      const { floor } = this;
      while (this.floor > 0 && this.floor === floor) await this.fetchPage();
    });
  }

  private async fetchPage(): Promise<void> {
    const { id, cursor } = this;
    const page = await this.scope.api.listMessages({ params: { id }, query: { cursor } });
    runInAction(() => {
      const floor = page.nextCursor === null ? 0 : (page.items.at(-1)?.seq ?? this.floor);
      this.floor = this.rev === undefined ? floor : Math.min(floor, this.floor);
      this.cursor = page.nextCursor ?? undefined;
      // Changes that overtook this page may have touched it, so they are fetched again.
      this.apply(page.items, [], Math.min(page.rev, this.rev ?? page.rev));
    });
  }

  private async fetchChanges(): Promise<boolean> {
    const changes = await this.scope.api.listMessageChanges({
      params: { id: this.id },
      query: { since: this.rev ?? 0 },
    });
    this.apply(changes.messages, changes.removedIds, Math.max(changes.rev, this.rev ?? 0));
    return changes.hasMore;
  }

  private apply(changed: Message[], removedIds: string[], rev: number | undefined): void {
    const byId = new Map(this.messages.map((message) => [message.id, message]));
    for (const message of changed) {
      if (message.rev > (byId.get(message.id)?.rev ?? -1)) byId.set(message.id, message);
    }
    for (const id of removedIds) byId.delete(id);
    this.messages = [...byId.values()]
      .filter(({ seq }) => seq >= this.floor)
      .sort((a, b) => a.seq - b.seq);
    this.rev = rev;
    this.save();
  }

  private save(): void {
    const { messages, rev, floor, cursor } = this;
    const kept = messages.slice(-CACHED_MESSAGES);
    const saved: Saved =
      kept.length < messages.length
        ? { messages: kept, rev, floor: kept[0]?.seq ?? floor, cursor: undefined }
        : { messages, rev, floor, cursor };
    this.scope.storage.save('history', this.id, saved);
  }
}
