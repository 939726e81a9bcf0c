import { expect, onTestFinished, test, vi } from 'vitest';
import { eventually, openCampus, states, texts } from '../../testing/campus';
import type { Phone } from '../../testing/phone';
import { deliverAll } from '../../testing/relay';

const { server, friends } = await openCampus();

/** Keeps every send from the server, and lists them. */
function swallowSends(phone: Phone) {
  const sends: { clientId: string; text: string }[] = [];
  phone.meddle = (frame, deliver) => (frame.type === 'send' ? sends.push(frame) : deliver());
  return sends;
}

test('a message shows at once, is stored before it is sent, and keeps its row when sent', async () => {
  const { phone, chat } = await friends();
  let shelvesAtSend: unknown[] | undefined;
  phone.meddle = (frame, deliver) => {
    if (frame.type === 'send') shelvesAtSend ??= phone.shelves();
    deliver();
  };
  chat().draft.set('Hello ');
  const sending = chat().send('Hello ');
  const [row] = chat().rows;
  expect(row).toMatchObject({ text: 'Hello', state: 'sending', mine: true });
  expect(chat().draft.value).toBeUndefined();

  // A new connection sends whatever waits, which must not yet include this.
  phone.relay?.publish({ type: 'ready' });
  await sending;
  await eventually(() => expect(chat().rows).toMatchObject([{ key: row?.key, state: 'sent' }]));
  expect(shelvesAtSend).toContain('outbox');
  await eventually(() => expect(phone.shelves()).not.toContain('outbox'));
});

test('offline messages stay sending, survive a restart, and go in order', async () => {
  const { phone, chat, onServer } = await friends();
  phone.goOffline();
  for (const text of ['One', 'Two']) await chat().send(text);
  await phone.launch();
  await chat().send('Three');
  expect(states(chat())).toEqual(['sending', 'sending', 'sending']);

  phone.goOnline();
  await eventually(() => expect(states(chat())).toEqual(['sent', 'sent', 'sent']));
  expect((await onServer()).map(({ text }) => text)).toEqual(['One', 'Two', 'Three']);
});

test('only one send at a time awaits its answer', async () => {
  const { phone, chat } = await friends();
  const sends = swallowSends(phone);
  await Promise.all([chat().send('One'), chat().send('Two')]);
  expect(sends).toMatchObject([{ text: 'One' }]);
});

test('a send whose acknowledgement is lost is repeated, and is not doubled', async () => {
  const { phone, chat, onServer } = await friends();
  phone.timing = { ...phone.timing, socketReply: 200 };
  await phone.launch();
  await phone.account.chat.refresh();
  let acks = 0;
  phone.meddle = (frame, deliver) => (frame.type !== 'ack' || acks++ > 0) && deliver();
  await chat().send('Once');
  await eventually(() => expect(states(chat())).toEqual(['sent']));
  expect(await onServer()).toHaveLength(1);
});

test('a refused message keeps its text through a restart, and can be retried or discarded', async () => {
  const { ada, bola, phone, chat, onServer } = await friends();
  phone.goOffline();
  for (const text of ['Retry me', 'Discard me']) await chat().send(text);
  await bola.api.removeConnection({ params: { userId: ada.id } });
  phone.goOnline();
  await eventually(() => expect(states(chat())).toEqual(['failed', 'failed']));
  await eventually(() => expect(chat().canSend).toBe(false));

  await phone.launch();
  await server.connect(ada, bola);
  await eventually(() => expect(chat().canSend).toBe(true));
  await chat().send('Later');
  await eventually(() => expect(states(chat())).toEqual(['sent', 'failed', 'failed']));

  const [, retried, discarded] = chat().rows;
  expect(retried).toMatchObject({ text: 'Retry me', failure: expect.any(String) });
  chat().retry(retried);
  chat().discard(discarded);
  await eventually(() => expect(states(chat())).toEqual(['sent', 'sent']));
  expect((await onServer()).map(({ text }) => text)).toEqual(['Later', 'Retry me']);
});

test('a refusal with a time to retry only postpones the queue', async () => {
  const { phone, chat } = await friends();
  const sends = swallowSends(phone);
  for (const text of ['One', 'Two']) await chat().send(text);
  phone.meddle = deliverAll;
  phone.relay?.publish({
    type: 'refused',
    clientId: sends[0].clientId,
    code: 'rate_limited',
    message: 'Slow down.',
    retryAt: new Date(Date.now() + 50).toISOString(),
  });
  expect(states(chat())).toEqual(['sending', 'sending']);
  await eventually(() => expect(states(chat())).toEqual(['sent', 'sent']));
  expect(texts(chat())).toEqual(['One', 'Two']);
});

test('text that the server would refuse stays in the composer', async () => {
  const { chat } = await friends();
  const essay = 'a'.repeat(4001);
  chat().draft.set(essay);
  await expect(chat().send(essay)).rejects.toThrow('too long');
  expect(chat().draft.value).toBe(essay);
  expect(chat().rows).toEqual([]);
});

test('a message that cannot be stored is not sent, and returns to the composer', async () => {
  const { phone, chat } = await friends();
  const sends = swallowSends(phone);
  const log = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  phone.database.exec(`create trigger full before insert on records when new.shelf = 'outbox'
                       begin select raise(abort, 'disk is full'); end`);
  await expect(chat().send('Hello')).rejects.toThrow('disk is full');
  expect(chat().draft.value).toBe('Hello');
  expect([...chat().rows, ...sends]).toEqual([]);
});
