import { REQUEST_KEY_HEADER, routes, type Route } from '@coursemate/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Context } from '../platform/context.ts';
import { notFound } from '../platform/problem.ts';
import { admit, readAccessToken, type Viewer } from './gate.ts';
import type { Handlers } from './handlers.ts';
import { replayOrRun } from './replay.ts';
import { validate } from './validation.ts';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | undefined;
  }
}

type AnyHandler = (context: Context, request: never) => unknown;

const RequestKey = z
  .string()
  .regex(/^[ -~]{1,200}$/, 'Idempotency-Key must be 1 to 200 ASCII characters.')
  .optional();

/** Compiled schemas accept, drop and refuse the same things, several times faster. */
function compileReply(route: Route): Route {
  return { ...route, reply: route.reply && z.compile(route.reply) };
}

/** Runs before the body is read, so that a stranger costs as little as possible. */
async function guard(context: Context, route: Route, request: FastifyRequest): Promise<void> {
  if (route.access === 'public') return context.limits.spend('requestsByNetwork', request.ip);
  const viewer = readAccessToken(context, request.headers.authorization?.replace(/^Bearer /i, ''));
  request.viewer = viewer;
  await context.limits.spend('requestsByAccount', viewer.id);
  await admit(context, viewer, route.access);
}

function readParts(route: Route, request: FastifyRequest) {
  const params = route.params?.safeParse(request.params);
  if (params?.error) throw notFound('item');
  return {
    params: params?.data,
    query: route.query && validate(route.query, request.query, 'query'),
    body: route.body && validate(route.body, request.body ?? {}, 'body'),
  };
}

function answer(context: Context, route: Route, handler: AnyHandler, request: FastifyRequest) {
  const { viewer, ip } = request;
  const parts = readParts(route, request);
  const requestKey = validate(RequestKey, request.headers[REQUEST_KEY_HEADER], REQUEST_KEY_HEADER);

  const run = async (scope: Context) => {
    const result = await handler(scope, { ...parts, viewer, ip, requestKey } as never);
    // Parsing drops every field that the contract does not declare.
    return route.reply && JSON.stringify(route.reply.parse(result));
  };
  if (!route.replayable || !requestKey || !viewer) return run(context);
  const claim = { userId: viewer.id, key: requestKey, request: [route.path, parts] };
  return replayOrRun(context, claim, run);
}

/** Serves each route of the contract. Throws unless routes and handlers match one to one. */
export function bindRoutes(api: FastifyInstance, context: Context, handlers: Handlers): void {
  const unbound = new Map<string, AnyHandler>(Object.entries(handlers));
  api.decorateRequest('viewer');

  for (const [name, declared] of Object.entries<Route>(routes)) {
    const route = compileReply(declared);
    const handler = unbound.get(name);
    if (!handler) throw new Error(`The route ${name} has no handler.`);
    unbound.delete(name);
    api.route({
      method: route.method,
      url: route.path,
      config: { declared: true },
      onRequest: (request) => guard(context, route, request),
      async handler(request, reply) {
        const json = await answer(context, route, handler, request);
        if (json === undefined) return reply.status(204).send();
        // Encoded here, or the ETag, the length and the socket would each do it again.
        return reply.type('application/json; charset=utf-8').send(Buffer.from(json));
      },
    });
  }
  if (unbound.size > 0) throw new Error(`No route is declared for ${[...unbound.keys()].join()}.`);
}
