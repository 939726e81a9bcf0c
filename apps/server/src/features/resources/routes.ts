import type { Handlers } from '../../http/handlers.ts';
import { addResource, deleteResource } from './commands.ts';
import { listResources } from './queries.ts';

export const resourceHandlers = {
  listResources: (context, { viewer, params, query }) =>
    listResources(context, viewer.id, params.id, query.cursor),
  addResource: (context, { viewer, params, body }) =>
    addResource(context, viewer.id, params.id, body),
  deleteResource: (context, { viewer, params }) => deleteResource(context, viewer.id, params.id),
} satisfies Partial<Handlers>;
