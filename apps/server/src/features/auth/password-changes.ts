import { randomUUID } from 'node:crypto';
import { PASSWORD_RESET_MINUTES } from '@coursemate/contract';
import { admit, type Viewer } from '../../http/gate.ts';
import { later, MINUTE } from '../../platform/clock.ts';
import { transact, type Context } from '../../platform/context.ts';
import { Problem } from '../../platform/problem.ts';
import { cancelCodes } from '../email-codes/index.ts';
import { lockAccount } from '../profiles/index.ts';
import { mailPasswordReset } from './jobs.ts';
import { findLiveReset, recoveryEmail, selectAccounts } from './password-resets.ts';
import { hashNewPassword, requirePassword } from './passwords.ts';
import { endSignIns } from './sign-ins.ts';

/** Whatever the old password started ends with it: sign-ins, resets, and a change of address. */
async function replacePassword(tx: Context, userId: string, hash: string, keepSignInId?: string) {
  const { db } = tx;
  await db
    .updateTable('credentials')
    .set({ password_hash: hash })
    .where('user_id', '=', userId)
    .execute();
  await db.deleteFrom('password_resets').where('user_id', '=', userId).execute();
  await cancelCodes(tx, { user_id: userId, purpose: 'sign-in' });
  await endSignIns(tx, (where) =>
    where('user_id', '=', userId).and('id', 'is distinct from', keepSignInId ?? null),
  );
}

export async function changePassword(
  context: Context,
  viewer: Viewer,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<void> {
  await requirePassword(context, viewer.id, {
    field: 'currentPassword',
    password: currentPassword,
  });
  const hash = await hashNewPassword(newPassword, 'newPassword');
  await transact(context, async (tx) => {
    // A reset may have ended this sign-in while the passwords were being hashed.
    await lockAccount(tx, viewer.id);
    await admit(tx, viewer, 'signedIn');
    await replacePassword(tx, viewer.id, hash, viewer.signInId);
  });
}

export async function requestPasswordReset(context: Context, email: string): Promise<void> {
  await context.limits.spend('resetsByEmail', email);
  await transact(context, async (tx) => {
    const account = await selectAccounts(tx)
      .select(['user_id', recoveryEmail.as('email')])
      .where('credentials.email', '=', email)
      .executeTakeFirst();
    if (!account?.email) return;
    const id = randomUUID();
    const expires_at = later(tx.clock.now(), PASSWORD_RESET_MINUTES * MINUTE);
    await tx.db
      .insertInto('password_resets')
      .values({ id, user_id: account.user_id, email: account.email, expires_at })
      .execute();
    await tx.jobs.enqueue(tx, mailPasswordReset, { resetId: id });
  });
}

async function requireReset(context: Context, token: string) {
  const claims = context.keys.passwordReset.read(token);
  const reset = claims && (await findLiveReset(context, claims.jti));
  if (reset) return reset;
  throw new Problem(
    'link_expired',
    'That link has expired or was already used. Ask for a new one.',
  );
}

export async function resetPassword(context: Context, token: string, password: string) {
  const { user_id, email, sign_in_email } = await requireReset(context, token);
  const hash = await hashNewPassword(password);
  await transact(context, async (tx) => {
    await lockAccount(tx, user_id);
    await requireReset(tx, token);
    await replacePassword(tx, user_id, hash);
    // Following the link proves the address that it went to.
    await tx.db
      .updateTable('credentials')
      .set({ email_confirmed: true })
      .where('user_id', '=', user_id)
      .where('email', '=', email)
      .execute();
  });
  await context.limits.forgive('wrongPasswordsByEmail', sign_in_email);
}
