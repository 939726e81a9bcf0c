export { createFeeds } from './routes.ts';
export { feedJobs } from './ranking.ts';
