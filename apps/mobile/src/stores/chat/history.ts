import type { Message, Person } from '@coursemate/contract';
import { runInAction } from 'mobx';
import { createQueue } from '../../platform/queue';
import { makeStore } from '../shared/make-store';
import { FROM_CACHE, now } from '../shared/moment';
import type { Scope } from '../shared/scope';
import type { Senders } from './senders';

const CACHED_MESSAGES = 100;

interface Saved {
  messages: Message[];
  rev: number | undefined;
  floor: number;
  cursor: string | undefined;
  senders?: Person[];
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
  private readonly senders: Senders | undefined;

  /** `senders` is for a group. */
  constructor(scope: Scope, conversationId: string, senders: Senders | undefined) {
    this.scope = scope;
    this.id = conversationId;
    this.senders = senders;
    makeStore(this);
  }

  /** Every message that it held was deleted, and there are older ones. */
  get isHollow(): boolean {
    return this.messages.length === 0 && this.floor > 0;
  }

  /** Reads the cache, once. Conversations that are left alone are never read at all. */
  restore(): Promise<void> {
    return (this.restored ??= this.scope.storage.get<Saved>('history', this.id).then((saved) => {
      if (!saved) return;
      const { senders = [], ...held } = saved;
      runInAction(() => {
        this.senders?.adopt(senders, FROM_CACHE);
        Object.assign(this, held);
        this.nameSenders(held.messages);
      });
    }));
  }

  /** Applies a live message if it is the next change. Otherwise it is old, or there is a gap. */
  receive(message: Message): void {
    if (this.rev !== undefined && message.rev <= this.rev) return;
    if (this.rev === message.rev - 1) this.apply([message], [], message.rev);
    // My own message leaves the outbox now, so it has to show here while the gap is filled.
    else if (message.clientId) this.apply([message], [], this.rev);
  }

  /** Applies a step of the counter that brought no message, if it is the next. */
  step(rev: number, removedIds: string[]): void {
    if (this.rev === rev - 1) this.apply([], removedIds, rev);
  }

  /** For a deletion whose step of the counter is still to come. */
  remove(messageId: string): void {
    this.apply([], [messageId], this.rev);
  }

  /** Fetches whatever is missing, up to at least `head`. */
  catchUp(head: () => number): Promise<void> {
    const isBehind = () => this.rev === undefined || this.rev < head();
    return this.inTurn(async () => {
      await this.restore();
      if (this.rev === undefined) await this.fetchPage();
      do {
        if (this.isHollow) await this.fetchPage();
        let hasMore = isBehind();
        while (hasMore) hasMore = await this.fetchChanges();
      } while (this.isHollow);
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
    const asOf = now();
    const page = await this.scope.api.listMessages({ params: { id }, query: { cursor } });
    runInAction(() => {
      this.senders?.adopt(page.senders, asOf);
      // My own messages may be here already. The page knows which of them have since been deleted.
      if (this.rev === undefined) this.messages = this.messages.filter(({ rev }) => rev > page.rev);
      const floor = page.nextCursor === null ? 0 : (page.items.at(-1)?.seq ?? this.floor);
      this.floor = this.rev === undefined ? floor : Math.min(floor, this.floor);
      this.cursor = page.nextCursor ?? undefined;
      // Changes that overtook this page may have touched it, so they are fetched again.
      this.apply(page.items, [], Math.min(page.rev, this.rev ?? page.rev));
    });
  }

  private async fetchChanges(): Promise<boolean> {
    const asOf = now();
    const changes = await this.scope.api.listMessageChanges({
      params: { id: this.id },
      query: { since: this.rev ?? 0 },
    });
    const rev = this.rev ?? 0;
    // Live events may have overtaken this reply, and deleted a message that it still holds.
    const unseen = changes.messages.filter((message) => message.rev > rev);
    this.senders?.adopt(changes.senders, asOf);
    this.apply(unseen, changes.removedIds, Math.max(changes.rev, rev));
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
    this.nameSenders(changed);
    this.save();
  }

  private nameSenders(messages: Message[]): void {
    for (const { senderId } of messages)
      void this.senders?.lookUp(senderId)?.then(() => this.save());
  }

  private save(): void {
    // A late reply must not bring back the cache of a conversation that has gone.
    if (this.scope.signal.aborted) return;
    const { messages, rev, floor, cursor } = this;
    const kept = messages.slice(-CACHED_MESSAGES);
    const senderIds = [...new Set(kept.map(({ senderId }) => senderId))];
    const senders = senderIds.flatMap((id) => this.senders?.get(id) ?? []);
    const saved: Saved =
      kept.length < messages.length
        ? { messages: kept, senders, rev, floor: kept[0]?.seq ?? floor, cursor: undefined }
        : { messages, senders, rev, floor, cursor };
    this.scope.storage.save('history', this.id, saved);
  }
}
