import * as z from 'zod';
import { Id, pageOf, type Route } from '../route.ts';
import { Person } from './profiles.ts';

export const Recommendation = z.object({
  user: Person,
  score: z.number().describe('From 0 to 1'),
  sharedTags: z.array(z.string()),
});
export type Recommendation = z.infer<typeof Recommendation>;

export const discoverRoutes = {
  listRecommendations: {
    method: 'GET',
    path: '/recommendations',
    summary: 'The 20 students who match me best, worked out daily and after I edit my profile',
    access: 'verified',
    reply: pageOf(Recommendation),
  },
  dismissRecommendation: {
    method: 'POST',
    path: '/recommendations/:userId/dismiss',
    summary: 'Never recommend this student to me again',
    access: 'verified',
    params: z.object({ userId: Id }),
  },
} as const satisfies Record<string, Route>;
