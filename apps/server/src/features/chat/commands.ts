import { randomUUID } from 'node:crypto';
import { isPair, pairColumns } from '../../access/connections.ts';
import { transact, type Context } from '../../platform/context.ts';
import { fieldProblem, Problem } from '../../platform/problem.ts';
import { requireRelation } from '../profiles/index.ts';
import { requireHead } from './conversations.ts';

export function notConnected(): Problem {
  return new Problem('not_allowed', 'You can only message students you are connected with.');
}

/** Returns the marker if it moved. */
function advanceMarker({ db }: Context, userId: string, conversationId: string, read_seq: number) {
  return db
    .insertInto('read_markers')
    .values({ user_id: userId, conversation_id: conversationId, read_seq })
    .onConflict((conflict) =>
      conflict
        .columns(['user_id', 'conversation_id'])
        .doUpdateSet({ read_seq })
        .where('read_markers.read_seq', '<', read_seq),
    )
    .returning('read_seq')
    .executeTakeFirst();
}

export function openConversation(context: Context, viewerId: string, otherId: string) {
  return transact(context, async (tx) => {
    const relation = await requireRelation(tx, viewerId, otherId);
    if (relation === 'self') throw fieldProblem('userId', 'Choose someone else to message.');
    if (relation !== 'connected') throw notConnected();
    await tx.db
      .insertInto('conversations')
      .values({
        id: randomUUID(),
        kind: 'direct',
        ...pairColumns(viewerId, otherId),
        active_at: tx.clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const { id } = await tx.db
      .selectFrom('conversations')
      .select('id')
      .where(isPair('conversations', viewerId, otherId))
      .executeTakeFirstOrThrow();
    await advanceMarker(tx, viewerId, id, 0);
    return id;
  });
}

export async function markRead(
  context: Context,
  viewerId: string,
  conversationId: string,
  seq: number,
) {
  const readSeq = Math.min(seq, (await requireHead(context, viewerId, conversationId)).rev);
  if (!(await advanceMarker(context, viewerId, conversationId, readSeq))) return;
  const event = { type: 'read', conversationId, readSeq } as const;
  context.afterCommit(() => context.bus.emit('deliver', { userIds: [viewerId], event }));
}
