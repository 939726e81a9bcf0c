/**
 * Orders what the app has heard, without a clock. A reply carries the moment at which it was
 * asked for, so a slow one cannot undo what happened since.
 */
export type Moment = number;

export const FROM_CACHE: Moment = 0;

let latest = FROM_CACHE;

export function now(): Moment {
  return ++latest;
}
