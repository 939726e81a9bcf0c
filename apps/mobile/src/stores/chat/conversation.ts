import { isBlank, MessageText, type Person } from '@coursemate/contract';
import { ApiError } from '@coursemate/contract/client';
import { reaction, runInAction } from 'mobx';
import type { Draft } from '../drafts';
import type { KnownPerson } from '../people';
import { describeFailure, isGone } from '../shared/failures';
import { makeStore } from '../shared/make-store';
import type { Scope } from '../shared/scope';
import type { LoadStatus } from '../shared/sync-task';
import type { Tray } from '../uploads/tray';
import type { Upload } from '../uploads/upload';
import { outgoingRow, sentRow, type MessageRow } from './message-row';
import type { Outbox, Outgoing } from './outbox';
import type { Thread } from './thread';
import type { Typing } from './typing';

/** A conversation as its screens see it: the server's messages, followed by my outbox. */
export class ConversationModel {
  readonly id: string;
  readonly thread: Thread;
  /** The text in the composer. */
  readonly draft: Draft<string>;
  readonly typing: Typing;
  readonly tray: Tray;
  /** Null in a group, or when the other student is no longer here. */
  peer: KnownPerson | null = null;
  /** I can no longer see it. It stays, emptied, only to show what I could not send. */
  isClosed = false;
  loadingOlder = false;
  olderError: string | undefined = undefined;
  viewers = 0;
  /** Where reading had left off when it came on screen. */
  private leftOffAt: number | undefined = undefined;
  private readonly scope: Scope;
  private readonly outbox: Outbox;

  constructor(scope: Scope, thread: Thread, outbox: Outbox, draft: Draft<string>, typing: Typing) {
    this.id = thread.summary.id;
    this.scope = scope;
    this.thread = thread;
    this.outbox = outbox;
    this.draft = draft;
    this.typing = typing;
    this.tray = outbox.photos.trayOf(this.id);
    makeStore(this);
  }

  get group(): { id: string; name: string } | undefined {
    const { groupId, groupName = '' } = this.thread.summary;
    return groupId === undefined ? undefined : { id: groupId, name: groupName };
  }

  /** Photos in the composer, which the next send takes. */
  get attached(): Upload[] {
    const queued = new Set(this.outbox.for(this.id).map(({ photoKey }) => photoKey));
    return this.tray.items.filter(({ record }) => !queued.has(record.key));
  }

  /** The key of the row under the unread divider. */
  get firstUnread(): string | undefined {
    const { scope } = this;
    // A screen draws once before it calls `view`, and has to open at the right place.
    const leftOffAt = this.viewers > 0 ? this.leftOffAt : this.unreadFrom;
    const { messages, floor } = this.thread.history;
    if (leftOffAt === undefined || floor > leftOffAt + 1) return undefined;
    const first = messages.find(
      ({ seq, senderId }) => seq > leftOffAt && senderId !== scope.userId,
    );
    return first && sentRow(first, scope.userId).key;
  }

  /** Oldest first. */
  get rows(): MessageRow[] {
    const sent = this.thread.history.messages.map((message) => sentRow(message, this.scope.userId));
    return [...sent, ...this.outbox.for(this.id).map((entry) => this.rowOf(entry))];
  }

  /** The preview in the list of chats. */
  get lastRow(): MessageRow | undefined {
    const outgoing = this.outbox.for(this.id).at(-1);
    if (outgoing) return this.rowOf(outgoing);
    const { lastMessage } = this.thread;
    return lastMessage ? sentRow(lastMessage, this.scope.userId) : undefined;
  }

  get unreadCount(): number {
    return this.thread.unreadCount;
  }

  /** False once we are no longer connected, or it is closed. */
  get canSend(): boolean {
    return this.thread.summary.canSend;
  }

  private get unreadFrom(): number | undefined {
    return this.unreadCount > 0 ? this.thread.marker.seq : undefined;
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

  /** In a group. Null for someone who is no longer here, and undefined until they are known. */
  senderOf(userId: string | null): Person | null | undefined {
    return this.thread.senders?.get(userId);
  }

  /** Call while its screen has focus: loads it and marks it read. Returns the way to stop. */
  view(): () => void {
    const { thread, scope } = this;
    this.viewers += 1;
    void this.load();
    const stopDividing = reaction(
      () => scope.network.foreground,
      (inFront) => inFront && this.divide(),
      { fireImmediately: true, signal: scope.signal },
    );
    const stopReading = reaction(
      () => (scope.network.foreground && thread.unreadCount > 0 ? thread.readableSeq : 0),
      (seq) => thread.marker.advance(seq),
      { fireImmediately: true, signal: scope.signal },
    );
    return () => {
      stopDividing();
      stopReading();
      runInAction(() => {
        this.viewers -= 1;
        this.leftOffAt = undefined;
      });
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

  /** For each change to the composer's text. */
  write(text: string): void {
    this.draft.set(text);
    if (!isBlank(text)) this.typing.announce();
  }

  /**
   * Queues a message and clears `draft`, offline too. Each attached photo is a message, and the
   * text is the first one's caption. Rejects if the text cannot be queued.
   */
  async send(text: string): Promise<void> {
    const [photoKey, ...morePhotoKeys] = this.attached.map(({ record }) => record.key);
    const parsed = MessageText.safeParse(text);
    if (!parsed.success && !(photoKey && isBlank(text))) {
      const message = parsed.error.issues.map((issue) => issue.message).join(' ');
      throw new ApiError(400, { code: 'bad_input', message, fields: { text: message } });
    }
    // Both writes share one transaction, so a crash leaves the draft or the message.
    this.draft.clear();
    this.leftOffAt = undefined;
    try {
      await Promise.all([
        this.outbox.add(this.id, parsed.data ?? '', photoKey),
        ...morePhotoKeys.map((key) => this.outbox.add(this.id, '', key)),
      ]);
    } catch (error) {
      this.draft.set(text + (this.draft.value ?? ''));
      throw error;
    }
  }

  /** Deletes a sent message of mine, for everyone. */
  async delete(messageId: string): Promise<void> {
    try {
      await this.scope.api.deleteMessage({ params: { id: this.id, messageId } });
    } catch (error) {
      if (!isGone(error)) throw error;
    }
    this.thread.history.remove(messageId);
  }

  /** Sends a failed message again. */
  retry(row: MessageRow): void {
    this.outbox.retry(row.key);
  }

  /** Throws a failed message away. */
  discard(row: MessageRow): void {
    if (this.outbox.find(row.key)?.failure !== undefined) this.outbox.remove(row.key);
  }

  /** Gives up on a photo that is still uploading. Its caption returns to the composer. */
  cancel({ key, text, upload }: MessageRow): void {
    if (!upload || upload.state === 'done') return;
    this.outbox.remove(key);
    if (text) this.draft.set([text, this.draft.value].filter(Boolean).join('\n'));
  }

  private divide(): void {
    this.leftOffAt = this.unreadFrom ?? this.leftOffAt;
  }

  private rowOf(entry: Outgoing): MessageRow {
    return outgoingRow(entry, this.scope.userId, this.outbox.photos.of(entry));
  }
}
