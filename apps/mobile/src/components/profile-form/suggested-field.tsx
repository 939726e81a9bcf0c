import { foldForSearch, isBlank, type ProfileFields } from '@coursemate/contract';
import { space } from '@coursemate/design';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ListCell } from '../../ui/list-cell';
import { MenuRow } from '../../ui/menu-row';
import { SearchField } from '../../ui/search-field';
import { PickerField } from './picker-field';
import { matching } from './suggestions';

interface SuggestedFieldProps {
  name: 'faculty' | 'courseName';
  label: string;
  choices: string[];
}

/** Schools name these differently, so whatever the student types is a choice too. */
export function SuggestedField({ name, label, choices }: SuggestedFieldProps) {
  const { field, fieldState } = useController<ProfileFields, typeof name>({ name });
  return (
    <PickerField label={label} value={field.value} error={fieldState.error?.message}>
      {(close) => (
        <Suggestions
          choices={choices}
          onPick={(choice) => {
            field.onChange(choice);
            close();
          }}
        />
      )}
    </PickerField>
  );
}

function Suggestions({ choices, onPick }: { choices: string[]; onPick: (choice: string) => void }) {
  const [query, setQuery] = useState('');
  const found = matching(choices, query);
  const typed = query.trim();
  const isOwn =
    !isBlank(typed) && !found.some((choice) => foldForSearch(choice) === foldForSearch(typed));

  return (
    <>
      <View style={styles.box}>
        <SearchField label="Search, or type your own" value={query} onChange={setQuery} />
      </View>
      <FlashList
        data={found}
        CellRendererComponent={ListCell}
        keyExtractor={(choice) => choice}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }) => (
          <MenuRow label={item} trailing={null} onPress={() => onPick(item)} />
        )}
        ListFooterComponent={
          isOwn ? (
            <MenuRow
              label={`Use “${typed}”`}
              detail="Exactly as you typed it"
              onPress={() => onPick(typed)}
            />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
