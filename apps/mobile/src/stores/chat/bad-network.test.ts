import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { eventually, openCampus } from '../../testing/campus';
import { deliverAll } from '../../testing/relay';
import { seededRandom } from '../../testing/seeded-random';

const { friends } = await openCampus();

const STEPS = 250;

test.for([1, 2, 3])(
  'through drops, repeats, reordering and restarts, the app ends equal to the server (seed %i)',
  async (seed) => {
    const { ada, id, phone, chat, bolaSays, onServer } = await friends();
    const [act, luck] = [await seededRandom(seed), await seededRandom(-seed)];
    const patient = phone.timing;
    phone.timing = { ...patient, socketReply: 60 };
    phone.meddle = (_, deliver) => {
      const copies = luck() < 0.2 ? 0 : luck() < 0.25 ? 2 : 1;
      for (let copy = 0; copy < copies; copy++) setTimeout(deliver, luck() * 40);
    };
    phone.wire.weather = () =>
      luck() < 0.8 ? 'delivered' : luck() < 0.5 ? 'requestLost' : 'replyLost';
    await phone.launch();

    const written = { ada: [] as string[], bola: [] as string[] };
    for (let step = 0; step < STEPS; step++) {
      const roll = act();
      const text = `Step ${step}`;
      if (roll < 0.3)
        await chat()
          .send(text)
          .then(() => written.ada.push(text));
      else if (roll < 0.7) await bolaSays(text).then(() => written.bola.push(text));
      else if (roll < 0.74) await phone.launch();
      else if (roll < 0.77) phone.goOffline();
      else if (roll < 0.87) phone.goOnline();
      else if (roll < 0.9) phone.reconnect();
      else if (roll < 0.95) chat().view()();
      else void chat().loadOlder();
      await sleep(act() * 15);

      const keys = chat().rows.map(({ key }) => key);
      expect(new Set(keys).size).toBe(keys.length);
    }

    expect(Math.min(written.ada.length, written.bola.length)).toBeGreaterThan(STEPS / 5);
    expect(phone.wire.count(`GET /conversations/${id}/changes`)).toBeGreaterThan(5);

    // Only a new connection reveals that the very last frame was dropped.
    phone.meddle = deliverAll;
    phone.wire.weather = undefined;
    phone.goOnline();
    phone.reconnect();
    await eventually(() => expect(phone.account.chat.unsentCount).toBe(0));

    const messages = await onServer();
    const sentBy = (mine: boolean) =>
      messages.filter(({ senderId }) => (senderId === ada.id) === mine).map(({ text }) => text);
    expect({ ada: sentBy(true), bola: sentBy(false) }).toEqual(written);

    const expectFreshFetch = () =>
      eventually(async () => {
        await chat().loadOlder();
        expect(chat().thread.history.messages).toEqual(messages);
        expect(chat().thread.current).toEqual(await ada.api.getConversation({ params: { id } }));
      });
    await expectFreshFetch();

    phone.timing = patient;
    await phone.launch();
    await chat().load();
    await expectFreshFetch();
  },
);
