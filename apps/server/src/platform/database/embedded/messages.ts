import type { MessagePort } from 'node:worker_threads';

/** To the worker. `port` carries PostgreSQL's wire protocol, as whole messages. */
export type WorkerRequest = { type: 'connect'; port: MessagePort } | { type: 'close' };

/** From the worker, which ends after `failed`. */
export type WorkerReport = { type: 'ready' } | { type: 'failed'; message: string };
