import { countGraphemes } from '@coursemate/contract';
import { Text } from './text';

/** Counts as the server does, and says in words when the text is over the limit. */
export function LengthCounter({ text, max }: { text: string; max: number }) {
  const length = countGraphemes(text.trim());
  const figure = (count: number) => count.toLocaleString('en');
  return (
    <Text
      variant="caption"
      color={length > max ? 'danger' : 'textMuted'}
      style={{ textAlign: 'right' }}
    >
      {length > max
        ? `${figure(length - max)} over the limit`
        : `${figure(length)} / ${figure(max)}`}
    </Text>
  );
}
