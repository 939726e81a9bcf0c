export { createGroup } from './commands.ts';
export { acceptRequests, joinGroup } from './joining.ts';
export { groupHandlers } from './routes.ts';
export { requireMember } from './standing.ts';
