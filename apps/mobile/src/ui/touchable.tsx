import { opacity } from '@coursemate/design';
import { Platform, Pressable } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { themed } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped: it has a role, and shows that it was pressed or is disabled. */
export function Touchable({
  role = 'button',
  style,
  pressedStyle,
  onPress,
  ...rest
}: TouchableProps) {
  const styles = useStyles();

  // react-native-web answers Space only on buttons, yet it is the key for ticking a box.
  const tickWithSpace: PressableProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress();
  };
  const isTickedWithSpace = Platform.OS === 'web' && ['checkbox', 'radio', 'switch'].includes(role);

  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      onKeyDown={isTickedWithSpace ? tickWithSpace : undefined}
      style={({ pressed }) => [
        style,
        pressed && (pressedStyle ?? styles.pressed),
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const useStyles = themed((colors) => ({
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: opacity.disabled },
}));
