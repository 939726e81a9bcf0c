import type { Quiz, QuizResult } from '@coursemate/contract';
import { radius, size, space } from '@coursemate/design';
import { useNavigator } from '../../components/routes';
import { Screen } from '../../components/screen';
import { Button } from '../../ui/button';
import { Footer, ScrollBody } from '../../ui/frame';
import { CircleCheck, CircleX } from '../../ui/glyphs';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';

export function QuizResultScreen({
  questions,
  result,
}: {
  questions: Quiz['questions'];
  result: QuizResult;
}) {
  const styles = useStyles();
  const navigation = useNavigator();
  const { score, total } = result;
  return (
    <Screen
      kind="modal"
      title="Your result"
      footer={
        <Footer>
          <Button label="Done" onPress={() => navigation.goBack()} />
        </Footer>
      }
    >
      <ScrollBody flush focusable>
        <Stack gap="xs" accessible role="status" style={styles.score}>
          <Text variant="display" color="onCover" centered>
            {score}/{total}
          </Text>
          <Text color="onCover" centered>
            {score === total ? 'Full marks. Well done!' : 'See below for what you missed.'}
          </Text>
        </Stack>
        {questions.map(({ prompt, options }, index) => {
          const { correctIndex = 0, explanation } = result.questions[index] ?? {};
          const chosen = result.answers[index] ?? 0;
          const isRight = chosen === correctIndex;
          return (
            <Stack key={index} gap="sm" role="article" style={styles.question}>
              <Text variant="heading">
                {index + 1}. {prompt}
              </Text>
              <Answer
                isRight={isRight}
                caption={isRight ? 'Your answer: right' : 'Your answer: wrong'}
                text={options[chosen]}
              />
              {!isRight && (
                <Answer isRight caption="The right answer" text={options[correctIndex]} />
              )}
              {explanation ? (
                <Text selectable color="textMuted">
                  {explanation}
                </Text>
              ) : null}
            </Stack>
          );
        })}
      </ScrollBody>
    </Screen>
  );
}

function Answer({
  isRight,
  caption,
  text,
}: {
  isRight: boolean;
  caption: string;
  text: string | undefined;
}) {
  const styles = useStyles();
  const ink = isRight ? 'action' : 'danger';
  return (
    <Inline gap="md" accessible style={[styles.answer, !isRight && styles.wrong]}>
      <Icon glyph={isRight ? CircleCheck : CircleX} size="lg" color={ink} />
      <Stack grow>
        <Text variant="caption" color={ink}>
          {caption}
        </Text>
        <Text>{text}</Text>
      </Stack>
    </Inline>
  );
}

const useStyles = themed((colors) => ({
  score: { padding: space.xl, backgroundColor: colors.cover },
  question: { padding: space.lg, borderBottomWidth: size.stroke.rule, borderColor: colors.line },
  answer: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.actionSoft,
  },
  wrong: { backgroundColor: colors.dangerSoft },
}));
