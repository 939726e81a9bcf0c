import * as z from 'zod';

export const ERROR_STATUS = {
  bad_input: 400,
  wrong_code: 400,
  link_expired: 400,
  wrong_credentials: 401,
  not_signed_in: 401,
  not_verified: 403,
  not_allowed: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  wrong_type: 415,
  rate_limited: 429,
  locked: 429,
  server_error: 500,
  busy: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/** Repeats `code`, for callers that get no body or do not read it. */
export const ERROR_CODE_HEADER = 'error-code';

export const ErrorBody = z.object({
  code: z.string(),
  message: z.string().describe('Fit to show a student'),
  fields: z.record(z.string(), z.string()).optional().describe('A message for each bad field'),
  retryAt: z.string().optional(),
});
export type ErrorBody = z.infer<typeof ErrorBody>;
