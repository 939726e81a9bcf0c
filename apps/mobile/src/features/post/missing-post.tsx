import { observer } from 'mobx-react-lite';
import { NotReady } from '../../components/not-ready';
import { useNavigator } from '../../components/routes';
import { Screen } from '../../components/screen';
import { EmptyState } from '../../ui/empty-state';
import { Trash } from '../../ui/glyphs';
import type { usePost } from './use-post';

/** Stands in for a screen whose post, or the part of it that the address names, is not here. */
export const MissingPost = observer(function MissingPost({
  lookup,
}: Pick<ReturnType<typeof usePost>, 'lookup'>) {
  const navigation = useNavigator();
  return (
    <Screen title="Post">
      {lookup.value ? (
        <EmptyState
          glyph={Trash}
          title="This is no longer here"
          message="It was deleted, or it is no longer shared with you."
          action={{ label: 'Go back', kind: 'soft', onPress: () => navigation.goBack() }}
        />
      ) : (
        <NotReady source={lookup} shape="posts" />
      )}
    </Screen>
  );
});
