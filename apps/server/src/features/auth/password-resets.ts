import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';

/**
 * Where reset mail goes. A verified account's sign-in address may be a typo or someone else's, so
 * until it has been proven the school address is used instead.
 */
export const recoveryEmail = sql<string | null>`(
  case when credentials.email_confirmed or users.verified_at is null
    then credentials.email else credentials.school_email end
)`;

export function selectAccounts({ db }: Context) {
  return db.selectFrom('credentials').innerJoin('users', 'users.id', 'credentials.user_id');
}

/** A reset dies when it expires, is used, or its address stops being the account's way back in. */
export function findLiveReset(context: Context, resetId: string) {
  return selectAccounts(context)
    .innerJoin('password_resets as reset', 'reset.user_id', 'users.id')
    .select(['reset.user_id', 'reset.email', 'credentials.email as sign_in_email'])
    .where('reset.id', '=', resetId)
    .where('reset.expires_at', '>', context.clock.now())
    .whereRef('reset.email', '=', recoveryEmail)
    .executeTakeFirst();
}
