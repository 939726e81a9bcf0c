import { isBlank } from '@coursemate/contract';
import { space } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../components/app-context';
import { List } from '../../components/list';
import { RelatedPersonRow } from '../../components/relation-buttons';
import { useNavigator } from '../../components/routes';
import { Screen } from '../../components/screen';
import { SearchList } from '../../components/search-list';
import { School, Search, UserPlus } from '../../ui/glyphs';
import { Segments } from '../../ui/segments';
import { Text } from '../../ui/text';
import { MatchCard } from './match-card';

const SEGMENTS = [
  { key: 'matches', label: 'Best matches' },
  { key: 'school', label: 'Your school' },
] as const;

const NO_MATCH = {
  glyph: Search,
  title: 'Nobody by that name',
  message: 'Try just a first name or a surname. Only verified students show here.',
};

const FIRST_AT_SCHOOL = {
  glyph: School,
  title: 'You are the first from your school',
  message: 'Tell your coursemates to join, or search by name for friends at other schools.',
};

export const FindStudentsScreen = observer(function FindStudentsScreen() {
  const { me, people } = useAccount();
  const [search] = useState(() => people.search());
  const [segment, setSegment] = useState<'matches' | 'school'>('matches');
  const isBrowsing = isBlank(search.query);

  return (
    <Screen title="Discover students" offlineNote="Searching and connecting need a connection.">
      <SearchList
        search={search}
        label="Search by name"
        above={
          isBrowsing && <Segments segments={SEGMENTS} current={segment} onSelect={setSegment} />
        }
        instead={isBrowsing && segment === 'matches' ? <Matches /> : undefined}
        renderItem={(person) => <RelatedPersonRow person={person} />}
        empty={isBrowsing ? FIRST_AT_SCHOOL : NO_MATCH}
        header={
          isBrowsing && search.results.items.length > 0 ? (
            <Text variant="label" color="textMuted" role="heading" style={styles.heading}>
              At {me.institution?.name}
            </Text>
          ) : undefined
        }
      />
    </Screen>
  );
});

const Matches = observer(function Matches() {
  const { list } = useAccount().discover;
  const navigation = useNavigator();
  return (
    <List
      source={list}
      items={list.items}
      renderItem={(match) => <MatchCard match={match} />}
      empty={{
        glyph: UserPlus,
        title: 'No more matches today',
        message: 'Matches come from your studies, interests and goals, and are renewed daily.',
        action: {
          kind: 'soft',
          label: 'Edit your interests',
          onPress: () => navigation.navigate('EditProfile'),
        },
      }}
    />
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
