import type { Page } from '@coursemate/contract';
import { ApiError } from '@coursemate/contract/client';

/** The error of a call that should be refused. */
export async function refusal(call: Promise<unknown>): Promise<ApiError> {
  try {
    await call;
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
  }
  throw new Error('The call was expected to be refused');
}

export async function statusOf(call: Promise<unknown>): Promise<number | 'ok'> {
  return call.then(
    () => 'ok' as const,
    async () => (await refusal(call)).status,
  );
}

export async function allPages<Item>(load: (query: { cursor?: string }) => Promise<Page<Item>>) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await load({ cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export function times<Result>(count: number, make: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => make(index)));
}
