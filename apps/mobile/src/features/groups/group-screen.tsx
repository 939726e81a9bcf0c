import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useAccount } from '../../components/app-context';
import { List, RefreshButton } from '../../components/list';
import { NotReady } from '../../components/not-ready';
import { PostCard } from '../../components/post/post-card';
import { useNavigator, type ScreenProps } from '../../components/routes';
import { Screen } from '../../components/screen';
import { useLoad } from '../../components/use-load';
import type { GroupModel } from '../../stores/app';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Footer, ScrollBody } from '../../ui/frame';
import { FileText, Lock, PencilLine, Settings, UsersRound } from '../../ui/glyphs';
import { Segments } from '../../ui/segments';
import { FileRow } from './file-row';
import { GroupHeader } from './group-header';
import { MemberRow } from './member-row';
import { ShareFile } from './share-file';

const TABS = [
  { key: 'posts', label: 'Posts' },
  { key: 'files', label: 'Resources' },
  { key: 'members', label: 'Members' },
] as const;
type Tab = (typeof TABS)[number]['key'];

const EMPTY = {
  posts: { glyph: PencilLine, title: 'No posts yet', message: 'Ask the group a question.' },
  files: {
    glyph: FileText,
    title: 'No files yet',
    message: 'Add lecture notes, slides or past questions.',
  },
  members: { glyph: UsersRound, title: 'Nobody to show', message: 'Members are listed here.' },
};

/** The tabs share one list, so that switching keeps the header and the keyboard's focus. */
function rowsOf(group: GroupModel, tab: Tab) {
  if (tab === 'posts') {
    return group.posts.items.map((post) => ({
      id: post.id,
      row: <PostCard inGroup post={post} />,
    }));
  }
  if (tab === 'files') {
    return group.files.list.items.map((file) => ({
      id: file.id,
      row: <FileRow key={file.id} group={group} resource={file} />,
    }));
  }
  return group.roster.members.items.map((person) => ({
    id: person.id,
    row: <MemberRow key={person.id} group={group} person={person} />,
  }));
}

export function GroupScreen({ route }: ScreenProps<'Group'>) {
  const group = useAccount().groups.get(route.params.id);
  return <Group key={group.id} group={group} />;
}

const Group = observer(function Group({ group }: { group: GroupModel }) {
  const navigation = useNavigator();
  const [tab, setTab] = useState<Tab>('posts');
  const { id, isMember } = group;
  const details = group.details.value;
  const list = { posts: group.posts, files: group.files.list, members: group.roster.members }[tab];
  useLoad(group.details);

  async function refresh() {
    await Promise.all([group.details.load(), isMember && list.refresh()]);
  }

  const header = details && (
    <GroupHeader group={group} details={details} onShowMembers={() => setTab('members')} />
  );
  const footer = {
    posts: (
      <Footer>
        <Button
          kind="soft"
          glyph={PencilLine}
          label="Write a post"
          onPress={() => navigation.navigate('CreatePost', { groupId: id })}
        />
      </Footer>
    ),
    files: <ShareFile files={group.files} />,
    members: undefined,
  }[tab];

  return (
    <Screen
      title={details?.courseCode ?? 'Group'}
      offlineNote={isMember ? undefined : 'You can join once you are back online.'}
      footer={isMember && footer}
      actions={
        <>
          <RefreshButton onRefresh={refresh} />
          {group.isAdmin && (
            <IconButton
              glyph={Settings}
              label="Edit group"
              onPress={() => navigation.navigate('EditGroup', { id })}
            />
          )}
        </>
      }
    >
      {!details && <NotReady source={group.details} shape="posts" />}
      {details && !isMember && (
        <ScrollBody flush>
          {header}
          <EmptyState
            glyph={Lock}
            title="For members"
            message="Members see the group’s chat, its posts and files, and who else is here."
          />
        </ScrollBody>
      )}
      {isMember && (
        <List
          source={list}
          items={rowsOf(group, tab)}
          shape={tab === 'posts' ? 'posts' : 'rows'}
          onRefresh={refresh}
          header={
            <>
              {header}
              <Segments segments={TABS} current={tab} onSelect={setTab} />
            </>
          }
          renderItem={({ row }) => row}
          empty={EMPTY[tab]}
        />
      )}
    </Screen>
  );
});
