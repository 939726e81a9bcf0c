import { EMAIL_CODE } from '@coursemate/contract';
import { v7 as uuidv7 } from 'uuid';
import { describeWait, earlier, HOUR, later, MINUTE } from '../../platform/clock.ts';
import { transact, type Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { lockAccount } from '../profiles/index.ts';
import { codeFor } from './code.ts';
import { mailCode } from './jobs.ts';
import { loadAttempts, loadCodeState, selectCodes, type CodeOwner } from './queries.ts';

/** Mail is slow, so earlier codes stay good until their own time is up. */
export function sendCode(context: Context, owner: CodeOwner, email: string) {
  return transact(context, async (tx) => {
    await lockAccount(tx, owner.user_id);
    const now = tx.clock.now();
    const lastHour = await selectCodes(tx, owner)
      .where('created_at', '>', earlier(now, HOUR))
      .execute();
    const oldestCounted = lastHour[EMAIL_CODE.sendsPerHour - 1];
    if (oldestCounted) {
      const retryAt = later(oldestCounted.created_at, HOUR);
      const message = `We have sent you ${EMAIL_CODE.sendsPerHour} codes this hour. Check your spam folder, or ask again in ${describeWait(now, retryAt)}.`;
      throw new Problem('rate_limited', message, { retryAt });
    }
    await tx.limits.spend('codesByEmail', email);

    const id = uuidv7();
    const expires_at = later(now, EMAIL_CODE.lifeMinutes * MINUTE);
    await tx.db
      .insertInto('email_codes')
      .values({ id, ...owner, email, created_at: now, expires_at })
      .execute();
    await tx.jobs.enqueue(tx, mailCode, { codeId: id });
    return loadCodeState(tx, owner);
  });
}

/** The rows stay, since they still count towards the hour's sends. */
export async function cancelCodes({ db }: Context, owner: CodeOwner): Promise<void> {
  await db
    .updateTable('email_codes')
    .set({ spent: true })
    .where((where) => where.and(owner))
    .execute();
}

function wrongCode(message: string, retryAt?: Date): Problem {
  return new Problem('wrong_code', message, { fields: { code: message }, retryAt });
}

async function recordMiss(tx: Context, owner: CodeOwner, misses: number): Promise<Problem> {
  const now = tx.clock.now();
  const left = EMAIL_CODE.attempts - misses;
  const locked_until = left === 0 ? later(now, EMAIL_CODE.lockMinutes * MINUTE) : null;
  await tx.db
    .insertInto('code_attempts')
    .values({ ...owner, misses, locked_until })
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'purpose']).doUpdateSet({ misses, locked_until }),
    )
    .execute();
  if (!locked_until) {
    return wrongCode(
      `That code is not right. You have ${left} ${left === 1 ? 'try' : 'tries'} left.`,
    );
  }
  const wait = describeWait(now, locked_until);
  return wrongCode(
    `That code is not right. Please wait ${wait}, then ask for a new one.`,
    locked_until,
  );
}

/** Checks a code and, in the same transaction, gives `onProven` the address that it went to. */
export async function redeemCode(
  context: Context,
  owner: CodeOwner,
  code: string,
  onProven: (tx: Context, email: string) => Promise<void>,
): Promise<void> {
  // A miss is returned instead of thrown, so that the count of it commits.
  const miss = await transact(context, async (tx) => {
    await lockAccount(tx, owner.user_id);
    const now = tx.clock.now();
    const { misses, locked_until: retryAt } = await loadAttempts(tx, owner);
    if (retryAt) {
      const message = `Too many wrong codes. Please wait ${describeWait(now, retryAt)} and try again.`;
      throw new Problem('locked', message, { retryAt });
    }

    const unspent = await selectCodes(tx, owner).where('spent', '=', false).execute();
    const live = unspent.filter((row) => row.expires_at > now);
    if (live.length === 0) throw wrongCode('That code has expired. Ask for a new one.');
    const match = live.find((row) => codeFor(tx.keys, row.id) === code);
    if (!match) return recordMiss(tx, owner, misses + 1);

    await onProven(tx, match.email);
    await cancelCodes(tx, owner);
    await tx.db
      .deleteFrom('code_attempts')
      .where((where) => where.and(owner))
      .execute();
    return undefined;
  });
  if (miss) throw miss;
}
