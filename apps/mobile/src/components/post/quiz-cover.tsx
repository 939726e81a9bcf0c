import type { Quiz } from '@coursemate/contract';
import { radius, space } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { Button } from '../../ui/button';
import { ListChecks } from '../../ui/glyphs';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { useAccount } from '../app-context';
import { useNavigator } from '../routes';
import { counted } from '../wording';

/** A quiz as a post shows it: the first question as a taste, and the way in. */
export const QuizCover = observer(function QuizCover({ id, quiz }: { id: string; quiz: Quiz }) {
  const styles = useStyles();
  const navigation = useNavigator();
  const { questions, result } = quiz;
  const isBegun = useAccount().drafts.quizAnswers(id).value !== undefined;
  const invitation = isBegun ? 'Continue quiz' : 'Start quiz';
  return (
    <Stack gap="md" style={styles.cover}>
      <Stack gap="xs">
        <Inline gap="xs">
          <Icon glyph={ListChecks} size="sm" />
          <Text variant="detail" color="textMuted">
            Quiz · {counted(questions.length, 'question')}
          </Text>
        </Inline>
        <Text variant="heading" numberOfLines={3}>
          {result ? `You scored ${result.score}/${result.total}` : questions[0]?.prompt}
        </Text>
      </Stack>
      <Button
        compact
        kind={result ? 'soft' : 'primary'}
        label={result ? 'See the answers' : invitation}
        onPress={() => navigation.push('Quiz', { id })}
      />
    </Stack>
  );
});

const useStyles = themed((colors) => ({
  cover: {
    marginHorizontal: space.lg,
    padding: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
}));
