import { expect, test } from 'vitest';
import { initialsOf } from './initials.ts';

test.each([
  ['Adaeze Okafor', 'AO'],
  ['Ọ̀ṣúnfúnkẹ́ Mary Ìṣọ̀lá', 'Ọ̀Ì'],
  ['ɗanjuma ƙasimu', 'ƊƘ'],
  ['Tunde', 'T'],
  ['🔥 Big (Joe) 🔥', 'BJ'],
  ['🔥🔥', ''],
])('the initials of %s are "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
