import {
  EVERY_ANSWER_NEEDED,
  type NewQuiz,
  type Quiz,
  type QuizResult,
} from '@coursemate/contract';
import { transact, type Context } from '../../platform/context.ts';
import { isAnyOf } from '../../platform/database/expressions.ts';
import type { Row } from '../../platform/database/tables.ts';
import { fieldProblem, notFound, Problem } from '../../platform/problem.ts';
import { lockPost } from './lock.ts';

export async function createQuiz(
  { db, config }: Context,
  post_id: string,
  quiz: NewQuiz,
): Promise<void> {
  if (!config.flags.quiz_posts_enabled)
    throw new Problem('not_allowed', 'Quizzes are switched off for now.');
  const rows = quiz.questions.map(({ prompt, options, correctIndex, explanation }, index) => ({
    post_id,
    index,
    prompt,
    options,
    correct_index: correctIndex,
    explanation: explanation || null,
  }));
  await db.insertInto('quiz_questions').values(rows).execute();
}

/** Each question beside the viewer's answers to its quiz, if they have made their attempt. */
function loadQuestions({ db }: Context, viewerId: string, postIds: string[]) {
  return db
    .selectFrom('quiz_questions as question')
    .leftJoin('quiz_attempts as mine', (join) =>
      join.onRef('mine.post_id', '=', 'question.post_id').on('mine.user_id', '=', viewerId),
    )
    .selectAll('question')
    .select('mine.answers')
    .where(isAnyOf('question.post_id', postIds))
    .orderBy('question.index')
    .execute();
}

/** The only way that a key or an explanation leaves the server. */
function presentResult(questions: Row<'quiz_questions'>[], answers: number[]): QuizResult {
  return {
    score: questions.filter((question) => answers[question.index] === question.correct_index)
      .length,
    total: questions.length,
    answers,
    questions: questions.map(({ correct_index, explanation }) => ({
      correctIndex: correct_index,
      explanation,
    })),
  };
}

export async function loadQuizzes(context: Context, viewerId: string, postIds: string[]) {
  const rows = await loadQuestions(context, viewerId, postIds);
  const quizzes = new Map<string, Quiz>();
  for (const [postId, questions] of Map.groupBy(rows, (row) => row.post_id)) {
    const answers = questions[0]?.answers;
    quizzes.set(postId, {
      questions: questions.map(({ prompt, options }) => ({ prompt, options })),
      result: answers ? presentResult(questions, answers) : undefined,
    });
  }
  return quizzes;
}

export function attemptQuiz(context: Context, userId: string, postId: string, answers: number[]) {
  return transact(context, async (tx) => {
    await lockPost(tx, userId, postId);
    const questions = await loadQuestions(tx, userId, [postId]);
    if (questions.length === 0) throw notFound('quiz');
    if (questions[0]?.answers) throw new Problem('conflict', 'You have already taken this quiz.');
    const isComplete =
      answers.length === questions.length &&
      answers.every((answer, index) => questions[index]?.options[answer] !== undefined);
    if (!isComplete) throw fieldProblem('answers', EVERY_ANSWER_NEEDED);

    await tx.db
      .insertInto('quiz_attempts')
      .values({ post_id: postId, user_id: userId, answers, created_at: tx.clock.now() })
      .execute();
    return presentResult(questions, answers);
  });
}
