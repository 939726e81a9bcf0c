export { markVerified } from './commands.ts';
export { verificationHandlers } from './routes.ts';
