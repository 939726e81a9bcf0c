import { expect, test } from 'vitest';
import { AT_REST, confined, moved } from './zoom';

test('a pinch keeps the spot between the fingers still, within the limits of scale', () => {
  const spot = { x: 50, y: -20 };
  expect(moved(AT_REST, spot, spot, 2)).toEqual({ scale: 2, x: -50, y: 20 });
  expect(moved(AT_REST, spot, spot, 0.5)).toEqual(AT_REST);
  expect(moved(AT_REST, spot, spot, 40).scale).toBe(5);
});

test('a drag stops at the edge of the photo', () => {
  const pose = { scale: 2, x: 999, y: 999 };
  const stage = { width: 360, height: 740 };
  expect(confined(pose, { width: 800, height: 600 }, stage)).toEqual({ scale: 2, x: 180, y: 0 });
});
