import { BUNDLED_FLAGS } from '@coursemate/contract';
import { expect, test } from 'vitest';
import { eventually, openCampus } from '../testing/campus';
import { Phone } from '../testing/phone';

const { server, newPhone, phoneOf } = await openCampus();

test('flags are the bundled ones, then the cached ones, then the server’s', async () => {
  const phone = new Phone(server.url);
  phone.goOffline();
  await phone.launch();
  expect(phone.app.flags).toEqual(BUNDLED_FLAGS);

  phone.wire.answer('GET /config', 200, { quiz_posts_enabled: false });
  await eventually(() => expect(phone.app.online).toBe(false));
  phone.goOnline();
  await eventually(() => expect(phone.keyValues.has('flags')).toBe(true));

  phone.goOffline();
  await phone.launch();
  expect(phone.app.flags).toEqual({ ...BUNDLED_FLAGS, quiz_posts_enabled: false });

  await eventually(() => expect(phone.app.online).toBe(false));
  phone.goOnline();
  await eventually(() => expect(phone.app.flags.quiz_posts_enabled).toBe(true));
});

test('a phone with signal but no data is offline, and finds out by itself when data returns', async () => {
  const phone = await phoneOf(await server.student());
  phone.wire.connected = false;
  await phone.account.refresh();
  expect(phone.app.online).toBe(false);

  phone.wire.connected = true;
  await eventually(() => expect(phone.app.online).toBe(true));
});

test('a Wi-Fi login page counts as offline', async () => {
  const phone = await phoneOf(await server.student());
  const { me } = phone.account;
  phone.wire.answer('GET /me', 200, '<html>Please log in to the campus Wi-Fi</html>');
  await phone.account.refresh();
  expect(phone.app.online).toBe(false);
  expect(phone.account.me).toBe(me);
});

test('damaged storage leads to the welcome screen', async () => {
  const phone = await newPhone();
  for (const key of ['signIn', 'me', 'flags', 'toRevoke']) phone.keyValues.set(key, '{"cut');
  await phone.launch();
  expect(phone.app.session.stage).toBe('signedOut');
});
