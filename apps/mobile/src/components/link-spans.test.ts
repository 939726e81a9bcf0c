import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { linkSpans } from './link-spans';

const links = (text: string) => linkSpans(text).flatMap(({ href }) => href ?? []);

test('only http and https addresses are links, without the punctuation around them', () => {
  expect(links('See (https://unn.edu.ng/a?b=1), or http://jamb.gov.ng.')).toEqual([
    'https://unn.edu.ng/a?b=1',
    'http://jamb.gov.ng',
  ]);
  expect(links('B.Sc javascript:alert(1) ftp://a.com mailto:a@b.com file:///a <b>')).toEqual([]);
});

test('a link that is cut short leads to its whole address', () => {
  expect(linkSpans('Go https://unn.edu.ng/fees', 14)).toEqual([
    { text: 'Go ' },
    { text: 'https://unn', href: 'https://unn.edu.ng/fees' },
  ]);
});

test('no character is lost or added', async () => {
  const part = fc.oneof(fc.string({ unit: 'grapheme' }), fc.webUrl(), fc.constantFrom(' ', '\r\n'));
  await fc.assert(
    fc.property(fc.array(part), fc.nat(200), (parts, length) => {
      const text = parts.join('');
      const shown = linkSpans(text, length).map((span) => span.text);
      expect(shown.join('')).toBe(text.slice(0, length));
    }),
    { seed: 1 },
  );
});
