import type { GroupRole } from '@coursemate/contract';
import type { Updateable } from 'kysely';
import { transact, type Context } from '../../platform/context.ts';
import type { Row, Tables } from '../../platform/database/tables.ts';
import { notFound, Problem } from '../../platform/problem.ts';
import {
  announceChange,
  findMembership,
  lockAsAdmin,
  lockGroup,
  selectMemberships,
} from './standing.ts';

type Membership = Row<'memberships'>;

interface MemberRef {
  id: string;
  userId: string;
}

const OUT = { status: 'out', role: 'member' } as const;

async function change(
  tx: Context,
  { group_id, user_id }: Membership,
  to: Updateable<Tables['memberships']>,
) {
  await tx.db
    .updateTable('memberships')
    .set(to)
    .where((where) => where.and({ group_id, user_id }))
    .execute();
  announceChange(tx, group_id, [user_id]);
}

/** Whether anyone else is a member, or an admin. */
async function hasOther(tx: Context, { group_id, user_id }: Membership, role?: 'admin') {
  const others = selectMemberships(tx, group_id)
    .select('user_id')
    .where('user_id', '<>', user_id)
    .where('status', '=', 'active');
  return Boolean(
    await (role ? others.where('role', '=', role) : others).limit(1).executeTakeFirst(),
  );
}

async function requireAnotherAdmin(tx: Context, membership: Membership): Promise<void> {
  if (membership.role !== 'admin' || (await hasOther(tx, membership, 'admin'))) return;
  throw new Problem('conflict', 'You are the only admin. Make someone else an admin first.');
}

async function closeGroup(tx: Context, groupId: string): Promise<void> {
  const everyone = await selectMemberships(tx, groupId)
    .select('user_id')
    .where('status', '<>', 'out')
    .execute();
  await tx.db.deleteFrom('groups').where('id', '=', groupId).execute();
  announceChange(
    tx,
    groupId,
    everyone.map(({ user_id }) => user_id),
  );
}

export function leaveGroup(context: Context, userId: string, groupId: string): Promise<void> {
  return transact(context, async (tx) => {
    await lockGroup(tx, groupId);
    const membership = await findMembership(tx, groupId, userId);
    if (!membership || membership.status === 'out') return;
    if (membership.status === 'active' && !(await hasOther(tx, membership)))
      return closeGroup(tx, groupId);
    await requireAnotherAdmin(tx, membership);
    await change(tx, membership, OUT);
  });
}

/** Blocks play no part here, so that nobody escapes an admin by blocking them. */
export function removeMember(
  context: Context,
  adminId: string,
  { id, userId }: MemberRef,
): Promise<void> {
  if (userId === adminId) return leaveGroup(context, adminId, id);
  return transact(context, async (tx) => {
    await lockAsAdmin(tx, adminId, id);
    const membership = await findMembership(tx, id, userId);
    if (!membership) throw notFound('member');
    await change(tx, membership, {
      ...OUT,
      was_removed: membership.was_removed || membership.status === 'active',
    });
  });
}

export function setRole(
  context: Context,
  adminId: string,
  { id, userId }: MemberRef,
  role: GroupRole,
) {
  return transact(context, async (tx) => {
    await lockAsAdmin(tx, adminId, id);
    const membership = await findMembership(tx, id, userId);
    if (membership?.status !== 'active') throw notFound('member');
    if (role === 'member') await requireAnotherAdmin(tx, membership);
    await change(tx, membership, { role });
  });
}
