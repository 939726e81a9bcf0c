import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { BYTES_PER_GRAPHEME, countGraphemes, foldForSearch, line, paragraphs } from './text.ts';

const seeded = { seed: 7, numRuns: 500 };
const pieces = [
  'a',
  'Ọ',
  '\u0300',
  '\u0323',
  'ɗ',
  ' ',
  '\n',
  '\r',
  '👩',
  '🏾',
  '\u200d',
  '🎓',
  '🇳',
  '🇬',
];
const studentText = fc.string({ unit: fc.constantFrom(...pieces), maxLength: 30, size: 'max' });

test('graphemes are counted as the platform would count them, were it able to', async () => {
  const segmenter = new Intl.Segmenter();
  await fc.assert(
    fc.property(studentText, (text) => {
      expect(countGraphemes(text)).toBe([...segmenter.segment(text)].length);
    }),
    seeded,
  );
});

test.each([paragraphs, line])(
  'what %o accepts is composed, within its limit, and accepted again unchanged',
  async (kind) => {
    const schema = kind('Text', { min: 1, max: 12 });
    await fc.assert(
      fc.property(studentText, (text) => {
        const { data, success } = schema.safeParse(text);
        fc.pre(success);
        expect(data).toBe(data.normalize('NFC'));
        expect(countGraphemes(data)).toBeLessThanOrEqual(12);
        expect(schema.parse(data)).toBe(data);
        expect(schema.parse(text.normalize('NFD'))).toBe(data);
      }),
      seeded,
    );
  },
);

test('one grapheme cannot carry unbounded bytes', () => {
  const schema = paragraphs('Text', { min: 1, max: 2 });
  expect(schema.safeParse('👩🏾‍🎓👩🏾‍🎓').success).toBe(true);
  expect(schema.safeParse(`a${'\u0301'.repeat(BYTES_PER_GRAPHEME)}`).success).toBe(false);
});

test('optional text may be empty, and Windows line ends become plain ones', () => {
  const bio = paragraphs('Bio', { min: 0, max: 10 });
  expect([bio.parse('  '), bio.parse('a\r\nb')]).toEqual(['', 'a\nb']);
});

test('a name is one line that cannot reverse its neighbours', () => {
  expect(line('Name', { min: 2, max: 50 }).parse(' Ada\r\n\t\u202eObi ')).toBe('Ada Obi');
});

test.each([
  ['Ọ̀ṣun', 'osun'],
  ['ƁALA Ɗan-Ƙano Ƴar', 'bala dan kano yar'],
  ['Ṅnamdị', 'nnamdi'],
  ["Sa’ad Yar'Adua", 'saad yaradua'],
  ['𝐀𝐝𝐚 ✨', 'ada'],
  ['100%_\\', '100'],
])('%s folds to "%s"', (text, folded) => {
  expect(foldForSearch(text)).toBe(folded);
});
