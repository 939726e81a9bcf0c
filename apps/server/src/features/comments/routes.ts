import type { Handlers } from '../../http/handlers.ts';
import { addComment, deleteComment } from './commands.ts';
import { listComments } from './queries.ts';

export const commentHandlers = {
  listComments: (context, { viewer, params, query }) =>
    listComments(context, viewer.id, params.id, query.cursor),
  async addComment(context, { viewer, params, body }) {
    await context.limits.spend('commentsByAccount', viewer.id);
    return addComment(context, viewer.id, params.id, body.text);
  },
  deleteComment: (context, { viewer, params }) => deleteComment(context, viewer.id, params.id),
} satisfies Partial<Handlers>;
