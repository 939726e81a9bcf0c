import type { Handlers } from '../../http/handlers.ts';
import type { Context } from '../../platform/context.ts';
import { NO_POSITION_YET, postPages, presentPostPage } from '../posts/index.ts';
import { loadNetworkPosts } from './network.ts';
import { Rankings } from './ranking.ts';
import { loadTrendingPage } from './trending.ts';

export function createFeeds(serverContext: Context) {
  const rankings = new Rankings(serverContext);
  return {
    async getNetworkFeed(context, { viewer, query }) {
      const before = postPages.read(query.cursor) ?? NO_POSITION_YET;
      return presentPostPage(
        context,
        viewer.id,
        await loadNetworkPosts(context, viewer.id, before),
      );
    },
    getTrendingFeed: (context, { viewer, query }) =>
      loadTrendingPage(context, rankings, viewer.id, query.cursor),
  } satisfies Partial<Handlers>;
}
