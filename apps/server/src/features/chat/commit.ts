import { randomBytes } from 'node:crypto';
import type { NewMessage } from '@coursemate/contract';
import { sql } from 'kysely';
import { v7 as uuidv7 } from 'uuid';
import { visibleConversations } from '../../access/chat.ts';
import type { Context } from '../../platform/context.ts';
import { statement } from '../../platform/database/statement.ts';
import { notFound, type Problem } from '../../platform/problem.ts';
import { notConnected } from './commands.ts';
import type { MessageRow } from './present.ts';

export interface Send extends NewMessage {
  senderId: string;
  conversationId: string;
}

export type Outcome =
  | { kind: 'stored'; row: MessageRow; recipientIds: string[] }
  | { kind: 'known'; row: MessageRow }
  | { kind: 'refused'; problem: Problem };

interface Verdict {
  /** Null when the sender cannot see the conversation. */
  peer_id: string | null;
  can_send: boolean | null;
  seq: number | null;
  known: (Omit<MessageRow, 'sent_at'> & { sent_at: string }) | null;
}

function outcomeOf(send: Send, id: string, now: Date, verdict: Verdict | undefined): Outcome {
  if (!verdict || verdict.can_send === null)
    return { kind: 'refused', problem: notFound('conversation') };
  const { known, seq, peer_id } = verdict;
  if (known) return { kind: 'known', row: { ...known, sent_at: new Date(known.sent_at) } };
  if (seq === null || peer_id === null) return { kind: 'refused', problem: notConnected() };
  const { senderId: sender_id, clientId: client_id, text } = send;
  const row = { id, seq, rev: seq, sender_id, client_id, text, sent_at: now };
  return { kind: 'stored', row, recipientIds: [peer_id] };
}

/**
 * Each counter is raised under its conversation's row lock, which makes `seq` the order of commits.
 * Locks are taken in order of id, so that two processes cannot deadlock.
 */
const judgeAndStore = statement(
  { batch: 'text', now: 'timestamptz' },
  ({ batch, now }) => sql<Verdict>`
    with judged as materialized (
      select send.*, chat.peer_id, chat.can_send, (
        select to_json(m) from messages m
        where m.sender_id = send."senderId" and m.client_id = send."clientId"
      ) as known
      from rows from (
        json_to_recordset(${batch}::json)
        as (id uuid, "conversationId" uuid, "senderId" uuid, "clientId" uuid, text text)
      ) with ordinality as send
      left join lateral (
        select peer_id, can_send from ${visibleConversations(sql.ref('send.senderId'))} visible
        where visible.id = send."conversationId" limit 1
      ) chat on true
    ), accepted as materialized (
      select *, count(*) over (partition by "conversationId" order by ordinality desc) - 1 as followers
      -- "is null" would be estimated at one row, and the join below planned in quadratic time.
      from judged where can_send and num_nulls(known) > 0
    ), locked as materialized (
      select held.id, tally.added
      from (
        select "conversationId", count(*) as added from accepted group by 1 order by 1
      ) tally, lateral (
        select id from conversations where id = tally."conversationId" for no key update
      ) held
    ), raised as (
      update conversations c set rev = c.rev + locked.added, active_at = ${now}
      from locked where c.id = locked.id
      returning c.id, c.rev
    ), stored as (
      insert into messages (id, conversation_id, seq, rev, sender_id, client_id, text, sent_at)
      select accepted.id, raised.id, raised.rev - followers, raised.rev - followers,
        "senderId", "clientId", text, ${now}
      from accepted join raised on raised.id = accepted."conversationId"
      returning id, seq
    )
    select peer_id, can_send, known, stored.seq
    from judged left join stored using (id) order by ordinality`,
);

/**
 * Judges and stores many sends in one statement, and so one commit. A refusal is a row of the
 * result, not an error, so it spoils no other send. No two may share a sender and a `clientId`.
 */
export async function commitSends({ db, clock }: Context, sends: Send[]): Promise<Outcome[]> {
  const now = clock.now();
  // Left to itself, uuid asks the system for random bytes once for each id.
  const random = randomBytes(16 * sends.length);
  const batch = sends.map((send, n) => ({
    id: uuidv7({ random: random.subarray(16 * n) }),
    ...send,
  }));
  const rows = await judgeAndStore(db, { batch: JSON.stringify(batch), now });
  return batch.map((send, index) => outcomeOf(send, send.id, now, rows[index]));
}
