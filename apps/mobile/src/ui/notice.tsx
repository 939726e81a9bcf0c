import { size, space } from '@coursemate/design';
import { Button, type ButtonProps } from './button';
import type { Glyph } from './glyphs';
import { Icon } from './icon';
import { Inline, Stack } from './stack';
import { Text } from './text';
import { themed } from './theme';

interface NoticeProps {
  children: string;
  glyph?: Glyph;
  danger?: boolean;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy'>;
}

/** A note in the margin: something that the student should know before going on. */
export function Notice({ children, glyph, danger, action }: NoticeProps) {
  const styles = useStyles();
  return (
    <Inline
      gap="sm"
      role={danger ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, danger && styles.danger]}
    >
      {glyph && <Icon glyph={glyph} size="sm" color={danger ? 'danger' : 'attentionText'} />}
      <Stack grow style={styles.words}>
        <Text variant="detail">{children}</Text>
      </Stack>
      {action && <Button kind="plain" compact {...action} />}
    </Inline>
  );
}

const useStyles = themed((colors) => ({
  notice: {
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderLeftWidth: size.stroke.margin,
    borderColor: colors.attention,
    backgroundColor: colors.attentionSoft,
  },
  danger: { borderColor: colors.danger, backgroundColor: colors.dangerSoft },
  words: { paddingVertical: space.sm },
}));
