export { createTestDatabase } from './database.ts';
export { Mailbox } from './mailbox.ts';
export { startTestServer, type TestServer } from './server.ts';
export { TestSocket } from './socket.ts';
export { clientFor, enrolment, PASSWORD, PROFILE, uniqueEmail, type Student } from './students.ts';
export { allPages, refusal, statusOf, times } from './expectations.ts';
export { runServerProcess } from './process.ts';
export { photo, silentVideo, upload } from './files.ts';
