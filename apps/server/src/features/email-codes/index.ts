export { cancelCodes, redeemCode, sendCode } from './commands.ts';
export { emailCodeJobs } from './jobs.ts';
export { loadCodeState } from './queries.ts';
