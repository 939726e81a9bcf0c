import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useAccount } from '../../components/app-context';
import { NotReady } from '../../components/not-ready';
import { PostCard } from '../../components/post-card';
import type { ScreenProps } from '../../components/routes';
import { Screen } from '../../components/screen';
import { useLoad } from '../../components/use-load';
import { ScrollBody } from '../../ui/frame';

export const PostScreen = observer(function PostScreen({ route }: ScreenProps<'Post'>) {
  const { posts } = useAccount();
  const { id } = route.params;
  const lookup = useMemo(() => posts.lookUp(id), [posts, id]);
  useLoad(lookup);

  return (
    <Screen title="Post">
      <ScrollBody flush>
        {lookup.value ? (
          <PostCard whole post={lookup.value} />
        ) : (
          <NotReady source={lookup} shape="posts" />
        )}
      </ScrollBody>
    </Screen>
  );
});
