import { LEVELS_OFFERED, type Institution, type ProfileFields } from '@coursemate/contract';
import { observer } from 'mobx-react-lite';
import { useController, useWatch } from 'react-hook-form';
import { Chip } from '../../ui/chip';
import { ChoiceGroup } from '../../ui/choice-group';
import { useAccount } from '../app-context';
import { useLoad } from '../use-load';
import { SuggestedField } from './suggested-field';
import { coursesFor } from './suggestions';

/** Faculty, course and level. */
export const StudyFields = observer(function StudyFields(props: { school?: Institution | null }) {
  const { programmes } = useAccount().catalogue;
  useLoad(programmes);
  const known = programmes.value ?? [];
  const faculty = useWatch<ProfileFields, 'faculty'>({ name: 'faculty' });
  const { field, fieldState } = useController<ProfileFields, 'level'>({ name: 'level' });

  const offered = LEVELS_OFFERED[props.school?.type ?? 'university'];
  // A level chosen at another kind of school stays in sight until it is changed.
  const levels =
    field.value && !offered.includes(field.value) ? [...offered, field.value] : offered;

  return (
    <>
      <SuggestedField
        name="faculty"
        label="Faculty"
        choices={known.map((programme) => programme.faculty)}
      />
      <SuggestedField name="courseName" label="Course" choices={coursesFor(known, faculty)} />
      <ChoiceGroup chips label="Level" error={fieldState.error?.message}>
        {levels.map((level) => (
          <Chip
            key={level}
            role="radio"
            label={level}
            checked={level === field.value}
            onPress={() => field.onChange(level)}
          />
        ))}
      </ChoiceGroup>
    </>
  );
});
