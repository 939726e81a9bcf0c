import type { ServerEvent } from '@coursemate/contract';
import type { ChatFrame, ChatTransport, TransportOwner } from './chat-transport';

/** In-memory publish and subscribe. Whoever holds it plays the server. */
export class MemoryTransport implements ChatTransport {
  private owner: TransportOwner | undefined;
  private readonly subscribers = new Set<(frame: ChatFrame) => void>();

  constructor(owner: TransportOwner) {
    this.owner = owner;
  }

  send(frame: ChatFrame): void {
    for (const subscriber of this.subscribers) subscriber(frame);
  }

  probe(): void {}

  close(): void {
    this.owner = undefined;
    this.subscribers.clear();
  }

  subscribe(subscriber: (frame: ChatFrame) => void): void {
    this.subscribers.add(subscriber);
  }

  publish(event: ServerEvent): void {
    this.owner?.onEvent(event);
  }

  drop(code?: number): void {
    this.owner?.onDown(code);
  }
}
