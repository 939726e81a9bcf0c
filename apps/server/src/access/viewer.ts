import type { Expression } from 'kysely';

/** A student's id, or a column of them: one rule then serves a read and a fan-out alike. */
export type UserRef = string | Expression<string | null>;
