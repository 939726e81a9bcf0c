import { schoolEmailProblem, type CodeState, type Institution } from '@coursemate/contract';
import { sql } from 'kysely';
import { transact, type Context } from '../../platform/context.ts';
import { violates } from '../../platform/database/errors.ts';
import { fieldProblem, Problem } from '../../platform/problem.ts';
import { loadCodeState, redeemCode, sendCode } from '../email-codes/index.ts';
import { loadMe, lockAccount } from '../profiles/index.ts';

const schoolCodes = (userId: string) => ({ user_id: userId, purpose: 'school' }) as const;

/** Mail to ada+2@ reaches ada@, so both are one mailbox. */
const mailboxOf = (email: string) => email.replace(/\+[^@]*@/, '@');

async function requireSchoolToVerify(context: Context, userId: string): Promise<Institution> {
  const me = await loadMe(context, userId);
  if (me.verificationStatus === 'verified')
    throw new Problem('conflict', 'You are already verified.');
  if (!me.profileComplete || !me.institution) {
    throw new Problem('conflict', 'Finish your profile first.');
  }
  return me.institution;
}

/** A code sent before a change of school is no longer the one to wait for. */
export async function loadSchoolCodeState(context: Context, userId: string): Promise<CodeState> {
  const state = await loadCodeState(context, schoolCodes(userId));
  const { institution } = await loadMe(context, userId);
  const isCurrent = state.email && institution && !schoolEmailProblem(state.email, institution);
  return isCurrent ? state : { ...state, email: null, expiresAt: null };
}

export function sendSchoolCode(context: Context, userId: string, email: string) {
  return transact(context, async (tx) => {
    await lockAccount(tx, userId);
    const problem = schoolEmailProblem(email, await requireSchoolToVerify(tx, userId));
    if (problem) throw fieldProblem('email', problem);
    await tx.db
      .updateTable('users')
      .set({ verification_status: 'pending' })
      .where('id', '=', userId)
      .execute();
    return sendCode(tx, schoolCodes(userId), email);
  });
}

export async function markVerified({ db, clock }: Context, userId: string): Promise<void> {
  await db
    .updateTable('users')
    .set({ verification_status: 'verified', verified_at: clock.now() })
    .where('id', '=', userId)
    .execute();
}

async function claimSchoolEmail({ db }: Context, userId: string, email: string): Promise<void> {
  try {
    await db
      .updateTable('credentials')
      .set({
        school_email: email,
        school_mailbox: mailboxOf(email),
        email_confirmed: sql`email_confirmed or email = ${email}`,
      })
      .where('user_id', '=', userId)
      .execute();
  } catch (error) {
    if (!violates(error, 'one_account_per_school_mailbox')) throw error;
    const message = 'That school address already verifies another account. Sign in to that one.';
    throw new Problem('conflict', message);
  }
}

export async function confirmSchoolEmail(context: Context, userId: string, code: string) {
  await requireSchoolToVerify(context, userId);
  await redeemCode(context, schoolCodes(userId), code, async (tx, email) => {
    if (schoolEmailProblem(email, await requireSchoolToVerify(tx, userId))) {
      const message = 'That code was for the school you chose before. Ask for a new one.';
      throw fieldProblem('code', message, 'wrong_code');
    }
    await claimSchoolEmail(tx, userId, email);
    await markVerified(tx, userId);
  });
}
