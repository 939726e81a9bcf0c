import { isBlank } from '@coursemate/contract';
import { space } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../components/app-context';
import { RelatedPersonRow } from '../../components/relation-buttons';
import { Screen } from '../../components/screen';
import { SearchList } from '../../components/search-list';
import { School, Search } from '../../ui/glyphs';
import { Text } from '../../ui/text';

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
  const isBrowsing = isBlank(search.query);

  return (
    <Screen title="Find students" offlineNote="Searching and connecting need a connection.">
      <SearchList
        search={search}
        label="Search by name"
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

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
