import { space } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Search } from '../stores/app';
import type { EmptyStateProps } from '../ui/empty-state';
import { SearchField } from '../ui/search-field';
import { List } from './list';

interface SearchListProps<Item extends { id: string }> {
  search: Search<Item>;
  label: string;
  placeholder?: string;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  header?: ReactElement;
  /** Between the box and the results. */
  above?: ReactNode;
  /** Takes the results' place. */
  instead?: ReactElement;
}

/** A search box over the results that the server finds for it. */
export const SearchList = observer(function SearchList<Item extends { id: string }>(
  props: SearchListProps<Item>,
) {
  const { search, label, placeholder, above, instead, ...list } = props;
  return (
    <>
      <View style={styles.box}>
        <SearchField
          label={label}
          placeholder={placeholder}
          value={search.query}
          busy={search.searching}
          onChange={(text) => search.setQuery(text)}
        />
      </View>
      {above}
      {instead ?? <List source={search.results} items={search.results.items} {...list} />}
    </>
  );
});

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
