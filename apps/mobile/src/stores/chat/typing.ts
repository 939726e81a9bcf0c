import { observable } from 'mobx';
import type { Link } from '../link';
import { makeStore } from '../shared/make-store';
import type { Scope } from '../shared/scope';

/** Who is typing in one conversation, and telling them when I am. Nothing here is stored. */
export class Typing {
  private readonly timers = observable.map<string, ReturnType<typeof setTimeout>>(
    {},
    { deep: false },
  );
  private announcedAt = -Infinity;
  private readonly interval: number;
  private readonly link: Link;
  private readonly id: string;

  constructor(scope: Scope, link: Link, conversationId: string) {
    this.interval = scope.platform.timing.typingRepeat;
    this.link = link;
    this.id = conversationId;
    makeStore(this);
    scope.signal.addEventListener('abort', () =>
      this.timers.forEach((timer) => clearTimeout(timer)),
    );
  }

  get userIds(): string[] {
    return [...this.timers.keys()];
  }

  /** Call on every keystroke. */
  announce(): void {
    if (!this.link.up || performance.now() - this.announcedAt < this.interval) return;
    this.announcedAt = performance.now();
    this.link.send({ type: 'typing', conversationId: this.id });
  }

  hear(userId: string): void {
    clearTimeout(this.timers.get(userId));
    this.timers.set(
      userId,
      setTimeout(() => this.stop(userId), 2 * this.interval),
    );
  }

  stop(userId: string): void {
    clearTimeout(this.timers.get(userId));
    this.timers.delete(userId);
  }
}
