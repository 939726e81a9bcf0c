import { size, space } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useAccount } from '../../components/app-context';
import { Identity } from '../../components/identity';
import { List } from '../../components/list';
import { useNavigator } from '../../components/routes';
import { Screen } from '../../components/screen';
import { tickingNow } from '../../components/ticking-now';
import { timeOrDay } from '../../components/time';
import type { ConversationModel } from '../../stores/app';
import { CountBadge } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { MessageCircle, SquarePen } from '../../ui/glyphs';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DeliveryMark } from './delivery-mark';

export const ChatsScreen = observer(function ChatsScreen() {
  const { chat } = useAccount();
  const navigation = useNavigator();
  const newChat = () => navigation.navigate('NewChat');

  return (
    <Screen
      kind="tab"
      title="Chats"
      offlineNote="Messages will go when you are back online."
      actions={<IconButton glyph={SquarePen} label="New chat" onPress={newChat} />}
    >
      <List
        source={chat}
        items={chat.conversations}
        renderItem={(conversation) => <ChatRow conversation={conversation} />}
        empty={{
          glyph: MessageCircle,
          title: 'No chats yet',
          message: 'You can chat with any student that you are connected with.',
          action: { label: 'Start a chat', onPress: newChat },
        }}
      />
    </Screen>
  );
});

/** More than a line can show, and no more: a message may be thousands of characters. */
const PREVIEW_LENGTH = 200;

const ChatRow = observer(function ChatRow({ conversation }: { conversation: ConversationModel }) {
  const styles = useStyles();
  const navigation = useNavigator();
  const { id, peer, lastRow, unreadCount } = conversation;
  if (!lastRow) return null;
  const isUnread = unreadCount > 0;

  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Conversation', { id })}
      style={styles.row}
    >
      <Identity
        person={peer?.summary ?? null}
        aside={
          <Text variant="caption" color={isUnread ? 'attentionText' : 'textMuted'}>
            {timeOrDay(lastRow.sentAt, tickingNow())}
          </Text>
        }
      >
        <Inline gap="xs">
          <DeliveryMark row={lastRow} />
          <Text
            variant="detail"
            color={isUnread ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={styles.preview}
          >
            {lastRow.text.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ')}
          </Text>
          {isUnread && (
            <View accessible role="img" aria-label={`${unreadCount} unread`}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </Inline>
      </Identity>
    </Touchable>
  );
});

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: size.stroke.rule,
    borderColor: colors.line,
  },
  preview: { flex: 1 },
}));
