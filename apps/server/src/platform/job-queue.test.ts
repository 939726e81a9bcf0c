import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer, times } from '../testing/index.ts';
import { DAY, HOUR } from './clock.ts';
import { transact } from './context.ts';
import { JobQueue, QUICK_RETRIES } from './job-queue.ts';

const server = await startTestServer();
afterAll(() => server.stop());

async function openQueue(job) {
  const { context } = server.app;
  const database = { db: context.db, kind: server.database.url ? 'server' : 'embedded' };
  const queue = new JobQueue(database, [job], context.logger);
  await queue.open();
  onTestFinished(() => queue.close());
  return { queue, context };
}

function recordingJob(name, extra = {}) {
  const runs = [];
  return { runs, job: { name, run: async (_, payload) => void runs.push(payload), ...extra } };
}
const eventually = (read) => expect.poll(read, { timeout: 20_000 });

test('a job exists only if its transaction commits, and waits for a worker', async () => {
  const { runs, job } = recordingJob('committed');
  const { queue, context } = await openQueue(job);
  const rolledBack = transact(context, async (tx) => {
    await queue.enqueue(tx, job, { id: 'rolled back' });
    throw new Error('changed my mind');
  });
  await expect(rolledBack).rejects.toThrow('changed my mind');
  await transact(context, (tx) => queue.enqueue(tx, job, { id: 'committed' }));
  await queue.startWorking(context);
  await eventually(() => runs).toEqual([{ id: 'committed' }]);
});

test('a failed job is tried again, without repeating the others of its batch', async () => {
  const runs = [];
  const job = {
    name: 'flaky',
    retries: QUICK_RETRIES,
    async run(_, { id }) {
      runs.push(id);
      if (runs.filter((run) => run === 'flaky').length === 1 && id === 'flaky')
        throw new Error('not yet');
    },
  };
  const { queue, context } = await openQueue(job);
  for (const id of ['flaky', 'steady']) await queue.enqueue(context, job, { id });
  await queue.startWorking(context);
  await eventually(() => runs.toSorted()).toEqual(['flaky', 'flaky', 'steady']);
});

test("scheduled work follows the process's clock, and runs once among processes", async () => {
  const { runs, job } = recordingJob('hourly', { every: HOUR });
  const { queue, context } = await openQueue(job);
  const recorded = async () => {
    await times(4, () => queue.enqueueDue(context));
    return (
      await context.db.selectFrom('pgboss.job').select('id').where('name', '=', job.name).execute()
    ).length;
  };
  expect(await recorded()).toBe(1);
  server.clock.advance(HOUR - 1);
  expect(await recorded()).toBe(1);
  server.clock.advance(1);
  expect(await recorded()).toBe(2);
  await queue.startWorking(context);
  await eventually(() => runs).toHaveLength(2);
});

test('work that fell due while the server was off runs at start, and clears only what has lapsed', async () => {
  const [ada, emeka, ngozi] = await times(3, () => server.student());
  await server.connect(ada, emeka);
  await ada.api.requestConnection({ body: { userId: ngozi.id }, requestKey: 'key' });
  await server.api.requestPasswordReset({ body: { email: ada.email } });
  const counts = async () => {
    const tables = ['connections', 'sign_ins', 'request_keys', 'password_resets', 'email_codes'];
    return Promise.all(
      tables.map(async (table) => (await server.db.selectFrom(table).selectAll().execute()).length),
    );
  };
  expect(await counts()).toEqual([2, 3, 1, 1, 3]);
  await server.restart(() => server.clock.advance(31 * DAY));
  await eventually(counts).toEqual([1, 3, 0, 0, 0]);
  await server.restart(() => server.clock.advance(150 * DAY));
  await eventually(counts).toEqual([1, 0, 0, 0, 0]);
});
