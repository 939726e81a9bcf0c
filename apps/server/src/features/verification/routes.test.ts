import { afterAll, describe, expect, test } from 'vitest';
import { HOUR, later, MINUTE } from '../../platform/clock.ts';
import { refusal, startTestServer, statusOf, times, uniqueEmail } from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const send = (student, email = student.email) =>
  student.api.sendSchoolEmailCode({ body: { email } });
const confirm = (student, code) => student.api.confirmSchoolEmail({ body: { code } });

async function codeFor(student, email = student.email) {
  await send(student, email);
  return server.mailbox.nextCode(email);
}

/** Six digits that are none of the real codes. */
const otherThan = (...codes) =>
  ['000000', '111111', '222222', '333333'].find((code) => !codes.includes(code));

async function wait(student, milliseconds) {
  server.clock.advance(milliseconds);
  await server.renew(student);
}

test('acceptance 1: the mailed code for a unn.edu.ng address verifies the student', async () => {
  const student = await server.applicant();
  const code = await codeFor(student);
  expect((await student.api.getMe()).verificationStatus).toBe('pending');
  expect(await confirm(student, code)).toMatchObject({
    verificationStatus: 'verified',
    schoolEmail: student.email,
    emailConfirmed: true,
  });
  // The token is the one from before: standing comes from the database.
  expect(await statusOf(student.api.getNetworkFeed())).toBe('ok');
  expect(await statusOf(confirm(student, code))).toBe(409);
});

test('acceptance 2: a pending student who calls the feed gets 403', async () => {
  const student = await server.applicant();
  await send(student);
  expect(await refusal(student.api.getNetworkFeed())).toMatchObject({
    status: 403,
    code: 'not_verified',
  });
});

test('acceptance 3: the sixth try is blocked for an hour, even with the right code', async () => {
  const student = await server.applicant();
  const code = await codeFor(student);
  for (let miss = 1; miss <= 5; miss++) {
    expect(await refusal(confirm(student, otherThan(code)))).toMatchObject({
      status: 400,
      code: 'wrong_code',
    });
  }
  expect(await refusal(confirm(student, code))).toMatchObject({
    status: 429,
    message: expect.stringContaining('wait 1 hour'),
    retryAt: later(server.clock.now(), HOUR).toISOString(),
  });

  await wait(student, HOUR - MINUTE);
  const fresh = await codeFor(student);
  expect((await refusal(confirm(student, fresh))).message).toContain('wait 1 minute');
  await wait(student, MINUTE);
  expect(await student.api.getSchoolEmailCodeState()).toMatchObject({
    attemptsLeft: 5,
    lockedUntil: null,
  });
  expect(await statusOf(confirm(student, fresh))).toBe('ok');
});

describe('the address', () => {
  test.each([
    ['university-of-ibadan', 'stu.ui.edu.ng', 'ok'],
    ['university-of-nigeria-nsukka', 'pg.cs.unn.edu.ng', 'ok'],
    ['university-of-nigeria-nsukka', 'UNN.edu.NG', 'ok'],
    ['university-of-nigeria-nsukka', 'notunn.edu.ng', 400],
    ['university-of-nigeria-nsukka', 'unn.edu.ng.example.com', 400],
    ['university-of-nigeria-nsukka', 'alumni.unn.edu.ng', 400],
    ['university-of-nigeria-nsukka', 'mail.staff.unn.edu.ng', 400],
    ['university-of-nigeria-nsukka', 'unilag.edu.ng', 400],
    ['abdu-gusau-polytechnic-talata-mafara', 'unn.edu.ng', 400],
  ])('for %s at %s is %s', async (institutionId, domain, status) => {
    const student = await server.applicant({ institutionId });
    expect(await statusOf(send(student, uniqueEmail(domain)))).toBe(status);
  });

  test('on an unconfirmed domain verifies nobody', async () => {
    const schools = await server.db.selectFrom('institutions').selectAll().execute();
    const school = schools.find((row) => row.unconfirmed_domains.length > 0);
    const student = await server.applicant({ institutionId: school.id });
    expect(await statusOf(send(student, uniqueEmail(school.unconfirmed_domains[0])))).toBe(400);
  });

  test('verifies one account, whatever its case or +tag, and a clash shows only after a correct code', async () => {
    const first = await server.student();
    const second = await server.applicant();
    const alias = first.email.replace('@', '+Again@').toUpperCase();
    const code = await codeFor(second, alias);
    expect((await refusal(confirm(second, otherThan(code)))).code).toBe('wrong_code');
    expect(await statusOf(confirm(second, code))).toBe(409);
    expect((await second.api.getMe()).verificationStatus).toBe('pending');
  });

  test('verifies one of two accounts that race for it', async () => {
    const email = uniqueEmail();
    const [one, other] = await times(2, () => server.applicant());
    const codes = [await codeFor(one, email), await codeFor(other, email)];
    const statuses = await Promise.all([
      statusOf(confirm(one, codes[0])),
      statusOf(confirm(other, codes[1])),
    ]);
    expect(new Set(statuses)).toEqual(new Set(['ok', 409]));
  });

  test('is asked for only once the profile is complete', async () => {
    expect(await statusOf(send(await server.signUp()))).toBe(409);
  });
});

describe('attempts', () => {
  test('belong to the account: resending or changing address resets nothing', async () => {
    const student = await server.applicant();
    const first = await codeFor(student);
    await times(3, () => statusOf(confirm(student, otherThan(first))));
    const second = await codeFor(student, uniqueEmail());
    expect((await student.api.getSchoolEmailCodeState()).attemptsLeft).toBe(2);
    await times(2, () => statusOf(confirm(student, otherThan(first, second))));
    expect(await statusOf(confirm(student, second))).toBe(429);
  });

  test('made all at once still number five', async () => {
    const student = await server.applicant();
    const code = await codeFor(student);
    const statuses = await times(20, () => statusOf(confirm(student, otherThan(code))));
    expect(statuses.filter((status) => status === 400)).toHaveLength(5);
    expect(statuses.filter((status) => status === 429)).toHaveLength(15);
  });

  test('are not spent on something that is not a code', async () => {
    const student = await server.applicant();
    await send(student);
    expect((await refusal(confirm(student, '123'))).fields).toHaveProperty('code');
    expect((await student.api.getSchoolEmailCodeState()).attemptsLeft).toBe(5);
  });
});

describe('a code', () => {
  test('lives out its 15 minutes after a newer one is sent, and may be pasted with spaces', async () => {
    const student = await server.applicant();
    const code = await codeFor(student);
    await wait(student, 15 * MINUTE - 1);
    await codeFor(student, uniqueEmail());
    const me = await confirm(student, ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`);
    expect(me.schoolEmail).toBe(student.email);
  });

  test('expires after 15 minutes', async () => {
    const student = await server.applicant();
    const code = await codeFor(student);
    await wait(student, 15 * MINUTE);
    expect(await refusal(confirm(student, code))).toMatchObject({
      status: 400,
      message: expect.stringContaining('expired'),
    });
  });

  test('is sent five times an hour at most', async () => {
    const student = await server.applicant();
    const statuses = await times(7, () => statusOf(send(student)));
    expect(statuses.filter((status) => status === 'ok')).toHaveLength(5);
    expect((await refusal(send(student))).retryAt).toBe(
      later(server.clock.now(), HOUR).toISOString(),
    );
    await wait(student, HOUR);
    expect(await statusOf(send(student))).toBe('ok');
  });

  test('for one school does not verify the student at another', async () => {
    const student = await server.applicant();
    const code = await codeFor(student);
    const me = await student.api.updateMe({ body: { institutionId: 'university-of-lagos' } });
    expect(me.verificationStatus).toBe('unverified');
    expect((await student.api.getSchoolEmailCodeState()).email).toBeNull();
    expect(await statusOf(confirm(student, code))).toBe(400);
  });

  test("is no use on someone else's account", async () => {
    const [owner, other] = await times(2, () => server.applicant());
    const code = await codeFor(owner);
    expect(await statusOf(confirm(other, code))).toBe(400);
  });
});
