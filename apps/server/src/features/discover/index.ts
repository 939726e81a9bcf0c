export { discoverJobs } from './recommendations.ts';
export { discoverHandlers } from './routes.ts';
