import type { Handlers } from '../../http/handlers.ts';
import {
  acceptConnection,
  declineConnection,
  removeConnection,
  requestConnection,
} from './commands.ts';
import { listRelated } from './queries.ts';

export const connectionHandlers = {
  listConnections: (context, { viewer, query }) =>
    listRelated(context, viewer.id, query.relation, query.cursor),
  async requestConnection(context, { viewer, body }) {
    await context.limits.spend('connectionRequestsByAccount', viewer.id);
    return requestConnection(context, viewer.id, body.userId);
  },
  acceptConnection: (context, { viewer, params }) =>
    acceptConnection(context, viewer.id, params.userId),
  declineConnection: (context, { viewer, params }) =>
    declineConnection(context, viewer.id, params.userId),
  removeConnection: (context, { viewer, params }) =>
    removeConnection(context, viewer.id, params.userId),
} satisfies Partial<Handlers>;
