import { radius, size, space } from '@coursemate/design';
import { View } from 'react-native';
import { Check, type Glyph } from './glyphs';
import { Icon } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { themed } from './theme';
import { Touchable } from './touchable';

interface ChoiceProps {
  label: string;
  checked: boolean;
  onPress: () => void;
}

/** One of a few choices that each need a line of explanation. */
export function ChoiceRow(props: ChoiceProps & { detail?: string; glyph?: Glyph }) {
  const { label, detail, glyph, checked, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      style={[styles.row, checked && styles.chosen]}
    >
      {glyph && <Icon glyph={glyph} size="lg" color={checked ? 'action' : 'textMuted'} />}
      <Stack grow>
        <Text variant="label">{label}</Text>
        {detail ? (
          <Text variant="detail" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      <Tick checked={checked} round />
    </Touchable>
  );
}

export function Checkbox({ label, checked, onPress }: ChoiceProps) {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={onPress} style={styles.checkbox}>
      <Tick checked={checked} />
      <Text>{label}</Text>
    </Touchable>
  );
}

export function Tick({ checked, round }: { checked: boolean; round?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.tick, round && styles.round, checked && styles.ticked]}>
      {checked && <Icon glyph={Check} size="sm" color="onAction" />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  chosen: { backgroundColor: colors.actionSoft },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
    borderRadius: radius.sm,
  },
  tick: {
    width: size.icon.lg,
    height: size.icon.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: size.stroke.focus,
    borderColor: colors.outline,
  },
  round: { borderRadius: radius.round },
  ticked: { borderColor: colors.action, backgroundColor: colors.action },
}));
