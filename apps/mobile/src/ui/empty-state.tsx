import { size, space } from '@coursemate/design';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './button';
import type { Glyph } from './glyphs';
import { Picture } from './picture';
import { Stack } from './stack';
import { Text } from './text';

export interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Something went wrong, as opposed to there being nothing yet. */
  trouble?: boolean;
}

/** Says what belongs here, or what happened, and offers the next step. */
export function EmptyState({ glyph, title, message, action, trouble }: EmptyStateProps) {
  return (
    <Stack gap="lg" style={styles.state}>
      <Picture glyph={glyph} trouble={trouble} />
      <Stack gap="xs" role={trouble ? 'alert' : undefined} style={styles.words}>
        <Text variant="heading" centered>
          {title}
        </Text>
        <Text color="textMuted" centered>
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.xxxl,
  },
  words: { alignSelf: 'stretch' },
});
