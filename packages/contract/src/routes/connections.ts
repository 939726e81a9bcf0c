import * as z from 'zod';
import { Id, pageOf, PageQuery, type Route } from '../route.ts';
import { RelatedPerson, Relation } from './profiles.ts';

const OtherStudent = z.object({ userId: Id });
const NewRelation = z.object({ relation: Relation });

export const connectionRoutes = {
  listConnections: {
    method: 'GET',
    path: '/connections',
    summary: 'My connections, or the requests that I received or sent, newest first',
    access: 'verified',
    query: PageQuery.extend({
      relation: z.enum(['connected', 'received', 'sent']).default('connected'),
    }),
    reply: pageOf(RelatedPerson),
  },
  requestConnection: {
    method: 'POST',
    path: '/connections',
    summary: 'Ask to connect. If they have asked too, we are connected',
    access: 'verified',
    body: OtherStudent,
    reply: NewRelation,
    replayable: true,
  },
  acceptConnection: {
    method: 'POST',
    path: '/connections/:userId/accept',
    summary: 'Accept a request',
    access: 'verified',
    params: OtherStudent,
    reply: NewRelation,
  },
  declineConnection: {
    method: 'POST',
    path: '/connections/:userId/decline',
    summary: 'Decline a request. Its sender is not told',
    access: 'verified',
    params: OtherStudent,
    reply: NewRelation,
  },
  removeConnection: {
    method: 'DELETE',
    path: '/connections/:userId',
    summary: 'Withdraw my request, or disconnect',
    access: 'verified',
    params: OtherStudent,
    reply: NewRelation,
  },
} as const satisfies Record<string, Route>;
