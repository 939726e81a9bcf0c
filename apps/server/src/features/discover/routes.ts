import type { Handlers } from '../../http/handlers.ts';
import { dismiss, listRecommendations } from './recommendations.ts';

export const discoverHandlers = {
  listRecommendations: async (context, { viewer }) => ({
    items: await listRecommendations(context, viewer.id),
    nextCursor: null,
  }),
  dismissRecommendation: (context, { viewer, params }) =>
    dismiss(context, viewer.id, params.userId),
} satisfies Partial<Handlers>;
