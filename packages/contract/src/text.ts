import { countGraphemes as countClusters } from 'unicode-segmenter/grapheme';
import * as z from 'zod';
import type { Range } from './limits.ts';

/** One grapheme can hold any number of marks, so each limit has a cap in bytes beside it. */
export const BYTES_PER_GRAPHEME = 16;

const UNSTORABLE = /[\0\ud800-\udfff]/u;
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;
const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;
const HOOKED_LETTERS: Record<string, string> = { ɓ: 'b', ɗ: 'd', ƙ: 'k', ƴ: 'y' };
const utf8 = new TextEncoder();

/** What a reader would count as characters: "ọ̀" and "👨‍👩‍👧" are one each. */
export function countGraphemes(text: string): number {
  return countClusters(text);
}

export function isBlank(text: string): boolean {
  return !VISIBLE.test(text);
}

/** The form in which text is compared for search: "Ọ̀ṣun-Ɗan" becomes "osun dan". */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’ʼ]/gu, '')
    .replace(/[ɓɗƙƴ]/g, (letter) => HOOKED_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

function lengthProblem(text: string, label: string, { min, max }: Range): string | undefined {
  // A grapheme is at least one code unit, so short text needs no counting against the maximum.
  const length = min > 1 || text.length > max ? countGraphemes(text) : text.length;
  if (length < min) return `${label} needs at least ${min} characters.`;
  if (length > max) return tooLong(label, max);
  return undefined;
}

function tooLong(label: string, max: number): string {
  return `${label} is too long. The most is ${max.toLocaleString('en')} characters.`;
}

function exceedsBytes(text: string, cap: number): boolean {
  return text.length > cap || (text.length * 3 > cap && utf8.encode(text).length > cap);
}

function textSchema(label: string, range: Range, tidy: (text: string) => string) {
  const missing = `${label} cannot be empty.`;
  return z
    .string({ error: ({ input }) => (input == null ? missing : `${label} must be text.`) })
    .refine((text) => !exceedsBytes(text, range.max * BYTES_PER_GRAPHEME), {
      error: tooLong(label, range.max),
      abort: true,
    })
    .refine((text) => !UNSTORABLE.test(text), {
      error: `${label} has a hidden character that cannot be saved. Please type it again.`,
      abort: true,
    })
    .overwrite((text) => tidy(text).normalize('NFC'))
    .superRefine((text, context) => {
      const message = range.min > 0 && isBlank(text) ? missing : lengthProblem(text, label, range);
      if (message) context.addIssue({ code: 'custom', message });
    });
}

/** A post, message or bio: line breaks are kept. */
export function paragraphs(label: string, range: Range) {
  return textSchema(label, range, (text) => text.replace(/\r\n?/g, '\n').trim());
}

/** A name or title: one line, which cannot reverse the text shown beside it. */
export function line(label: string, range: Range) {
  return textSchema(label, range, (text) =>
    text
      .replace(DIRECTION_OVERRIDES, '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  );
}

/** A password: every space counts. */
export function verbatim(label: string, range: Range) {
  return textSchema(label, range, (text) => text);
}
