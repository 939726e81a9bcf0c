import type { Conversation, Message } from '@coursemate/contract';
import { isGone } from '../shared/failures';
import { makeStore } from '../shared/make-store';
import type { Scope } from '../shared/scope';
import { SyncTask } from '../shared/sync-task';
import { History } from './history';
import { ReadMarker } from './read-marker';
import type { Senders } from './senders';

interface Owner {
  refreshSummary(): void;
  forget(): void;
}

/**
 * What the server holds of one conversation. Two accounts of it arrive separately, the summary
 * and the history; each has its counter, and the later one is believed.
 */
export class Thread {
  summary: Conversation;
  readonly history: History;
  readonly marker: ReadMarker;
  readonly sync: SyncTask;
  /** In a group. */
  readonly senders: Senders | undefined;
  /** The highest counter that anything has mentioned. */
  private head: number;
  private readonly userId: string;
  private readonly owner: Owner;

  constructor(scope: Scope, summary: Conversation, senders: Senders, owner: Owner) {
    this.summary = summary;
    this.head = summary.rev;
    this.userId = scope.userId;
    this.owner = owner;
    this.senders = summary.kind === 'group' ? senders : undefined;
    this.history = new History(scope, summary.id, this.senders);
    this.marker = new ReadMarker(scope, summary.id);
    this.sync = new SyncTask(scope, () => this.catchUp());
    makeStore(this);
  }

  get lastMessage(): Message | null {
    const newest = this.history.messages.at(-1) ?? null;
    const { lastMessage, rev } = this.summary;
    return this.historyIsCurrent || (newest && newest.rev > rev) ? newest : lastMessage;
  }

  get unreadCount(): number {
    const read = this.marker.seq;
    if (this.historyHoldsAllUnread) return this.countOthersAfter(read);
    const counted = this.summary.lastMessage?.seq ?? 0;
    const earlier = read >= counted ? 0 : this.summary.unreadCount;
    return earlier + this.countOthersAfter(Math.max(read, counted));
  }

  /** The last message that has no gap before it. */
  get readableSeq(): number {
    const { messages, rev = 0 } = this.history;
    return messages.findLast((message) => message.rev <= rev)?.seq ?? 0;
  }

  /** The summary that the server would give now. */
  get current(): Conversation {
    const { lastMessage, unreadCount, summary } = this;
    const rev = Math.max(summary.rev, this.history.rev ?? 0);
    const lastSender = this.senders?.get(lastMessage?.senderId ?? null) ?? undefined;
    return { ...summary, lastMessage, lastSender, unreadCount, rev, readSeq: this.marker.seq };
  }

  private get historyIsCurrent(): boolean {
    return (this.history.rev ?? -1) >= this.summary.rev;
  }

  private get historyHoldsAllUnread(): boolean {
    return this.historyIsCurrent && this.history.floor <= this.marker.seq + 1;
  }

  update(summary: Conversation): void {
    this.marker.confirm(summary.readSeq);
    this.marker.send();
    if (summary.rev >= this.summary.rev) this.summary = summary;
    this.head = Math.max(this.head, summary.rev);
  }

  /** Call after `history.restore()`. */
  receive(message: Message): void {
    this.history.receive(message);
    this.reach(message.rev);
  }

  /** A deletion, or a message that I may not see. Call after `history.restore()`. */
  step(rev: number, removedId?: string): void {
    this.history.step(rev, removedId ? [removedId] : []);
    if (removedId && this.history.rev === rev) this.recount();
    this.reach(rev);
  }

  readElsewhere(seq: number): void {
    const moved = seq > this.marker.seq;
    this.marker.confirm(seq);
    if (moved && this.unreadCount > 0) this.recount();
  }

  private reach(rev: number): void {
    this.head = Math.max(this.head, rev);
    if (this.head > (this.history.rev ?? -1) || this.history.isHollow) void this.sync.run();
  }

  private async catchUp(): Promise<void> {
    try {
      await this.history.catchUp(() => this.head);
    } catch (error) {
      if (isGone(error)) this.owner.forget();
      throw error;
    }
    if ((this.history.rev ?? 0) > this.summary.rev) this.recount();
  }

  /** Only the server can count unread messages that are older than the history. */
  private recount(): void {
    if (!this.historyHoldsAllUnread) this.owner.refreshSummary();
  }

  private countOthersAfter(seq: number): number {
    return this.history.messages.filter(
      (message) => message.seq > seq && message.senderId !== this.userId,
    ).length;
  }
}
