import { expect, test } from 'vitest';
import { age, dayName, exactTime, isSameDay, timeOrDay } from './time.ts';

// Half past midnight on Thursday in Lagos, while it is still Wednesday in UTC.
const now = Date.parse('2027-01-06T23:30:00Z');

test.each([
  ['2027-01-06T23:35:00Z', 'now'],
  ['2027-01-06T23:29:01Z', 'now'],
  ['2027-01-06T22:31:00Z', '59m'],
  ['2027-01-05T23:31:00Z', '23h'],
  ['2027-01-04T23:00:00Z', '2d'],
  ['2026-12-25T12:00:00Z', '25 Dec 2026'],
])('%s is "%s" old', (time, expected) => {
  expect(age(time, now)).toBe(expected);
});

test('the day turns at midnight in Lagos', () => {
  expect(dayName('2027-01-06T23:00:00Z', now)).toBe('Today');
  expect(dayName('2027-01-06T22:59:59Z', now)).toBe('Yesterday');
  expect(dayName('2027-01-04T12:00:00Z', now)).toBe('Monday');
  expect(isSameDay('2027-01-06T22:59:59Z', '2027-01-06T23:00:00Z')).toBe(false);
  expect(isSameDay('2027-01-06T23:00:00Z', '2027-01-07T22:59:59Z')).toBe(true);
});

test('exact times are in WAT', () => {
  expect(timeOrDay('2027-01-06T23:05:00Z', now)).toBe('12:05 am');
  expect(exactTime('2027-01-06T14:05:00Z')).toBe('3:05 pm WAT, 6 January 2027');
});
