export { addComment } from './commands.ts';
export { commentHandlers } from './routes.ts';
