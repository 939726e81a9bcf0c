import { radius, size, space } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useApp } from '../../components/app-context';
import { useCommand } from '../../components/use-command';
import { Gauge } from '../../ui/glyphs';
import { MenuRow } from '../../ui/menu-row';
import { themed } from '../../ui/theme';

export const DataSaverRow = observer(function DataSaverRow() {
  const app = useApp();
  const styles = useStyles();
  const { run } = useCommand();
  const isOn = app.dataSaver;
  return (
    <MenuRow
      glyph={Gauge}
      label="Data saver"
      detail="Photos load only when you tap them."
      checked={isOn}
      onPress={() => run(() => app.setDataSaver(!isOn))}
      // Drawn, because the whole row is the control and a real switch would be a second one.
      trailing={
        <View style={[styles.track, isOn && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
});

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
