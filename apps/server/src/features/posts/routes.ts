import type { Handlers } from '../../http/handlers.ts';
import { createPost } from './commands.ts';
import { listUserPosts, requirePost } from './queries.ts';

export const postHandlers = {
  async createPost(context, { viewer, body }) {
    await context.limits.spend('postsByAccount', viewer.id);
    return requirePost(context, viewer.id, await createPost(context, viewer.id, body));
  },
  getPost: (context, { viewer, params }) => requirePost(context, viewer.id, params.id),
  listUserPosts: (context, { viewer, params, query }) =>
    listUserPosts(context, viewer.id, params.id, query.cursor),
} satisfies Partial<Handlers>;
