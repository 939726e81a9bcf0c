export interface Attempt {
  content: string;
  requestKey: string;
}

/** The same content keeps its key, so a retry after a lost reply creates nothing twice. */
export function nextAttempt(
  last: Attempt | undefined,
  content: unknown,
  ids: { uuid(): string },
): Attempt {
  const text = JSON.stringify(content);
  return last?.content === text ? last : { content: text, requestKey: ids.uuid() };
}
