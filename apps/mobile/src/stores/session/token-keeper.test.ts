import { describe, expect, test } from 'vitest';
import { eventually, openCampus } from '../../testing/campus';
import { Phone } from '../../testing/phone';

const { server, phoneOf, newPhone } = await openCampus();

const REFRESH = 'POST /auth/refresh';
const expireAccessTokens = () => server.clock.advance(24 * 60 * 60 * 1000);
const editBio = (phone: Phone) => phone.account.updateProfile({ bio: 'Hello' });

/** Not yet verified, so no socket renews the token behind the test's back. */
const newcomerPhone = async () => phoneOf(await server.signUp());

test('ten parallel 401s cause one refresh', async () => {
  const phone = await newcomerPhone();
  expireAccessTokens();
  await Promise.all(Array.from({ length: 10 }, () => editBio(phone)));
  expect(phone.wire.count('PATCH /me')).toBe(20);
  expect(phone.wire.count(REFRESH)).toBe(1);
});

test('a 401 that arrives after the refresh causes no second one', async () => {
  const phone = await newcomerPhone();
  expireAccessTokens();
  const slow = phone.wire.holdReply('PATCH /me');
  const slowEdit = editBio(phone);
  await slow.answered;
  await editBio(phone);
  slow.release();
  await slowEdit;
  expect(phone.wire.count(REFRESH)).toBe(1);
});

test('a wrong password is not taken for an expired token', async () => {
  const ada = await server.signUp();
  const phone = await phoneOf(ada);
  const change = { currentPassword: 'not my password', newPassword: 'plantain and beans' };
  await expect(phone.account.security.changePassword(change)).rejects.toThrow();
  expect(phone.wire.count('POST /me/password')).toBe(1);
  expect(phone.app.session.stage).toBe('onboarding');

  const other = await newPhone();
  await expect(
    other.app.session.signIn({ email: ada.email, password: 'not my password' }),
  ).rejects.toMatchObject({ code: 'wrong_credentials' });
  expect([...phone.wire.calls, ...other.wire.calls]).not.toContain(REFRESH);
});

describe('nobody is signed out when a refresh meets', () => {
  const failures: Record<string, (phone: Phone) => void> = {
    'a timeout': ({ wire }) => wire.loseRequest(REFRESH),
    'a lost reply': ({ wire }) => wire.loseReply(REFRESH),
    'a 500': ({ wire }) => wire.answer(REFRESH, 500, { code: 'server_error', message: 'Sorry.' }),
    'a limit': ({ wire }) => wire.answer(REFRESH, 429, { code: 'rate_limited', message: 'Wait.' }),
    "a proxy's 401": ({ wire }) => wire.answer(REFRESH, 401, '<html>Log in</html>'),
  };
  test.for(Object.entries(failures))('%s', async ([, fail]) => {
    const phone = await newcomerPhone();
    expireAccessTokens();
    fail(phone);
    await expect(editBio(phone)).rejects.toThrow();
    await editBio(phone);
    expect(phone.account.me.bio).toBe('Hello');
  });
});

test('two tabs take turns with one refresh token', async () => {
  const first = await newcomerPhone();
  const second = await new Phone(server.url, first).launch();
  await second.account.refresh();
  for (const tab of [first, first, first, second, first]) {
    expireAccessTokens();
    await editBio(tab);
  }
  expect(second.wire.count(REFRESH)).toBe(1);
  expect([first.app.session.stage, second.app.session.stage]).toEqual(['onboarding', 'onboarding']);
});

test('a refresh that is answered after sign-out does not sign the student back in', async () => {
  const phone = await newcomerPhone();
  expireAccessTokens();
  const slow = phone.wire.holdReply(REFRESH);
  const edit = editBio(phone);
  await slow.answered;
  await phone.app.session.signOut();
  slow.release();
  await expect(edit).rejects.toMatchObject({ code: 'not_signed_in' });
  await phone.launch();
  expect(phone.app.session.stage).toBe('signedOut');
});

test('a socket that is refused an old token gets a new one', async () => {
  const phone = await phoneOf(await server.student());
  phone.relay?.cut();
  const listed = phone.wire.count('GET /conversations');
  expireAccessTokens();
  phone.relay?.connect();
  await eventually(() => expect(phone.wire.count('GET /conversations')).toBeGreaterThan(listed));
  expect(phone.wire.count(REFRESH)).toBe(1);
});
