import { observer } from 'mobx-react-lite';
import { useAccount } from '../../components/app-context';
import { useLoad } from '../../components/use-load';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { ChoiceGroup } from '../../ui/choice-group';
import { Notice } from '../../ui/notice';
import { Spinner } from '../../ui/spinner';

/** Which of my groups a post goes to. */
export const GroupChoice = observer(function GroupChoice() {
  const { composer, groups } = useAccount();
  const { mine, joined } = groups;
  const { groupId } = composer.draft;
  useLoad(mine);

  // The chosen group may lie beyond the pages that have been fetched.
  const chosen = groupId === undefined ? [] : [groups.get(groupId)];
  const choices = [...new Set([...joined, ...chosen])].filter((group) => group.isMember);
  if (choices.length === 0) {
    if (mine.status === 'loading') return <Spinner />;
    return <Notice>{mine.error ?? 'You are not in a group yet. Join one from Groups.'}</Notice>;
  }

  return (
    <ChoiceGroup chips label="Which group?" error={composer.problems.get('groupId')}>
      {choices.map(({ id, details }) => (
        <Chip
          key={id}
          role="radio"
          label={details.value?.name ?? ''}
          checked={id === groupId}
          onPress={() => composer.edit({ groupId: id })}
        />
      ))}
      {mine.hasMore && (
        <Button
          compact
          kind="plain"
          label="More groups"
          busy={mine.loadingMore}
          onPress={() => void mine.loadMore()}
        />
      )}
    </ChoiceGroup>
  );
});
