export { createAccount } from './accounts.ts';
export { authJobs } from './jobs.ts';
export { hashNewPassword } from './passwords.ts';
export { authHandlers } from './routes.ts';
export { startSignIn } from './sign-ins.ts';
