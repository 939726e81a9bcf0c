import { sql, type Expression } from 'kysely';
import type { Row } from '../platform/database/tables.ts';
import { areConnected } from './connections.ts';
import { passesModeration } from './moderation.ts';
import { noBlockBetween } from './users.ts';
import type { UserRef } from './viewer.ts';

export type VisibleConversation = Row<'conversations'> & {
  peer_id: string | null;
  can_send: boolean;
};

/** A conversation outlives a disconnection or its peer's leaving, read-only. A block hides it. */
export function visibleConversations(viewer: UserRef) {
  const peer = sql<string>`(case when c.low_id = ${viewer} then c.high_id else c.low_id end)`;
  return sql<VisibleConversation>`(
    select c.*, ${peer} as peer_id, (
      exists (select from users where id = c.low_id and is_active)
      and exists (select from users where id = c.high_id and is_active)
      and ${areConnected(sql.ref('c.low_id'), sql.ref('c.high_id'))}
    ) as can_send
    from conversations c
    where (c.low_id = ${viewer} or c.high_id = ${viewer}) and ${noBlockBetween(viewer, peer)}
  )`;
}

/** Naming the conversation has it judged once, instead of again for each of its messages. */
export function visibleMessages(viewer: UserRef, conversationId: string | Expression<string>) {
  return sql<Row<'messages'>>`(
    select m.* from messages m
    where m.conversation_id = ${conversationId} and ${passesModeration('m', 'sender_id', viewer)}
      and exists (select from ${visibleConversations(viewer)} parent where parent.id = ${conversationId})
  )`;
}
