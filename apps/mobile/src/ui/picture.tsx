import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { Glyph } from './glyphs';
import { useColors } from './theme';

/** A ruled page lying on its cover, stamped with one icon. */
export function Picture({ glyph: Shape, trouble }: { glyph: Glyph; trouble?: boolean }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={144} height={128} viewBox="0 0 144 128">
        <Rect
          x={26}
          y={12}
          width={80}
          height={102}
          rx={7}
          fill={colors.actionSoft}
          transform="rotate(-9 66 63)"
        />
        <G transform="rotate(3 72 62)">
          <Rect
            x={32}
            y={10}
            width={80}
            height={102}
            rx={7}
            fill={colors.raised}
            stroke={colors.outline}
          />
          <Path
            d="M33 34h78M33 48h78M33 62h78M33 76h78M33 90h78"
            stroke={colors.line}
            strokeWidth={1.5}
          />
          <Path d="M49 10.5v101" stroke={colors.attention} strokeWidth={2} />
          <Path
            d="M57 28h34M57 42h42M57 56h20"
            stroke={colors.outline}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </G>
        <Circle
          cx={108}
          cy={96}
          r={26}
          fill={trouble ? colors.attention : colors.action}
          stroke={colors.background}
          strokeWidth={4}
        />
        <G transform="translate(96 84)">
          <Shape size={24} color={trouble ? colors.onAttention : colors.onAction} />
        </G>
      </Svg>
    </View>
  );
}
