import { CONNECTION_REQUESTS, type NotificationKind, type Relation } from '@coursemate/contract';
import { isPair, pairColumns, relationTo } from '../../access/connections.ts';
import { transact, type Context } from '../../platform/context.ts';
import { fieldProblem, notFound, Problem } from '../../platform/problem.ts';
import { notify } from '../notifications/index.ts';
import { lockAccounts, requireRelation } from '../profiles/index.ts';
import { countSentRequests } from './queries.ts';

const NEWS: Partial<Record<Relation, NotificationKind>> = {
  received: 'connection_request',
  connected: 'connection_accepted',
};

/** One student's view of the other. */
async function loadRelation({ db, clock }: Context, viewerId: string, otherId: string) {
  const { relation } = await db
    .selectNoFrom(relationTo(viewerId, otherId, clock.now()).as('relation'))
    .executeTakeFirstOrThrow();
  return relation;
}

/**
 * Changes a pair's row with both accounts locked, then tells each student whose own view changed.
 * A decline changes nothing in the sender's view, so it tells them nothing.
 */
function changePair(
  context: Context,
  viewerId: string,
  otherId: string,
  change: (tx: Context, mine: Relation, theirs: Relation) => Promise<unknown>,
): Promise<{ relation: Relation }> {
  return transact(context, async (tx) => {
    if (viewerId === otherId) throw fieldProblem('userId', 'You cannot connect with yourself.');
    await lockAccounts(tx, [viewerId, otherId]);
    const mine = await requireRelation(tx, viewerId, otherId);
    const theirs = await loadRelation(tx, otherId, viewerId);
    await change(tx, mine, theirs);

    const tellIfChanged = async (userId: string, aboutId: string, before: Relation) => {
      const relation = await loadRelation(tx, userId, aboutId);
      const event = { type: 'relation', userId: aboutId } as const;
      if (relation !== before)
        tx.afterCommit(() => tx.bus.emit('deliver', { userIds: [userId], event }));
      const kind = userId === otherId && relation !== before && NEWS[relation];
      if (kind) await notify(tx, [userId], { kind, actor_id: aboutId });
      return { relation };
    };
    await tellIfChanged(otherId, viewerId, theirs);
    return tellIfChanged(viewerId, otherId, mine);
  });
}

function answerRequest(
  { db, clock }: Context,
  one: string,
  other: string,
  status: 'accepted' | 'declined',
) {
  return db
    .updateTable('connections')
    .set({ status, accepted_at: status === 'accepted' ? clock.now() : null })
    .where(isPair('connections', one, other))
    .execute();
}

export function requestConnection(context: Context, viewerId: string, otherId: string) {
  return changePair(context, viewerId, otherId, async (tx, mine, theirs) => {
    if (mine === 'connected') throw new Problem('conflict', 'You are already connected.');
    if (mine === 'sent') throw new Problem('conflict', 'You have already asked to connect.');
    if (theirs === 'sent') return answerRequest(tx, viewerId, otherId, 'accepted');

    const { maxWaiting } = CONNECTION_REQUESTS;
    if ((await countSentRequests(tx, viewerId)) >= maxWaiting) {
      const message = `You have ${maxWaiting} requests waiting. Withdraw one to send another.`;
      throw new Problem('conflict', message);
    }
    const request = {
      requester_id: viewerId,
      status: 'pending',
      requested_at: tx.clock.now(),
    } as const;
    return tx.db
      .insertInto('connections')
      .values({ ...pairColumns(viewerId, otherId), ...request })
      // A lapsed request may not have been swept away yet.
      .onConflict((conflict) => conflict.columns(['low_id', 'high_id']).doUpdateSet(request))
      .execute();
  });
}

export function acceptConnection(context: Context, viewerId: string, otherId: string) {
  return changePair(context, viewerId, otherId, async (tx, mine) => {
    if (mine === 'received') await answerRequest(tx, viewerId, otherId, 'accepted');
    else if (mine !== 'connected') throw notFound('request');
  });
}

export function declineConnection(context: Context, viewerId: string, otherId: string) {
  return changePair(context, viewerId, otherId, async (tx, mine) => {
    if (mine !== 'received') throw notFound('request');
    await answerRequest(tx, viewerId, otherId, 'declined');
  });
}

export function removeConnection(context: Context, viewerId: string, otherId: string) {
  return changePair(context, viewerId, otherId, async ({ db }, mine) => {
    if (mine !== 'sent' && mine !== 'connected') return;
    await db
      .deleteFrom('connections')
      .where(isPair('connections', viewerId, otherId))
      .execute();
  });
}
