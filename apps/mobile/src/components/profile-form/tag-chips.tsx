import { LIMITS, type ProfileFields } from '@coursemate/contract';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { Chip } from '../../ui/chip';
import { ChoiceGroup } from '../../ui/choice-group';
import { FieldError } from '../../ui/field-error';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import { useAccount } from '../app-context';
import { NotReady } from '../not-ready';
import { useLoad } from '../use-load';
import { matching } from './suggestions';

export type TagKind = 'interests' | 'goals';

/** Up to this many, scrolling is quicker than typing. */
const FEW = 24;

export const TagChips = observer(function TagChips({ kind }: { kind: TagKind }) {
  const { tags } = useAccount().catalogue;
  useLoad(tags);
  const [query, setQuery] = useState('');
  const { field } = useController<ProfileFields, TagKind>({ name: kind });
  if (!tags.value) return <NotReady source={tags} />;

  const chosen = field.value;
  const all = [...new Set([...tags.value[kind], ...chosen])];
  const found = matching(all, query);
  const toggle = (tag: string) =>
    field.onChange(
      chosen.includes(tag) ? chosen.filter((other) => other !== tag) : [...chosen, tag],
    );

  return (
    <>
      {all.length > FEW && (
        <SearchField label={`Search ${kind}`} value={query} onChange={setQuery} />
      )}
      <ChoiceGroup chips many hideLabel label={kind}>
        {found.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            checked={chosen.includes(tag)}
            disabled={chosen.length >= LIMITS[kind].max && !chosen.includes(tag)}
            onPress={() => toggle(tag)}
          />
        ))}
      </ChoiceGroup>
      {found.length === 0 && <Text color="textMuted">Nothing matches. Try a shorter word.</Text>}
    </>
  );
});

/** Belongs in a footer, where it stays in sight while the chips scroll. */
export function TagTally({ kind }: { kind: TagKind }) {
  const { length } = useWatch<ProfileFields, TagKind>({ name: kind });
  const error = useFormState<ProfileFields>({ name: kind }).errors[kind]?.message;
  const { min, max } = LIMITS[kind];
  if (error) return <FieldError message={error} />;
  return (
    <Text variant="detail" color="textMuted" centered aria-live="polite">
      {length} picked. {length < max ? `Pick ${min} to ${max}.` : 'That is the most.'}
    </Text>
  );
}
