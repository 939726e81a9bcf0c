import type { Reply, RequestPart, Route, RouteName, Routes } from '@coursemate/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { Context } from '../platform/context.ts';
import type { Viewer } from './gate.ts';

export interface Http {
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A request that has passed the gate, with its parts validated. */
export type Request<R extends Route> = { [Part in RequestPart & keyof R]: z.output<R[Part]> } & {
  viewer: R['access'] extends 'public' ? undefined : Viewer;
  ip: string;
  requestKey: string | undefined;
  /** For the few handlers that move bytes or set headers. */
  http: Http;
};

export type Handlers = {
  [Name in RouteName]: (
    context: Context,
    request: Request<Routes[Name]>,
  ) => Reply<Routes[Name]> | Promise<Reply<Routes[Name]>>;
};
