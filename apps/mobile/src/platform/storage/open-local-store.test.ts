import { afterEach, expect, test, vi } from 'vitest';
import { openLocalStore } from './open-local-store.web';

const { openDatabase } = vi.hoisted(() => ({ openDatabase: vi.fn() }));
vi.mock('./open-database', () => ({ openDatabase }));

afterEach(() => {
  vi.useRealTimers();
  openDatabase.mockReset();
});

async function expectToWork(opening: ReturnType<typeof openLocalStore>) {
  const store = await opening;
  await store.write('ada', [{ shelf: 'drafts', key: 'post', value: 'Hello' }]);
  expect(await store.get('ada', 'drafts', 'post')).toBe('Hello');
}

test('on plain HTTP the web build runs on memory without loading SQLite', async () => {
  vi.stubGlobal('window', { isSecureContext: false });
  await expectToWork(openLocalStore());
  expect(openDatabase).not.toHaveBeenCalled();
});

test('the web build runs on memory when another tab holds the database', async () => {
  vi.stubGlobal('window', { isSecureContext: true });
  openDatabase.mockRejectedValue(new Error('Access handles cannot be created'));
  await expectToWork(openLocalStore());
  expect(openDatabase).toHaveBeenCalledOnce();
});

test('the web build does not wait for ever for a worker that never answers', async () => {
  vi.stubGlobal('window', { isSecureContext: true });
  vi.useFakeTimers();
  openDatabase.mockReturnValue(new Promise(() => {}));
  const opening = openLocalStore();
  await vi.runAllTimersAsync();
  await expectToWork(opening);
});
