export { createPost } from './commands.ts';
export { NO_POSITION_YET, postPages, presentPostPage } from './present.ts';
export { postHandlers } from './routes.ts';
