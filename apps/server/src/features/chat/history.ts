import { PAGE_SIZE, type MessageChanges } from '@coursemate/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import { visibleMessages } from '../../access/chat.ts';
import type { Context } from '../../platform/context.ts';
import type { Row } from '../../platform/database/tables.ts';
import { keyset } from '../../platform/paging.ts';
import { requireRev } from './conversations.ts';
import { presentMessage } from './present.ts';

const pages = keyset(z.int32().min(0), PAGE_SIZE.messages);

/** How far one reply moves the counter. Each step of the counter is at most one message. */
export const CHANGES_PER_REPLY = 200;

export async function listMessages(
  context: Context,
  viewerId: string,
  id: string,
  cursor?: string,
) {
  const before = pages.read(cursor);
  const rev = await requireRev(context, viewerId, id);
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
  };
}

export async function listChanges(
  context: Context,
  viewerId: string,
  id: string,
  since: number,
): Promise<MessageChanges> {
  const head = await requireRev(context, viewerId, id);
  const rev = Math.min(head, since + CHANGES_PER_REPLY);
  const { rows } = await sql<Row<'messages'> & { is_visible: boolean }>`
    select changed.*, exists (
      select from ${visibleMessages(viewerId, id)} visible where visible.seq = changed.seq
    ) as is_visible
    from (
      select * from messages where conversation_id = ${id} and seq > ${since} and seq <= ${rev}
      union all
      select * from messages
      where conversation_id = ${id} and rev > seq and seq <= ${since} and rev > ${since} and rev <= ${rev}
    ) changed
    order by changed.rev
  `.execute(context.db);
  return {
    messages: rows.filter((row) => row.is_visible).map((row) => presentMessage(row, viewerId)),
    removedIds: rows.filter((row) => !row.is_visible).map((row) => row.id),
    rev,
    hasMore: rev < head,
  };
}
