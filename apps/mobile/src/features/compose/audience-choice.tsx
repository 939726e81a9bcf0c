import { Audience } from '@coursemate/contract';
import { observer } from 'mobx-react-lite';
import { useAccount } from '../../components/app-context';
import { AUDIENCES } from '../../components/wording';
import { Chip } from '../../ui/chip';
import { ChoiceGroup } from '../../ui/choice-group';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { GroupChoice } from './group-choice';

export const AudienceChoice = observer(function AudienceChoice() {
  const { composer } = useAccount();
  const { audience } = composer.draft;
  return (
    <Stack gap="sm">
      <ChoiceGroup chips hideLabel label="Who can see this post">
        {Audience.options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={AUDIENCES[option].label}
            glyph={AUDIENCES[option].glyph}
            checked={option === audience}
            onPress={() => composer.edit({ audience: option })}
          />
        ))}
      </ChoiceGroup>
      {audience === 'group' && <GroupChoice />}
      <Text variant="detail" color="textMuted">
        {AUDIENCES[audience].who}
      </Text>
    </Stack>
  );
});
