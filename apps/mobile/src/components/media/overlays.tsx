import { opacity, radius, size, space } from '@coursemate/design';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ChevronLeft, ChevronRight, type Glyph } from '../../ui/glyphs';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface OverlayProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A few words that stay readable on any photo. */
export function Pill({ glyph, label, style }: OverlayProps & { glyph?: Glyph }) {
  return (
    <Inline gap="xs" style={[useStyles().pill, style]}>
      {glyph && <Icon glyph={glyph} size="sm" color="onTheatre" />}
      <Text variant="caption" color="onTheatre">
        {label}
      </Text>
    </Inline>
  );
}

/** What a tap on the picture will do, in its middle. */
export function Invitation({
  glyph,
  label,
  solid,
}: {
  glyph: Glyph;
  label: string;
  solid?: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={styles.middle}>
      <View style={[styles.disc, styles.large]}>
        <Icon glyph={glyph} size="lg" color="onTheatre" fill={solid ? 'onTheatre' : undefined} />
      </View>
      <Pill label={label} />
    </View>
  );
}

export function OverlayButton(props: OverlayProps & { glyph: Glyph; onPress: () => void }) {
  const { glyph, label, onPress, style } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.target, style]}
      pressedStyle={styles.pressed}
    >
      <View style={styles.disc}>
        <Icon glyph={glyph} color="onTheatre" />
      </View>
    </Touchable>
  );
}

interface ArrowsProps {
  index: number;
  count: number;
  onTurn: (index: number) => void;
}

/** For those who cannot swipe: a mouse, a keyboard, a screen reader. */
export function Arrows({ index, count, onTurn }: ArrowsProps) {
  const styles = useStyles();
  return (
    <>
      {index > 0 && (
        <OverlayButton
          glyph={ChevronLeft}
          label="Previous photo"
          onPress={() => onTurn(index - 1)}
          style={[styles.arrow, { left: space.xs }]}
        />
      )}
      {index < count - 1 && (
        <OverlayButton
          glyph={ChevronRight}
          label="Next photo"
          onPress={() => onTurn(index + 1)}
          style={[styles.arrow, { right: space.xs }]}
        />
      )}
    </>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themed((colors) => ({
  pill: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.veil,
    pointerEvents: 'none',
  },
  middle: { ...CENTERED, position: 'absolute', inset: 0, gap: space.sm, pointerEvents: 'none' },
  target: { ...CENTERED, width: size.target, height: size.target, borderRadius: radius.round },
  disc: {
    ...CENTERED,
    width: space.xxl,
    height: space.xxl,
    borderRadius: radius.round,
    backgroundColor: colors.veil,
  },
  large: { width: size.bar, height: size.bar },
  arrow: { position: 'absolute', top: '50%', marginTop: -size.target / 2 },
  pressed: { opacity: opacity.pressed },
}));
