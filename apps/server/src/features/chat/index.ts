export { markRead, openConversation } from './commands.ts';
export { commitSends } from './commit.ts';
export { enterGroupChat, openGroupChat } from './group-chat.ts';
export { createChat } from './routes.ts';
