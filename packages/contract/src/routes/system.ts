import * as z from 'zod';
import { Flags } from '../flags.ts';
import type { Route } from '../route.ts';

export const systemRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 when the server and its database are ready',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
  getConfig: {
    method: 'GET',
    path: '/config',
    summary: 'The feature flags in force',
    access: 'public',
    reply: Flags,
  },
  getOpenApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    access: 'public',
    reply: z.unknown(),
  },
} as const satisfies Record<string, Route>;
