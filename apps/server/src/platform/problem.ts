import { ERROR_STATUS, type ErrorBody, type ErrorCode } from '@coursemate/contract';

interface Details {
  fields?: Record<string, string>;
  retryAt?: Date;
}

/** A refusal that the caller is meant to see. Any other error is a fault of ours. */
export class Problem extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message: string, { fields, retryAt }: Details = {}) {
    super(message);
    this.status = ERROR_STATUS[code];
    this.body = { code, message, fields, retryAt: retryAt?.toISOString() };
  }
}

export function fieldProblem(field: string, message: string, code: ErrorCode = 'bad_input') {
  return new Problem(code, message, { fields: { [field]: message } });
}

/** Missing and forbidden read the same, so that nobody learns what is hidden from them. */
export function notFound(thing: string): Problem {
  return new Problem('not_found', `We could not find that ${thing}.`);
}
