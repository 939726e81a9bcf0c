import { observer } from 'mobx-react-lite';
import { useAccount } from '../../components/app-context';
import { List, RefreshButton } from '../../components/list';
import { RelatedPersonRow } from '../../components/relation-buttons';
import type { ScreenProps } from '../../components/routes';
import { Screen } from '../../components/screen';
import { IconButton } from '../../ui/button';
import { Search, UserCheck, UserPlus, UsersRound } from '../../ui/glyphs';
import { Segments } from '../../ui/segments';

const EMPTY = {
  connections: {
    glyph: UsersRound,
    title: 'No connections yet',
    message: 'Connect with students to see their posts and chat with them.',
  },
  received: {
    glyph: UserCheck,
    title: 'No requests waiting',
    message: 'When a student asks to connect with you, you answer here.',
  },
  sent: {
    glyph: UserPlus,
    title: 'No requests sent',
    message: 'Requests that you send wait here until they are accepted.',
  },
};

export const ConnectionsScreen = observer(function ConnectionsScreen({
  route,
  navigation,
}: ScreenProps<'Connections'>) {
  const { people } = useAccount();
  const segments = [
    { key: 'connections', label: 'Connected' },
    { key: 'received', label: 'Received', count: people.requestCount },
    { key: 'sent', label: 'Sent' },
  ] as const;
  // A link can name any tab at all.
  const tab = segments.find(({ key }) => key === route.params?.tab)?.key ?? 'connections';
  const list = people[tab];
  const findStudents = () => navigation.navigate('FindStudents');

  return (
    <Screen
      title="Connections"
      offlineNote="You can answer requests once you are back online."
      actions={
        <>
          <RefreshButton onRefresh={() => list.refresh()} />
          <IconButton glyph={Search} label="Find students" onPress={findStudents} />
        </>
      }
    >
      <Segments
        segments={segments}
        current={tab}
        onSelect={(key) => navigation.setParams({ tab: key })}
      />
      <List
        key={tab}
        source={list}
        items={list.items}
        renderItem={(person) => <RelatedPersonRow person={person} />}
        empty={{
          ...EMPTY[tab],
          action: { kind: 'soft', label: 'Find your coursemates', onPress: findStudents },
        }}
      />
    </Screen>
  );
});
