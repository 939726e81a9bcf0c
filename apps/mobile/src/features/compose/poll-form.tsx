import { LIMITS, type NewPoll } from '@coursemate/contract';
import { observer } from 'mobx-react-lite';
import { useAccount } from '../../components/app-context';
import { counted } from '../../components/wording';
import { without } from '../../stores/compose/post-draft';
import { Chip } from '../../ui/chip';
import { ChoiceGroup } from '../../ui/choice-group';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { DraftField } from './draft-field';
import { OptionFields } from './option-fields';

const { min, max } = LIMITS.pollDays;
const DAYS = Array.from({ length: max - min + 1 }, (_, index) => min + index);

export const PollForm = observer(function PollForm() {
  const { composer } = useAccount();
  const { text, poll } = composer.draft;
  const edit = (change: Partial<NewPoll>) => composer.edit({ poll: { ...poll, ...change } });
  return (
    <>
      <DraftField
        path="text"
        label="Your question"
        placeholder="Which day suits you for the tutorial?"
        multiline
        value={text}
        onChangeText={(typed) => composer.edit({ text: typed })}
      />
      <Stack gap="xs">
        <Text variant="label">Options</Text>
        <OptionFields
          path="poll.options"
          options={poll.options}
          count={LIMITS.pollOptions}
          onChange={(options) => edit({ options })}
          onRemove={(index) => edit({ options: without(poll.options, index) })}
        />
      </Stack>
      <ChoiceGroup chips label="Voting closes after">
        {DAYS.map((days) => (
          <Chip
            key={days}
            role="radio"
            label={counted(days, 'day')}
            checked={days === poll.durationDays}
            onPress={() => edit({ durationDays: days })}
          />
        ))}
      </ChoiceGroup>
    </>
  );
});
