import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { useAccount } from '../../components/app-context';
import { List } from '../../components/list';
import { PushOffer } from '../../components/push-offer';
import type { ScreenProps } from '../../components/routes';
import { Screen } from '../../components/screen';
import { IconButton } from '../../ui/button';
import { Bell, Settings } from '../../ui/glyphs';
import { NotificationRow } from './notification-row';

const EMPTY = {
  glyph: Bell,
  title: 'Nothing new yet',
  message: 'Requests to connect, news from your groups and comments on your posts show here.',
};

export const NotificationsScreen = observer(function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>) {
  const { notifications } = useAccount();
  useFocusEffect(useCallback(() => notifications.visit(), [notifications]));

  return (
    <Screen
      title="Notifications"
      actions={
        <IconButton
          glyph={Settings}
          label="Notification settings"
          onPress={() => navigation.navigate('PushSettings')}
        />
      }
    >
      <PushOffer />
      <List
        source={notifications.list}
        items={notifications.list.items}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={EMPTY}
      />
    </Screen>
  );
});
