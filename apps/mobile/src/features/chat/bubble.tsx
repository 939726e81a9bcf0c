import { radius, space } from '@coursemate/design';
import { memo } from 'react';
import { View } from 'react-native';
import { clockTime } from '../../components/time';
import type { ConversationModel, MessageRow } from '../../stores/app';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/stack';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { DeliveryMark } from './delivery-mark';

interface BubbleProps {
  conversation: ConversationModel;
  row: MessageRow;
  /** The name of the day, on its first message. */
  day: string | undefined;
  /** The first of several in a row from one side. */
  startsRun: boolean;
}

export const Bubble = memo(function Bubble({ conversation, row, day, startsRun }: BubbleProps) {
  const styles = useStyles();
  const { mine, text, sentAt, state, failure } = row;

  return (
    <View style={[styles.line, startsRun && styles.spaced]}>
      {day && (
        <Text variant="caption" color="textMuted" role="heading" centered style={styles.day}>
          {day}
        </Text>
      )}
      <View
        role="article"
        aria-label={mine ? 'From you' : 'To you'}
        style={[
          styles.bubble,
          mine ? styles.mine : styles.theirs,
          startsRun && (mine ? styles.myFirst : styles.theirFirst),
        ]}
      >
        <Text selectable style={styles.text}>
          {text}
        </Text>
        <Inline gap="xs">
          <Text variant="caption" color="textMuted">
            {clockTime(sentAt)}
          </Text>
          <DeliveryMark row={row} />
        </Inline>
      </View>
      {state === 'failed' && (
        <View style={styles.failure}>
          <Text variant="detail" color="danger" role="alert" style={styles.reason}>
            Not sent. {failure}
          </Text>
          <Inline>
            <Button
              kind="plain"
              compact
              label="Discard"
              onPress={() => conversation.discard(row)}
            />
            <Button
              kind="plain"
              compact
              label="Send again"
              onPress={() => conversation.retry(row)}
            />
          </Inline>
        </View>
      )}
    </View>
  );
});

const useStyles = themed((colors) => ({
  line: { paddingHorizontal: space.md, paddingTop: space.xs },
  spaced: { paddingTop: space.md },
  day: { paddingTop: space.sm, paddingBottom: space.md },
  // The time sits beside a short message, and wraps beneath a long one.
  bubble: {
    maxWidth: '84%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  text: { flexGrow: 1 },
  mine: { alignSelf: 'flex-end', backgroundColor: colors.ownBubble },
  theirs: { alignSelf: 'flex-start', backgroundColor: colors.raised },
  myFirst: { borderTopRightRadius: space.xs },
  theirFirst: { borderTopLeftRadius: space.xs },
  reason: { maxWidth: '84%', textAlign: 'right' },
  failure: { alignItems: 'flex-end', paddingTop: space.xs },
}));
