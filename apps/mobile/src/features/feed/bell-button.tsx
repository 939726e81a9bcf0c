import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../components/app-context';
import { useNavigator } from '../../components/routes';
import { CountBadge } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { Bell } from '../../ui/glyphs';

export const BellButton = observer(function BellButton() {
  const { unreadCount } = useAccount().notifications;
  const navigation = useNavigator();
  return (
    <View>
      <IconButton
        glyph={Bell}
        label={unreadCount > 0 ? `Notifications, ${unreadCount} new` : 'Notifications'}
        onPress={() => navigation.navigate('Notifications')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
