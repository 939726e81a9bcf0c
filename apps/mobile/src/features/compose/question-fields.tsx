import { LIMITS, type NewQuestion } from '@coursemate/contract';
import { radius, size } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../components/app-context';
import { withoutOption } from '../../stores/compose/post-draft';
import { Tick } from '../../ui/choice-row';
import { FieldError } from '../../ui/field-error';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { DraftField } from './draft-field';
import { OptionFields } from './option-fields';

interface QuestionFieldsProps {
  index: number;
  question: NewQuestion;
  autoFocus: boolean;
  onChange: (question: NewQuestion) => void;
}

export const QuestionFields = observer(function QuestionFields(props: QuestionFieldsProps) {
  const { index, question, autoFocus, onChange } = props;
  const { problems } = useAccount().composer;
  const path = `quiz.questions.${index}`;
  const edit = (change: Partial<NewQuestion>) => onChange({ ...question, ...change });
  const unmarked = problems.get(`${path}.correctIndex`);

  return (
    <Stack gap="sm">
      <DraftField
        path={`${path}.prompt`}
        alsoFor={`${path}.correctIndex`}
        label={`Question ${index + 1}`}
        hideLabel
        placeholder="What do you want to ask?"
        multiline
        autoFocus={autoFocus}
        value={question.prompt}
        onChangeText={(prompt) => edit({ prompt })}
      />
      <FieldError message={unmarked} />
      {!unmarked && (
        <Text variant="detail" color="textMuted">
          Tick the correct answer.
        </Text>
      )}
      <OptionFields
        path={`${path}.options`}
        options={question.options}
        count={LIMITS.quizOptions}
        onChange={(options) => edit({ options })}
        onRemove={(option) => onChange(withoutOption(question, option))}
        leading={question.options.map((_, option) => (
          <Touchable
            key={option}
            role="radio"
            aria-label={`Option ${option + 1} is correct`}
            aria-checked={option === question.correctIndex}
            onPress={() => edit({ correctIndex: option })}
            style={styles.mark}
          >
            <Tick round checked={option === question.correctIndex} />
          </Touchable>
        ))}
      />
      <DraftField
        path={`${path}.explanation`}
        label="Explanation (optional)"
        placeholder="Shown after someone answers"
        multiline
        value={question.explanation ?? ''}
        onChangeText={(typed) => edit({ explanation: typed || undefined })}
      />
    </Stack>
  );
});

const styles = StyleSheet.create({
  mark: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
