import type { Conversation, Message, ServerEvent } from '@coursemate/contract';
import { compareStructural, observable, reaction, runInAction } from 'mobx';
import type { Drafts } from '../drafts';
import type { Link } from '../link';
import type { People } from '../people';
import { inBackground, isGone } from '../shared/failures';
import { Lookup } from '../shared/lookup';
import { makeStore } from '../shared/make-store';
import { FROM_CACHE, now, type Moment } from '../shared/moment';
import type { Scope } from '../shared/scope';
import { SyncTask, type LoadStatus } from '../shared/sync-task';
import { ConversationModel } from './conversation';
import { Outbox } from './outbox';
import { Thread } from './thread';

interface Saved {
  summary: Conversation;
  confirmedReadSeq: number;
}

/** All of my conversations, kept in step with the server. */
export class Chat {
  private readonly byId = observable.map<string, ConversationModel>({}, { deep: false });
  private readonly fetches = new Map<string, SyncTask>();
  private readonly disposers = new Map<string, () => void>();
  private listed = false;
  private readonly scope: Scope;
  private readonly people: People;
  private readonly drafts: Drafts;
  private readonly outbox: Outbox;
  private readonly compareHeads: SyncTask;

  constructor(scope: Scope, link: Link, people: People, drafts: Drafts) {
    this.scope = scope;
    this.people = people;
    this.drafts = drafts;
    this.outbox = new Outbox(scope, link);
    this.compareHeads = new SyncTask(scope, () => this.fetchAll());
    makeStore(this);
  }

  /** Those that have a message, the most recently active first. */
  get conversations(): ConversationModel[] {
    const time = ({ lastRow }: ConversationModel) => Date.parse(lastRow?.sentAt ?? '');
    return [...this.byId.values()]
      .filter(({ lastRow }) => lastRow)
      .sort((a, b) => time(b) - time(a));
  }

  /** Of `conversations`. */
  get status(): LoadStatus {
    return this.compareHeads.status(this.listed || this.byId.size > 0);
  }

  get error(): string | undefined {
    return this.compareHeads.error;
  }

  /** For the tab's badge. */
  get unreadTotal(): number {
    return [...this.byId.values()].reduce((total, { unreadCount }) => total + unreadCount, 0);
  }

  get unsentCount(): number {
    return this.outbox.size;
  }

  /** Call when the list shows. It costs nothing once the list has come. */
  async load(): Promise<void> {
    if (!this.listed) await this.refresh();
  }

  refresh(): Promise<void> {
    return this.compareHeads.run();
  }

  get(id: string): ConversationModel | undefined {
    return this.byId.get(id);
  }

  /** For a link to a conversation that `get` does not know. Rejects with 404 if there is none. */
  async find(id: string): Promise<ConversationModel> {
    return this.get(id) ?? this.adopt(await this.scope.api.getConversation({ params: { id } }));
  }

  /** `find`, with a status for a screen to show. */
  lookUp(id: string): Lookup<ConversationModel> {
    return new Lookup(this.scope, this.get(id), () => this.find(id));
  }

  /** The conversation with a connection. Works offline if we have one already. */
  async openWith(userId: string): Promise<ConversationModel> {
    return (
      this.findWith(userId) ??
      this.adopt(await this.scope.api.openConversation({ body: { userId } }))
    );
  }

  refreshWith(userId: string): void {
    const conversation = this.findWith(userId);
    if (conversation) void this.fetchOne(conversation.id);
  }

  /** For when a block changes what I may see. Drafts and the outbox stay. */
  forgetCached(): void {
    for (const id of [...this.byId.keys()]) this.drop(id);
    this.listed = false;
    void this.refresh();
  }

  async restore(): Promise<void> {
    await this.outbox.restore();
    const saved = await this.scope.storage.list<Saved>('conversations');
    runInAction(() => {
      for (const { summary, confirmedReadSeq } of saved.values()) {
        const { thread } = this.adopt({ ...summary, readSeq: confirmedReadSeq }, FROM_CACHE);
        thread.marker.advance(summary.readSeq);
      }
    });
  }

  receive(event: ServerEvent): void {
    if (event.type === 'ready') {
      this.outbox.resend();
      void this.refresh();
    } else if (event.type === 'message') {
      inBackground(this.deliver(event.conversationId, event.message));
    } else if (event.type === 'ack') {
      const { clientId, message } = event;
      const sent = this.outbox.find(clientId);
      if (sent) inBackground(this.deliver(sent.conversationId, { ...message, clientId }));
    } else if (event.type === 'refused') {
      const sent = this.outbox.find(event.clientId);
      this.outbox.refuse(event.clientId, event);
      // A refusal may mean that we are no longer connected.
      if (sent && !event.retryAt) void this.fetchOne(sent.conversationId);
    } else if (event.type === 'read') {
      this.get(event.conversationId)?.thread.readElsewhere(event.readSeq);
    }
  }

  private findWith(userId: string): ConversationModel | undefined {
    return [...this.byId.values()].find(({ peer }) => peer?.id === userId);
  }

  private async deliver(id: string, message: Message): Promise<void> {
    if (!this.byId.has(id)) await this.fetchOne(id);
    const thread = this.get(id)?.thread;
    await thread?.history.restore();
    runInAction(() => {
      thread?.receive(message);
      if (message.clientId) this.outbox.remove(message.clientId);
    });
  }

  private async fetchAll(): Promise<void> {
    const unlisted = new Set(this.byId.keys());
    const behind: Thread[] = [];
    let cursor: string | undefined;
    do {
      const asOf = now();
      const page = await this.scope.api.listConversations({ query: { cursor } });
      runInAction(() => {
        for (const summary of page.items) {
          const knownRev = this.get(summary.id)?.thread.current.rev ?? summary.rev;
          const { thread, viewers } = this.adopt(summary, asOf);
          const isWanted = viewers > 0 || summary.unreadCount > 0 || thread.sync.error;
          if (isWanted || summary.rev > knownRev) behind.push(thread);
          unlisted.delete(summary.id);
        }
        this.listed = true;
      });
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    // One that moved up while we paged is skipped too, so only a 404 removes a conversation.
    for (const id of unlisted) await this.fetchOne(id);
    for (const thread of behind) await thread.sync.run();
  }

  private fetchOne(id: string): Promise<void> {
    const task =
      this.fetches.get(id) ??
      new SyncTask(this.scope, async () => {
        const asOf = now();
        try {
          const summary = await this.scope.api.getConversation({ params: { id } });
          void this.adopt(summary, asOf).thread.sync.run();
        } catch (error) {
          if (!isGone(error)) throw error;
          this.forget(id);
        }
      });
    this.fetches.set(id, task);
    return task.run();
  }

  private adopt(summary: Conversation, asOf: Moment = now()): ConversationModel {
    const conversation = this.get(summary.id) ?? this.create(summary, asOf);
    conversation.thread.update(summary);
    conversation.peer = summary.peer && this.people.adopt(summary.peer, asOf);
    return conversation;
  }

  private create(summary: Conversation, asOf: Moment): ConversationModel {
    const { scope, outbox } = this;
    const { id } = summary;
    const thread = new Thread(scope, summary, {
      refreshSummary: () => void this.fetchOne(id),
      forget: () => this.forget(id),
    });
    const conversation = new ConversationModel(scope, thread, outbox, this.drafts.message(id));
    const stopSaving = reaction(
      (): Saved => ({ summary: thread.current, confirmedReadSeq: thread.marker.confirmedSeq }),
      (saved) => scope.storage.save('conversations', id, saved),
      { signal: scope.signal, equals: compareStructural, fireImmediately: asOf !== FROM_CACHE },
    );
    // Catching up can bring my own message before its acknowledgement does.
    const stopSettling = reaction(
      () => thread.history.messages,
      (messages) => messages.forEach(({ clientId }) => clientId && outbox.remove(clientId)),
      { signal: scope.signal },
    );
    this.disposers.set(id, () => [stopSaving, stopSettling].forEach((stop) => stop()));
    this.byId.set(id, conversation);
    return conversation;
  }

  private forget(id: string): void {
    this.drop(id);
    this.drafts.message(id).clear();
    for (const { clientId } of this.outbox.for(id)) this.outbox.remove(clientId);
  }

  private drop(id: string): void {
    this.disposers.get(id)?.();
    this.byId.delete(id);
    this.scope.storage.save('conversations', id, undefined);
    this.scope.storage.save('history', id, undefined);
  }
}
