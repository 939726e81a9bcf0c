import type { Handlers } from '../../http/handlers.ts';
import { NO_POSITION_YET, postPages, presentPostPage } from '../posts/index.ts';
import { loadNetworkPosts } from './network.ts';

export const feedHandlers = {
  async getNetworkFeed(context, { viewer, query }) {
    const before = postPages.read(query.cursor) ?? NO_POSITION_YET;
    return presentPostPage(await loadNetworkPosts(context, viewer.id, before));
  },
} satisfies Partial<Handlers>;
