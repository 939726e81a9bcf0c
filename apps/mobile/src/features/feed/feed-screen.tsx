import { PRODUCT_NAME } from '@coursemate/contract';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef } from 'react';
import { useAccount } from '../../components/app-context';
import { List, RefreshButton } from '../../components/list';
import { PostCard } from '../../components/post-card';
import { useNavigator } from '../../components/routes';
import { Screen } from '../../components/screen';
import type { PostModel } from '../../stores/app';
import { IconButton } from '../../ui/button';
import { Search, UsersRound } from '../../ui/glyphs';
import { Text } from '../../ui/text';

export const FeedScreen = observer(function FeedScreen() {
  const { me, posts } = useAccount();
  const navigation = useNavigator();
  const list = useRef<FlashListRef<PostModel>>(null);
  useScrollToTop(list);

  const { items } = posts.feed;
  const myNewestId = items[0]?.author.id === me.id ? items[0].id : undefined;
  useEffect(() => {
    if (myNewestId) list.current?.scrollToTop();
  }, [myNewestId]);

  async function refresh() {
    list.current?.scrollToTop();
    await posts.feed.refresh();
  }
  const findStudents = () => navigation.navigate('FindStudents');

  return (
    <Screen
      kind="tab"
      title="Feed"
      heading={
        <Text variant="title" color="action" role="heading" numberOfLines={1}>
          {PRODUCT_NAME}
        </Text>
      }
      actions={
        <>
          <RefreshButton onRefresh={refresh} />
          <IconButton glyph={Search} label="Find students" onPress={findStudents} />
        </>
      }
    >
      <List
        listRef={list}
        source={posts.feed}
        items={items}
        shape="posts"
        renderItem={(post) => <PostCard post={post} />}
        empty={{
          glyph: UsersRound,
          title: 'Your feed starts with your people',
          message:
            'Posts from you and your connections show here. Start with the students in your class.',
          action: { label: 'Find your coursemates', onPress: findStudents },
        }}
      />
    </Screen>
  );
});
