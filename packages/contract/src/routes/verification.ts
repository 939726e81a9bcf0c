import * as z from 'zod';
import type { Route } from '../route.ts';
import { CodeState, Email, EmailCode } from './auth.ts';
import { Me } from './profiles.ts';

export const verificationRoutes = {
  getSchoolEmailCodeState: {
    method: 'GET',
    path: '/verification/email',
    summary: 'Where my latest code went, and the attempts that I have left',
    access: 'signedIn',
    reply: CodeState,
  },
  sendSchoolEmailCode: {
    method: 'POST',
    path: '/verification/email',
    summary: 'Mail a code to my school address',
    access: 'signedIn',
    body: z.object({ email: Email }),
    reply: CodeState,
    replayable: true,
  },
  confirmSchoolEmail: {
    method: 'POST',
    path: '/verification/email/confirm',
    summary: 'Become verified with a mailed code',
    access: 'signedIn',
    body: z.object({ code: EmailCode }),
    reply: Me,
  },
} as const satisfies Record<string, Route>;
