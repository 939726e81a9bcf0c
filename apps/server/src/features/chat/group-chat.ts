import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';

export async function openGroupChat({ db, clock }: Context, groupId: string): Promise<void> {
  await db
    .insertInto('conversations')
    .values({ id: randomUUID(), kind: 'group', group_id: groupId, active_at: clock.now() })
    .execute();
}

/** New members can read the history, but none of it counts as unread. */
export async function enterGroupChat(
  { db }: Context,
  groupId: string,
  userIds: string[],
): Promise<void> {
  await sql`
    insert into read_markers (user_id, conversation_id, read_seq)
    select unnest(${userIds}::uuid[]), id, rev from conversations where group_id = ${groupId}
    on conflict (user_id, conversation_id) do update set read_seq = excluded.read_seq
  `.execute(db);
}
