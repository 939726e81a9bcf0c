import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fold } from './fold.ts';

test('a post of a few lines is shown whole', () => {
  expect(fold('Who has the CSC 201 past questions?\nI will trade my notes.')).toBeUndefined();
});

test('a long post is cut between words', () => {
  expect(fold('thermodynamics '.repeat(60))).toMatch(/^(thermodynamics ){10,}thermodynamics…$/);
});

test('a tall post is cut between lines', () => {
  expect(fold('a\n'.repeat(500))).toBe('a\na\na\na\na\na\na…');
});

test('the opening is a shorter, well-formed start of the text', async () => {
  const longText = fc.string({ unit: 'grapheme', minLength: 420, maxLength: 600 });
  await fc.assert(
    fc.property(longText, (text) => {
      const opening = fold(text).slice(0, -1);
      expect(text.startsWith(opening)).toBe(true);
      expect(opening.length).toBeLessThan(text.length);
      expect(opening.isWellFormed()).toBe(true);
    }),
    { seed: 1 },
  );
});
