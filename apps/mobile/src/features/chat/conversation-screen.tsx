import { radius, size } from '@coursemate/design';
import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../components/app-context';
import { Identity, nameOf } from '../../components/identity';
import { NotReady } from '../../components/not-ready';
import { useNavigator, type ScreenProps } from '../../components/routes';
import { Screen } from '../../components/screen';
import { useLoad } from '../../components/use-load';
import type { ConversationModel } from '../../stores/app';
import { Lock } from '../../ui/glyphs';
import { Notice } from '../../ui/notice';
import { themed } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Composer } from './composer';
import { Messages } from './messages';

export const ConversationScreen = observer(function ConversationScreen({
  route,
}: ScreenProps<'Conversation'>) {
  const { id } = route.params;
  const conversation = useAccount().chat.get(id);
  return conversation ? <Conversation key={id} conversation={conversation} /> : <Unknown id={id} />;
});

/** A link led here before the list of chats knew of this one. */
function Unknown({ id }: { id: string }) {
  const { chat } = useAccount();
  const lookup = useMemo(() => chat.lookUp(id), [chat, id]);
  useLoad(lookup);
  return (
    <Screen title="Chat">
      <NotReady source={lookup} />
    </Screen>
  );
}

const Conversation = observer(function Conversation({
  conversation,
}: {
  conversation: ConversationModel;
}) {
  const styles = useStyles();
  const navigation = useNavigator();
  const { peer, canSend } = conversation;
  const person = peer?.summary ?? null;
  useFocusEffect(useCallback(() => conversation.view(), [conversation]));

  return (
    <Screen
      title={nameOf(person)}
      heading={
        peer ? (
          <Touchable
            role="link"
            onPress={() => navigation.push('Profile', { id: peer.id })}
            style={styles.peer}
          >
            <Identity small person={person} />
          </Touchable>
        ) : undefined
      }
      offlineNote="Messages will go when you are back online."
      footer={
        canSend ? (
          <Composer conversation={conversation} />
        ) : (
          <Notice glyph={Lock}>
            You are no longer connected, so you can read this chat but not write in it.
          </Notice>
        )
      }
    >
      <View style={styles.wallpaper}>
        <Messages conversation={conversation} />
      </View>
    </Screen>
  );
});

const useStyles = themed((colors) => ({
  peer: { flex: 1, flexDirection: 'row', minHeight: size.target, borderRadius: radius.md },
  wallpaper: { flex: 1, backgroundColor: colors.sunken },
}));
