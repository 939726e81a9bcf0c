import { radius, size, space } from '@coursemate/design';
import { View } from 'react-native';
import { MenuRow, type MenuRowProps } from './menu-row';
import { themed } from './theme';

/** The switch is drawn, because the whole row is the control and a real one would be a second. */
export function SwitchRow(props: Omit<MenuRowProps, 'trailing'> & { checked: boolean }) {
  const styles = useStyles();
  return (
    <MenuRow
      {...props}
      trailing={
        <View style={[styles.track, props.checked && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = themed((colors) => ({
  track: {
    width: size.control,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.action },
  thumb: {
    width: size.icon.md,
    height: size.icon.md,
    borderRadius: radius.round,
    backgroundColor: colors.background,
  },
}));
