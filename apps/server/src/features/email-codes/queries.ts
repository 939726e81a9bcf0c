import { EMAIL_CODE, type CodeState } from '@coursemate/contract';
import type { Context } from '../../platform/context.ts';
import type { CodePurpose } from '../../platform/database/tables.ts';

/** Codes and attempts belong to an account and a purpose, never to an address. */
export interface CodeOwner {
  user_id: string;
  purpose: CodePurpose;
}

export function selectCodes({ db }: Context, owner: CodeOwner) {
  return db
    .selectFrom('email_codes')
    .selectAll()
    .where((where) => where.and(owner))
    .orderBy('id', 'desc');
}

/** A lock that has run out gives every attempt back. */
export async function loadAttempts({ db, clock }: Context, owner: CodeOwner) {
  const row = await db
    .selectFrom('code_attempts')
    .select(['misses', 'locked_until'])
    .where((where) => where.and(owner))
    .executeTakeFirst();
  const hasRunOut = row?.locked_until && row.locked_until <= clock.now();
  return !row || hasRunOut ? { misses: 0, locked_until: null } : row;
}

export async function loadCodeState(context: Context, owner: CodeOwner): Promise<CodeState> {
  const latest = await selectCodes(context, owner).where('spent', '=', false).executeTakeFirst();
  const { misses, locked_until } = await loadAttempts(context, owner);
  return {
    email: latest?.email ?? null,
    expiresAt: latest?.expires_at.toISOString() ?? null,
    attemptsLeft: EMAIL_CODE.attempts - misses,
    lockedUntil: locked_until?.toISOString() ?? null,
  };
}
