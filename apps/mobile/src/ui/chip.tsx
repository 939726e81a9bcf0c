import { radius, size, space } from '@coursemate/design';
import type { Glyph } from './glyphs';
import { Icon } from './icon';
import { Text } from './text';
import { themed } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  glyph?: Glyph;
  role: 'checkbox' | 'radio';
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
}

/** One of many short choices. Chosen is filled, so it differs by more than hue and keeps its width. */
export function Chip({ label, glyph, checked, ...press }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-checked={checked}
      style={[styles.chip, checked && styles.checked]}
      pressedStyle={checked ? styles.checkedPressed : undefined}
      {...press}
    >
      {glyph && <Icon glyph={glyph} size="sm" color={checked ? 'onAction' : 'text'} />}
      <Text variant="label" color={checked ? 'onAction' : 'text'} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  chip: {
    minHeight: size.target,
    minWidth: size.target + space.xl,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  label: { fontWeight: '500' },
  checked: { backgroundColor: colors.action },
  checkedPressed: { backgroundColor: colors.actionPressed },
}));
