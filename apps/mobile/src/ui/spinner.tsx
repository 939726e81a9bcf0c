import type { Palette } from '@coursemate/design';
import { ActivityIndicator } from 'react-native';
import { useColors } from './theme';

export function Spinner({ color = 'action' }: { color?: keyof Palette }) {
  return <ActivityIndicator aria-label="Working" color={useColors()[color]} />;
}
