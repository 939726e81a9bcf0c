import { once } from 'node:events';
import { SOCKET_PATH, type ServerEvent } from '@coursemate/contract';
import { WebSocket, type ClientOptions } from 'ws';

type EventOf<Type> = Extract<ServerEvent, { type: Type }>;

/** A real WebSocket that keeps every event it receives. */
export class TestSocket {
  readonly events: ServerEvent[] = [];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;
  readonly raw: WebSocket;
  readonly #taken = new WeakSet<ServerEvent>();

  static async open(url: string, options?: ClientOptions): Promise<TestSocket> {
    const socket = new TestSocket(new WebSocket(url.replace('http', 'ws') + SOCKET_PATH, options));
    await once(socket.raw, 'open');
    return socket;
  }

  private constructor(raw: WebSocket) {
    // A test may wait for hundreds of events at once.
    this.raw = raw.setMaxListeners(0);
    this.closed = new Promise((resolve) => raw.on('close', resolve));
    // A broken link also closes, which is what tests look at.
    raw.on('error', () => {});
    raw.on('message', (data: Buffer) => {
      const frame: ServerEvent | ServerEvent[] = JSON.parse(data.toString());
      this.events.push(...[frame].flat());
    });
  }

  send(frame: unknown): void {
    this.raw.send(JSON.stringify(frame));
  }

  all<Type extends ServerEvent['type']>(type: Type): EventOf<Type>[] {
    return this.events.filter((event): event is EventOf<Type> => event.type === type);
  }

  /** Waits for the oldest event of a type that no earlier call has returned. */
  async next<Type extends ServerEvent['type']>(type: Type): Promise<EventOf<Type>> {
    for (;;) {
      const event = this.all(type).find((candidate) => !this.#taken.has(candidate));
      if (event) {
        this.#taken.add(event);
        return event;
      }
      await once(this.raw, 'message', { signal: AbortSignal.timeout(15_000) });
    }
  }

  /** Once this resolves, whatever the server had delivered before it has arrived. */
  async settle(): Promise<void> {
    this.send({ type: 'ping' });
    await this.next('pong');
  }
}
