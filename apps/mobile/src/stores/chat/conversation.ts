import { MessageText } from '@coursemate/contract';
import { ApiError } from '@coursemate/contract/client';
import { reaction, runInAction } from 'mobx';
import type { Draft } from '../drafts';
import type { KnownPerson } from '../people';
import { describeFailure } from '../shared/failures';
import { makeStore } from '../shared/make-store';
import type { Scope } from '../shared/scope';
import type { LoadStatus } from '../shared/sync-task';
import { outgoingRow, sentRow, type MessageRow } from './message-row';
import type { Outbox } from './outbox';
import type { Thread } from './thread';

/** A conversation as its screens see it: the server's messages, followed by my outbox. */
export class ConversationModel {
  readonly id: string;
  readonly thread: Thread;
  /** The text in the composer. */
  readonly draft: Draft<string>;
  /** Null when the other student is no longer here. */
  peer: KnownPerson | null = null;
  loadingOlder = false;
  olderError: string | undefined = undefined;
  viewers = 0;
  private readonly scope: Scope;
  private readonly outbox: Outbox;

  constructor(scope: Scope, thread: Thread, outbox: Outbox, draft: Draft<string>) {
    this.id = thread.summary.id;
    this.scope = scope;
    this.thread = thread;
    this.outbox = outbox;
    this.draft = draft;
    makeStore(this);
  }

  /** Oldest first. */
  get rows(): MessageRow[] {
    const sent = this.thread.history.messages.map((message) => sentRow(message, this.scope.userId));
    return [...sent, ...this.outbox.for(this.id).map(outgoingRow)];
  }

  /** The preview in the list of chats. */
  get lastRow(): MessageRow | undefined {
    const outgoing = this.outbox.for(this.id).at(-1);
    if (outgoing) return outgoingRow(outgoing);
    const { lastMessage } = this.thread;
    return lastMessage ? sentRow(lastMessage, this.scope.userId) : undefined;
  }

  get unreadCount(): number {
    return this.thread.unreadCount;
  }

  /** False once we are no longer connected. */
  get canSend(): boolean {
    return this.thread.summary.canSend;
  }

  /** Of `rows`. */
  get status(): LoadStatus {
    const { sync, history, lastMessage } = this.thread;
    return sync.status(history.rev !== undefined || !lastMessage || this.rows.length > 0);
  }

  get error(): string | undefined {
    return this.thread.sync.error;
  }

  get hasOlder(): boolean {
    return this.thread.history.floor > 0;
  }

  /** Call while its screen has focus: loads it and marks it read. Returns the way to stop. */
  view(): () => void {
    const { thread, scope } = this;
    this.viewers += 1;
    void this.load();
    const stopReading = reaction(
      () => (scope.network.foreground && thread.unreadCount > 0 ? thread.readableSeq : 0),
      (seq) => thread.marker.advance(seq),
      { fireImmediately: true, signal: scope.signal },
    );
    return () => {
      stopReading();
      runInAction(() => (this.viewers -= 1));
    };
  }

  /** To retry after an error. */
  load(): Promise<void> {
    return this.thread.sync.run();
  }

  async loadOlder(): Promise<void> {
    if (!this.hasOlder || this.loadingOlder) return;
    this.loadingOlder = true;
    const error = await this.thread.history.fetchOlder().then(() => undefined, describeFailure);
    runInAction(() => {
      this.loadingOlder = false;
      this.olderError = error;
    });
    await this.load();
  }

  /** Queues a message and clears `draft`, offline too. Rejects if the text cannot be queued. */
  async send(text: string): Promise<void> {
    const parsed = MessageText.safeParse(text);
    if (!parsed.success) {
      const message = parsed.error.issues.map((issue) => issue.message).join(' ');
      throw new ApiError(400, { code: 'bad_input', message, fields: { text: message } });
    }
    // Both writes share one transaction, so a crash leaves the draft or the message.
    this.draft.clear();
    try {
      await this.outbox.add(this.id, parsed.data);
    } catch (error) {
      this.draft.set(text + (this.draft.value ?? ''));
      throw error;
    }
  }

  /** Sends a failed message again. */
  retry(row: MessageRow): void {
    this.outbox.retry(row.key);
  }

  /** Throws a failed message away. */
  discard(row: MessageRow): void {
    if (this.outbox.find(row.key)?.failure !== undefined) this.outbox.remove(row.key);
  }
}
