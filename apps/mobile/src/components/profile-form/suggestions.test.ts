import { expect, test } from 'vitest';
import { coursesFor, matching } from './suggestions.ts';

test("the chosen faculty's courses come first, and none comes twice", () => {
  const programmes = [
    { faculty: 'Arts', courses: ['Yoruba', 'Economics'] },
    { faculty: 'Social Sciences', courses: ['Sociology', 'Economics'] },
  ];
  expect(coursesFor(programmes, 'Social Sciences')).toEqual(['Sociology', 'Economics', 'Yoruba']);
  expect(coursesFor(programmes, 'My own')).toEqual(['Economics', 'Sociology', 'Yoruba']);
});

test('typing matches the starts of words, whatever their accents or order', () => {
  const courses = ['Education and Computer Science', 'Computer Science', 'Yoruba', 'Statistics'];
  expect(matching(courses, 'comp')).toEqual(['Computer Science', 'Education and Computer Science']);
  expect(matching(courses, 'sci edu')).toEqual(['Education and Computer Science']);
  expect(matching(courses, 'Yorùbá')).toEqual(['Yoruba']);
  expect(matching(courses, 'tics')).toEqual([]);
  expect(matching(courses, '')).toEqual(courses);
});
