import { space } from '@coursemate/design';
import type { FlashListRef } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../components/app-context';
import { List, RefreshButton } from '../../components/list';
import { PostCard } from '../../components/post/post-card';
import type { ScreenProps } from '../../components/routes';
import { Screen } from '../../components/screen';
import type { CommentRow } from '../../stores/app';
import { Text } from '../../ui/text';
import { CommentComposer } from './comment-composer';
import { CommentItem } from './comment-item';
import { MissingPost } from './missing-post';
import { usePost } from './use-post';

export const PostScreen = observer(function PostScreen({ route }: ScreenProps<'Post'>) {
  const { posts } = useAccount();
  const { lookup, post } = usePost(route.params.id);
  const list = useRef<FlashListRef<CommentRow>>(null);
  if (!post) return <MissingPost lookup={lookup} />;

  const comments = posts.commentsOn(post);
  async function refresh() {
    await Promise.all([lookup.load(), comments.list.refresh()]);
  }
  const showMine = () => requestAnimationFrame(() => list.current?.scrollToEnd());

  return (
    <Screen
      title="Post"
      offlineNote="You can comment once you are back online."
      actions={<RefreshButton onRefresh={refresh} />}
      footer={<CommentComposer comments={comments} onSent={showMine} />}
    >
      <List
        listRef={list}
        source={comments.list}
        items={comments.list.items}
        onRefresh={refresh}
        header={<PostCard whole post={post} />}
        renderItem={(comment) => <CommentItem comment={comment} comments={comments} />}
        empty={
          <Text color="textMuted" centered style={styles.empty}>
            No comments yet. Be the first.
          </Text>
        }
      />
    </Screen>
  );
});

const styles = StyleSheet.create({ empty: { padding: space.xl } });
