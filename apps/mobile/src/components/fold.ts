const SHOWN = { lines: 7, characters: 300 };
/** Hiding less than this would cost a tap and save no room. */
const WORTH_HIDING = { lines: 3, characters: 120 };

/** The opening of a long text, or undefined if the text should be shown whole. */
export function fold(text: string): string | undefined {
  const lines = text.split('\n');
  const isLong =
    lines.length >= SHOWN.lines + WORTH_HIDING.lines ||
    text.length >= SHOWN.characters + WORTH_HIDING.characters;
  if (!isLong) return undefined;

  const firstLines = lines.slice(0, SHOWN.lines).join('\n');
  if (firstLines.length <= SHOWN.characters) return `${firstLines.trimEnd()}…`;
  // Drops the word that was cut, or failing that, half of an emoji.
  const opening = firstLines.slice(0, SHOWN.characters).replace(/\s\S{0,40}$|[\ud800-\udbff]$/, '');
  return `${opening.trimEnd()}…`;
}
