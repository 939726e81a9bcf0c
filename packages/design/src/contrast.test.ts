import { describe, expect, test } from 'vitest';
import { palettes, tints } from './index.ts';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => Number.parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].toSorted((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const PAGES = ['background', 'sunken', 'raised', 'pressed'];
const SOFT = ['actionSoft', 'ownBubble', 'attentionSoft', 'dangerSoft'];

const TEXT_ON = {
  text: [...PAGES, ...SOFT],
  textMuted: [...PAGES, ...SOFT],
  action: [...PAGES, ...SOFT],
  danger: [...PAGES, 'dangerSoft', 'ownBubble'],
  attentionText: [...PAGES, 'attentionSoft'],
  onAction: ['action', 'actionPressed'],
  onAttention: ['attention'],
  onDanger: ['danger'],
  onCover: ['cover', 'spine'],
  cover: ['onCover'],
  background: ['text'],
};
const pairs = Object.entries(TEXT_ON).flatMap(([ink, grounds]) => grounds.map((on) => [ink, on]));

test("the measure agrees with WCAG's own figures", () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48, 2);
});

describe.each(['light', 'dark'])('the %s palette meets WCAG AA', (scheme) => {
  const palette = palettes[scheme];

  test.each(pairs)('%s reads on %s', (ink, ground) => {
    expect(contrast(palette[ink], palette[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'sunken', 'raised'])('the edge of a control shows on %s', (ground) => {
    expect(contrast(palette.outline, palette[ground])).toBeGreaterThanOrEqual(3);
  });

  test.each(tints[scheme])('initials read on $ground', ({ ink, ground }) => {
    expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5);
  });
});
