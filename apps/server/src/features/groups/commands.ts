import { randomUUID } from 'node:crypto';
import { courseCodeKey, foldForSearch, type GroupFields } from '@coursemate/contract';
import { membersOf } from '../../access/groups.ts';
import { transact, type Context } from '../../platform/context.ts';
import { enterGroupChat, openGroupChat } from '../chat/index.ts';
import { announceChange, lockAsAdmin } from './standing.ts';

function columnsOf({ name, courseCode, description, visibility }: GroupFields) {
  return {
    name,
    search_name: Array.from(foldForSearch(name)).slice(0, 120).join(''),
    course_code: courseCode.toUpperCase(),
    course_key: courseCodeKey(courseCode),
    description,
    visibility,
  };
}

type NewGroup = Pick<GroupFields, 'name' | 'courseCode'> & Partial<GroupFields>;

export function createGroup(context: Context, ownerId: string, group: NewGroup): Promise<string> {
  const { description = '', visibility = 'approval' } = group;
  return transact(context, async (tx) => {
    const id = randomUUID();
    const now = tx.clock.now();
    const school = tx.db.selectFrom('users').select('institution_id').where('id', '=', ownerId);
    await tx.db
      .insertInto('groups')
      .values({
        id,
        owner_id: ownerId,
        institution_id: school.$narrowType<{ institution_id: string }>(),
        created_at: now,
        ...columnsOf({ ...group, description, visibility }),
      })
      .execute();
    await tx.db
      .insertInto('memberships')
      .values({ group_id: id, user_id: ownerId, status: 'active', role: 'admin', since: now })
      .execute();
    await openGroupChat(tx, id);
    await enterGroupChat(tx, id, [ownerId]);
    announceChange(tx, id, [ownerId]);
    return id;
  });
}

export function updateGroup(
  context: Context,
  adminId: string,
  id: string,
  changes: Partial<GroupFields>,
) {
  return transact(context, async (tx) => {
    await lockAsAdmin(tx, adminId, id);
    const current = await tx.db
      .selectFrom('groups')
      .select(['name', 'course_code as courseCode', 'description', 'visibility'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    await tx.db
      .updateTable('groups')
      .set(columnsOf({ ...current, ...changes }))
      .where('id', '=', id)
      .execute();
    const members = await tx.db.selectFrom(membersOf(id).as('member')).select('id').execute();
    announceChange(
      tx,
      id,
      members.map((member) => member.id),
    );
  });
}
