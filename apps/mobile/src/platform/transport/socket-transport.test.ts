import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { CLOSE_CODES } from '@coursemate/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocketServer, type WebSocket } from 'ws';
import { backoff, TIMING, type Timing } from '../timing';
import { SocketTransport } from './socket-transport';

const eventually = (check: () => void) => vi.waitFor(check, { timeout: 20_000, interval: 5 });

/** A server that does only what the test says, since the real one cannot be made to misbehave. */
async function connect(timing: Partial<Timing> = {}) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const links: { socket: WebSocket; url?: string; frames: unknown[] }[] = [];
  server.on('connection', (socket, { url }) => {
    const frames: unknown[] = [];
    links.push({ socket, url, frames });
    socket.on('message', (data: Buffer) => frames.push(JSON.parse(data.toString())));
  });
  const credentials = {
    accessToken: 'first',
    renew: vi.fn(async () => void (credentials.accessToken = 'second')),
  };
  const owner = { credentials, onEvent: vi.fn(), onDown: vi.fn() };
  const transport = new SocketTransport(
    `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    owner,
    { ...TIMING, firstRetry: 5, longestRetry: 20, ...timing },
  );
  onTestFinished(() => {
    transport.close();
    server.close();
  });
  async function link(index: number) {
    await eventually(() => expect(links[index]?.frames[0]).toBeDefined());
    return links[index];
  }
  return { transport, owner, link, links };
}

const READY = '{"type":"ready"}';

test('the token goes in the first frame and stays out of the URL', async () => {
  const { transport, link } = await connect();
  transport.send({ type: 'send', conversationId: 'c', clientId: 'early', text: 'Too soon' });
  expect(await link(0)).toMatchObject({ url: '/ws', frames: [{ type: 'auth', token: 'first' }] });
});

test('a frame may hold several events, and one that makes no sense is skipped', async () => {
  const { owner, link } = await connect();
  const { socket } = await link(0);
  for (const frame of [READY, '<html>', 'null', '[{"type":"pong"},7,{"type":"read"}]']) {
    socket.send(frame);
  }
  await eventually(() => expect(owner.onEvent).toHaveBeenCalledTimes(3));
  expect(owner.onEvent.mock.calls.map(([{ type }]) => type)).toEqual(['ready', 'pong', 'read']);
});

test('a dropped link is made again', async () => {
  const { owner, link } = await connect();
  (await link(0)).socket.close(CLOSE_CODES.tryAgain);
  await link(1);
  expect(owner.onDown).toHaveBeenCalledExactlyOnceWith(CLOSE_CODES.tryAgain);
  expect(owner.credentials.renew).not.toHaveBeenCalled();
});

test('a refused token is renewed, and the new one tried without waiting', async () => {
  const { link } = await connect({ firstRetry: 600_000, longestRetry: 600_000 });
  (await link(0)).socket.close(CLOSE_CODES.notSignedIn);
  expect((await link(1)).frames).toEqual([{ type: 'auth', token: 'second' }]);
});

test('a token that expired during an outage costs no further pause', async () => {
  const { transport, owner, link } = await connect({ firstRetry: 600_000, longestRetry: 600_000 });
  (await link(0)).socket.close(CLOSE_CODES.tryAgain);
  await eventually(() => expect(owner.onDown).toHaveBeenCalled());
  transport.probe();
  (await link(1)).socket.close(CLOSE_CODES.notSignedIn);
  expect((await link(2)).frames).toEqual([{ type: 'auth', token: 'second' }]);
});

test('a silent link is pinged, and replaced when nothing answers', async () => {
  const { link } = await connect({ heartbeat: 10, socketReply: 10 });
  const first = await link(0);
  first.socket.send(READY);
  await link(1);
  expect(first.frames).toContainEqual({ type: 'ping' });
});

test('a link that answers its pings is kept', async () => {
  const { owner, link } = await connect({ heartbeat: 5 });
  const { socket, frames } = await link(0);
  socket.on('message', () => socket.send('{"type":"pong"}'));
  socket.send(READY);
  await eventually(() => expect(frames.length).toBeGreaterThan(4));
  expect(owner.onDown).not.toHaveBeenCalled();
});

test('an attempt that hangs is replaced as soon as the network changes', async () => {
  const { transport, link } = await connect({ request: 600_000 });
  const { socket } = await link(0);
  transport.probe();
  const [, second] = await Promise.all([once(socket, 'close'), link(1)]);
  expect(second.frames).toEqual([{ type: 'auth', token: 'first' }]);
});

test('a closed transport stays closed', async () => {
  const { transport, owner, link, links } = await connect();
  const { socket } = await link(0);
  transport.close();
  transport.probe();
  await once(socket, 'close');
  expect(links).toHaveLength(1);
  expect(owner.onDown).not.toHaveBeenCalled();
});

test('the pause before a retry doubles up to a ceiling, and differs between phones', () => {
  for (const [failures, most] of [
    [0, 1000],
    [3, 8000],
    [2000, 30_000],
  ] as const) {
    const pauses = Array.from({ length: 50 }, () => backoff(failures, TIMING));
    expect(Math.min(...pauses)).toBeGreaterThanOrEqual(most / 2);
    expect(Math.max(...pauses)).toBeLessThanOrEqual(most);
    expect(new Set(pauses).size).toBeGreaterThan(1);
  }
});
