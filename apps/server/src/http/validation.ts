import type * as z from 'zod';
import { Problem } from '../platform/problem.ts';

/** For mistakes that no form of ours can make, where the schema has no words of its own. */
const describeIssue: z.core.$ZodErrorMap = ({ path, input, ...issue }) => {
  const field = path?.join('.') || 'The request';
  if (input === undefined) return `${field} is missing.`;
  return issue.code === 'invalid_type'
    ? `${field} must be of type ${issue.expected}.`
    : `${field} is not valid.`;
};

/** Parses input, or throws a 400 that names each bad field. `whole` names the input itself. */
export function validate<Output>(schema: z.ZodType<Output>, input: unknown, whole: string): Output {
  const { data, error } = schema.safeParse(input, { error: describeIssue });
  if (!error) return data;
  const fields: Record<string, string> = {};
  for (const { path, message } of error.issues) fields[String(path[0] ?? whole)] ??= message;
  throw new Problem('bad_input', Object.values(fields).join(' '), { fields });
}
