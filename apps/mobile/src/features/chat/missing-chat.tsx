import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useAccount } from '../../components/app-context';
import { NotReady } from '../../components/not-ready';
import { useNavigator } from '../../components/routes';
import { Screen } from '../../components/screen';
import { useLoad } from '../../components/use-load';
import { EmptyState } from '../../ui/empty-state';
import { Lock } from '../../ui/glyphs';

/** Stands in for a conversation that the list does not know yet, or no longer has. */
export const MissingChat = observer(function MissingChat({ id }: { id: string }) {
  const { chat } = useAccount();
  const navigation = useNavigator();
  const lookup = useMemo(() => chat.lookUp(id), [chat, id]);
  useLoad(lookup);
  return (
    <Screen title="Chat">
      {lookup.isGone ? (
        <EmptyState
          glyph={Lock}
          title="You are not in this chat"
          message="You may have left its group, or it is no longer open to you."
          action={{ label: 'Go back', kind: 'soft', onPress: () => navigation.goBack() }}
        />
      ) : (
        <NotReady source={lookup} />
      )}
    </Screen>
  );
});
