import type { MediaItem } from '@coursemate/contract';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { size } from '@coursemate/design';
import { themed } from '../../ui/theme';
import { shapeOf } from './measures';

/** On a wide window a tall photo would otherwise push its own post out of sight. */
const MOST_OF_WINDOW = 0.7;

interface MediaFrameProps {
  item: MediaItem;
  children: (width: number) => ReactNode;
}

/** Takes a picture's room before the picture has come, so that nothing jumps. */
export function MediaFrame({ item, children }: MediaFrameProps) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(Math.min(window.width, size.column));
  const height = Math.round(Math.min(width / shapeOf(item), window.height * MOST_OF_WINDOW));
  return (
    <View
      style={[styles.frame, { height }]}
      // A covered tab has no width, and must keep its place for when it returns.
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
    >
      {children(width)}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.sunken },
}));
