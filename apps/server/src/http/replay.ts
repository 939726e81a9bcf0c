import { hash } from 'node:crypto';
import { DAY, earlier, HOUR } from '../platform/clock.ts';
import { transact, type Context } from '../platform/context.ts';
import type { Job } from '../platform/job-queue.ts';
import { Problem } from '../platform/problem.ts';

/** Long enough for a phone that lost a reply and then had no data for days. */
const KEY_LIFE = 7 * DAY;

/**
 * Runs `work` once per key. The key is claimed in the transaction of the work itself, so a retry
 * that arrives meanwhile waits for it, and a failure leaves the key free.
 */
export function replayOrRun(
  context: Context,
  { userId, key, request }: { userId: string; key: string; request: unknown },
  work: (tx: Context) => Promise<string | undefined>,
): Promise<string | undefined> {
  const fingerprint = hash('sha256', JSON.stringify(request), 'base64url');
  return transact(context, async (tx) => {
    const first = await tx.db
      .insertInto('request_keys')
      .values({ user_id: userId, key, fingerprint, created_at: tx.clock.now() })
      // Rewriting the key makes the row come back whether or not it is new.
      .onConflict((conflict) => conflict.columns(['user_id', 'key']).doUpdateSet({ key }))
      .returning(['fingerprint', 'reply'])
      .executeTakeFirstOrThrow();
    if (first.fingerprint !== fingerprint) {
      throw new Problem('conflict', 'That Idempotency-Key was used for a different request.');
    }
    if (first.reply !== null) return first.reply || undefined;

    const reply = await work(tx);
    await tx.db
      .updateTable('request_keys')
      .set({ reply: reply ?? '' })
      .where('user_id', '=', userId)
      .where('key', '=', key)
      .execute();
    return reply;
  });
}

export const forgetOldRequestKeys: Job = {
  name: 'forget-old-request-keys',
  every: HOUR,
  async run({ db, clock }) {
    await db
      .deleteFrom('request_keys')
      .where('created_at', '<', earlier(clock.now(), KEY_LIFE))
      .execute();
  },
};
