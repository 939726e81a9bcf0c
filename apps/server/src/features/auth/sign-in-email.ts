import type { Context } from '../../platform/context.ts';
import { violates } from '../../platform/database/errors.ts';
import { redeemCode, sendCode } from '../email-codes/index.ts';
import { emailTaken } from './accounts.ts';
import { requirePassword } from './passwords.ts';

const signInCodes = (userId: string) => ({ user_id: userId, purpose: 'sign-in' }) as const;

export async function sendSignInEmailCode(
  context: Context,
  userId: string,
  { email, password }: { email: string; password: string },
) {
  await requirePassword(context, userId, { field: 'password', password });
  return sendCode(context, signInCodes(userId), email);
}

export function confirmSignInEmail(context: Context, userId: string, code: string) {
  return redeemCode(context, signInCodes(userId), code, async ({ db }, email) => {
    try {
      await db
        .updateTable('credentials')
        .set({ email, email_confirmed: true })
        .where('user_id', '=', userId)
        .execute();
    } catch (error) {
      throw violates(error, 'one_account_per_email') ? emailTaken() : error;
    }
  });
}
