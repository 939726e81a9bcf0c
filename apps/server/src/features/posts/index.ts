export { wholePostColumns, type WholePost } from './parts.ts';
export { createPost } from './commands.ts';
export { setLike } from './likes.ts';
export { vote } from './polls.ts';
export { NO_POSITION_YET, postPages, presentPost, presentPostPage } from './present.ts';
export { lockPost } from './lock.ts';
export { requirePost, requirePostRow } from './queries.ts';
export { postHandlers } from './routes.ts';
