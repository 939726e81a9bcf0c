export { addResource } from './commands.ts';
export { resourceHandlers } from './routes.ts';
