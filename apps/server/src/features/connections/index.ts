export { acceptConnection, requestConnection } from './commands.ts';
export { connectionJobs } from './jobs.ts';
export { connectionHandlers } from './routes.ts';
