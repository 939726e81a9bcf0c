import { expect, test } from 'vitest';
import * as z from 'zod';
import { uuid } from './uuid.web';

test('the web build makes distinct version 4 UUIDs', () => {
  const ids = Array.from({ length: 1000 }, uuid);
  expect(ids.filter((id) => !z.uuidv4().safeParse(id).success)).toEqual([]);
  expect(new Set(ids).size).toBe(1000);
});
