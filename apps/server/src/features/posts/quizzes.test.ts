import { afterAll, expect, onTestFinished, test } from 'vitest';
import { refusal, startTestServer, statusOf, times } from '../../testing/index.ts';

const server = await startTestServer({ RATE_LIMIT_SCALE: '100' });
afterAll(() => server.stop());
const [author, taker, onlooker] = await times(3, () => server.student());
await server.connect(author, onlooker);

const QUESTIONS = [
  {
    prompt: 'Cobalt?',
    options: ['CO', 'Co', '"C,o" {x}\\', 'NULL'],
    correctIndex: 1,
    explanation: 'Secret reasoning',
  },
  { prompt: '2 + 2?', options: ['4', '5'], correctIndex: 0 },
];
const create = (questions = QUESTIONS, by = author) =>
  by.api.createPost({ body: { type: 'quiz', audience: 'public', quiz: { questions } } });
const attempt = ({ id }, answers) => taker.api.attemptQuiz({ params: { id }, body: { answers } });

test('acceptance 5: one right of two scores 1/2, with explanations that stay available', async () => {
  const post = await create();
  expect(post.quiz.questions).toEqual(
    QUESTIONS.map(({ prompt, options }) => ({ prompt, options })),
  );
  const result = await attempt(post, [1, 1]);
  expect(result).toEqual({
    score: 1,
    total: 2,
    answers: [1, 1],
    questions: [
      { correctIndex: 1, explanation: 'Secret reasoning' },
      { correctIndex: 0, explanation: null },
    ],
  });
  expect((await taker.api.getPost({ params: { id: post.id } })).quiz.result).toEqual(result);
});

test("no reply holds the key before that student's own attempt", async () => {
  const post = await create();
  await attempt(post, [0, 0]);
  server.clock.advance(60_000);
  const replies = [
    post,
    await onlooker.api.getPost({ params: { id: post.id } }),
    await onlooker.api.getNetworkFeed(),
    await onlooker.api.getTrendingFeed(),
    await onlooker.api.listUserPosts({ params: { id: author.id } }),
  ].map((reply) => JSON.stringify(reply));
  for (const reply of replies) {
    expect(reply).toContain(post.id);
    expect(reply).not.toMatch(/correct|Secret|explanation|score/i);
  }
});

test('an incomplete attempt reveals nothing and is not counted', async () => {
  const post = await create();
  for (const answers of [[], [1], [1, 0, 0], [1, 2], [-1, 0], [1, null]]) {
    expect((await refusal(attempt(post, answers))).fields).toHaveProperty('answers');
  }
  expect((await attempt(post, [1, 0])).score).toBe(2);
});

test('50 attempts at once by one student count once', async () => {
  const post = await create();
  const statuses = await times(50, (n) => statusOf(attempt(post, [n % 4, 0])));
  expect(statuses.filter((status) => status !== 409)).toEqual(['ok']);
  expect(
    await server.db
      .selectFrom('quiz_attempts')
      .selectAll()
      .where('post_id', '=', post.id)
      .execute(),
  ).toHaveLength(1);
});

test.each([
  ['no questions', []],
  ['11 questions', Array.from({ length: 11 }, () => QUESTIONS[1])],
  ['one option', [{ ...QUESTIONS[1], options: ['4'] }]],
  ['five options', [{ ...QUESTIONS[1], options: ['1', '2', '3', '4', '5'] }]],
  ['a key past its options', [{ ...QUESTIONS[1], correctIndex: 2 }]],
  ['a blank prompt', [{ ...QUESTIONS[1], prompt: ' ' }]],
])('a quiz with %s is refused', async (_, questions) => {
  expect(Object.keys((await refusal(create(questions))).fields)).toEqual(['quiz']);
});

test('the server enforces the flag', async () => {
  const flagged = await startTestServer({ FLAGS: 'quiz_posts_enabled=off' });
  onTestFinished(() => flagged.stop());
  const student = await flagged.student();
  expect(await statusOf(create(QUESTIONS, student))).toBe(403);
  expect((await student.api.getNetworkFeed()).items).toEqual([]);
});
