import { afterAll, describe, expect, test } from 'vitest';
import {
  allPages,
  PROFILE,
  refusal,
  startTestServer,
  statusOf,
  times,
  uniqueEmail,
} from '../../testing/index.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const edit = (student, body) => student.api.updateMe({ body });

describe('editing my profile', () => {
  test('steps add up to a complete profile, and each leaves the rest alone', async () => {
    const student = await server.signUp();
    const { learningStyle, ...rest } = PROFILE;
    for (const [field, value] of Object.entries(rest)) {
      expect((await edit(student, { [field]: value })).profileComplete).toBe(false);
    }
    expect(await edit(student, { learningStyle })).toMatchObject({
      ...PROFILE,
      profileComplete: true,
    });
    expect(await edit(student, {})).toMatchObject(PROFILE);
  });

  test.each([
    { displayName: 'A' },
    { displayName: 'x'.repeat(51) },
    { displayName: null },
    { bio: 'x'.repeat(301) },
    { level: 200 },
    { level: '800' },
    { institutionId: 'hogwarts' },
    { interests: ['Coding', 'Football'] },
    { interests: ['Coding', 'coding', 'CODING'] },
    { interests: ['Coding', 'Football', 'Quidditch'] },
    { goals: [] },
    { goals: ['Football'] },
    { learningStyle: 'osmosis' },
  ])('%j is refused beside its field', async (body) => {
    const error = await refusal(edit(await server.signUp(), body));
    expect([error.status, Object.keys(error.fields)]).toEqual([400, Object.keys(body)]);
  });

  test("tags take the vocabulary's spelling, and a course may be any text", async () => {
    const body = {
      interests: ['coding', ' AFROBEATS', 'Chess'],
      courseName: 'Fisheries (Part-time)',
      level: 'HND2',
    };
    expect(await edit(await server.signUp(), body)).toMatchObject({
      ...body,
      interests: ['Coding', 'Afrobeats', 'Chess'],
    });
  });

  test('standing cannot be set by hand', async () => {
    const me = await edit(await server.applicant(), {
      verificationStatus: 'verified',
      ageBand: '16-17',
    });
    expect(me).toMatchObject({ verificationStatus: 'unverified', ageBand: '18+' });
  });

  test('a verified student keeps the school that they were verified at', async () => {
    const student = await server.student();
    expect(await statusOf(edit(student, { institutionId: 'university-of-lagos' }))).toBe(409);
    expect(await edit(student, { ...PROFILE, level: '300' })).toMatchObject({
      level: '300',
      verificationStatus: 'verified',
    });
  });
});

test('a profile shows the relation and the count of connections, and an unverified one is missing', async () => {
  const [viewer, friend] = await times(2, () => server.student());
  await server.connect(viewer, friend);
  const view = ({ id }) => viewer.api.getProfile({ params: { id } });
  expect(await view(friend)).toMatchObject({
    relation: 'connected',
    connectionCount: 1,
    school: 'UNN',
  });
  expect((await view(viewer)).relation).toBe('self');
  expect(await statusOf(view(await server.applicant()))).toBe(404);
  expect(await statusOf(view({ id: 'not-an-id' }))).toBe(404);
});

describe('searching for people', async () => {
  const viewer = await server.student({ displayName: 'Osun Viewer' });
  const lagos = (displayName) =>
    server.student(
      { displayName, institutionId: 'university-of-lagos' },
      { email: uniqueEmail('unilag.edu.ng') },
    );
  await lagos('Ọ̀ṣun Adébáyọ̀');
  await server.student({ displayName: 'Zainab Ọ̀ṣun'.normalize('NFD') });
  await server.student({ displayName: 'Bosun Ƙasimu Ɗanƴaro' });
  await server.applicant({ displayName: 'Osun Unverified' });
  const names = async (q) =>
    (await allPages((page) => viewer.api.search({ query: { ...page, q, type: 'people' } }))).map(
      (p) => p.displayName,
    );

  test('folds accents, puts my school and whole words first, and leaves out me and the unverified', async () => {
    expect(await names('osun')).toEqual(['Zainab Ọ̀ṣun', 'Bosun Ƙasimu Ɗanƴaro', 'Ọ̀ṣun Adébáyọ̀']);
  });

  test('folds hooked letters, and takes words in any order', async () => {
    expect(await names('DANYARO kasimu')).toEqual(['Bosun Ƙasimu Ɗanƴaro']);
  });

  test.each(['%', '_', '\\', "' or 1=1 --", '😀'])('takes %s as plain text', async (q) => {
    expect(await names(q)).toEqual([]);
  });

  test('with no text lists my school', async () => {
    expect(await names('')).toContain('Zainab Ọ̀ṣun');
    expect(await names('')).not.toContain('Ọ̀ṣun Adébáyọ̀');
  });

  test('pages through namesakes once each', async () => {
    const namesakes = await times(33, () => server.student({ displayName: 'Musa Ibrahim' }));
    for (const q of ['musa', '']) {
      const found = await allPages((page) => viewer.api.search({ query: { ...page, q } }));
      const ids = found
        .filter((person) => person.displayName === 'Musa Ibrahim')
        .map(({ id }) => id);
      expect(ids).toEqual(namesakes.map(({ id }) => id).toSorted());
    }
  });
});
