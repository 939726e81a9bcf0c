import { observer } from 'mobx-react-lite';
import { useAccount } from '../../components/app-context';
import { List } from '../../components/list';
import { PersonRow } from '../../components/person-row';
import type { ScreenProps } from '../../components/routes';
import { Screen } from '../../components/screen';
import { useOpenChat } from '../../components/use-open-chat';
import type { KnownPerson } from '../../stores/app';
import { IconButton } from '../../ui/button';
import { Search, UsersRound } from '../../ui/glyphs';
import { Spinner } from '../../ui/spinner';

export const NewChatScreen = observer(function NewChatScreen({
  navigation,
}: ScreenProps<'NewChat'>) {
  const { connections } = useAccount().people;
  const findStudents = () => navigation.navigate('FindStudents');
  return (
    <Screen
      title="New chat"
      offlineNote="You can start a new chat once you are back online."
      actions={<IconButton glyph={Search} label="Find students" onPress={findStudents} />}
    >
      <List
        source={connections}
        items={connections.items}
        renderItem={(person) => <ConnectionRow person={person} />}
        empty={{
          glyph: UsersRound,
          title: 'Connect first, then chat',
          message: 'Once a student accepts your request, you can message them from here.',
          action: { label: 'Find your coursemates', onPress: findStudents },
        }}
      />
    </Screen>
  );
});

function ConnectionRow({ person }: { person: KnownPerson }) {
  const { busy, open } = useOpenChat(person.id, 'replace');
  return <PersonRow person={person} onPress={open} trailing={busy && <Spinner />} />;
}
