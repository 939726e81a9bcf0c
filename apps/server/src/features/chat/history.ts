import { PAGE_SIZE, type Conversation, type MessageChanges } from '@coursemate/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import { visibleMessages, type VisibleMessage } from '../../access/chat.ts';
import type { Context } from '../../platform/context.ts';
import { keyset } from '../../platform/paging.ts';
import { loadPeople } from '../profiles/index.ts';
import { requireHead } from './conversations.ts';
import { presentMessage } from './present.ts';

const pages = keyset(z.int32().min(0), PAGE_SIZE.messages);

/** How far one reply moves the counter. Each step of the counter is at most one message. */
export const CHANGES_PER_REPLY = 200;

async function loadSenders(
  context: Context,
  viewerId: string,
  kind: Conversation['kind'],
  rows: VisibleMessage[],
) {
  const ids = kind === 'group' ? rows.map(({ sender_id }) => sender_id) : [];
  return [...(await loadPeople(context, viewerId, ids)).values()];
}

export async function listMessages(
  context: Context,
  viewerId: string,
  id: string,
  cursor?: string,
) {
  const before = pages.read(cursor);
  const { rev, kind } = await requireHead(context, viewerId, id);
  const rows = await context.db
    .selectFrom(visibleMessages(viewerId, id).as('message'))
    .selectAll()
    .where('seq', '<', before ?? rev + 1)
    .orderBy('seq', 'desc')
    .limit(sql.lit(pages.limit))
    .execute();
  return {
    ...pages.page(
      rows,
      (row) => row.seq,
      (row) => presentMessage(row, viewerId),
    ),
    rev,
    senders: await loadSenders(context, viewerId, kind, rows),
  };
}

export async function listChanges(
  context: Context,
  viewerId: string,
  id: string,
  since: number,
): Promise<MessageChanges> {
  const { rev: head, kind } = await requireHead(context, viewerId, id);
  const rev = Math.min(head, since + CHANGES_PER_REPLY);
  const { rows } = await sql<{ changed_id: string } & (VisibleMessage | { id: null })>`
    select changed.id as changed_id, visible.*
    from (
      select id, seq, rev from messages where conversation_id = ${id} and seq > ${since} and seq <= ${rev}
      union all
      select id, seq, rev from messages
      where conversation_id = ${id} and rev > seq and seq <= ${since} and rev > ${since} and rev <= ${rev}
    ) changed
    left join lateral (
      select * from ${visibleMessages(viewerId, id)} m where m.seq = changed.seq limit 1
    ) visible on true
    order by changed.rev
  `.execute(context.db);
  const visible = rows.flatMap((row) => (row.id === null ? [] : [row]));
  return {
    messages: visible.map((row) => presentMessage(row, viewerId)),
    senders: await loadSenders(context, viewerId, kind, visible),
    removedIds: rows.filter((row) => row.id === null).map((row) => row.changed_id),
    rev,
    hasMore: rev < head,
  };
}
