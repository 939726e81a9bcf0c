export { markRead, openConversation } from './commands.ts';
export { commitSends } from './commit.ts';
export { createChat } from './routes.ts';
