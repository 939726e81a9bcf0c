import type { Poll } from '@coursemate/contract';
import { opacity, radius, size, space } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { View } from 'react-native';
import type { PostModel } from '../../stores/app';
import { CircleCheck } from '../../ui/glyphs';
import { Icon } from '../../ui/icon';
import { Spinner } from '../../ui/spinner';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useApp } from '../app-context';
import { tickingNow } from '../ticking-now';
import { useCommand } from '../use-command';
import { counted, timeLeft } from '../wording';

/** Options to vote for, which become bars once the server shares the tallies. */
export const PollChoices = observer(function PollChoices({
  post,
  poll,
}: {
  post: PostModel;
  poll: Poll;
}) {
  const styles = useStyles();
  const { online } = useApp();
  const { busy, run } = useCommand();
  const [tappedId, setTappedId] = useState<string>();
  const now = tickingNow();
  const { options, myOptionId, closesAt } = poll;
  const isClosed = poll.isClosed || Date.parse(closesAt) <= now;
  const canVote = !isClosed && myOptionId === undefined;
  const hasTallies = options.some(({ votes }) => votes !== undefined);
  const total = options.reduce((sum, { votes = 0 }) => sum + votes, 0);

  function vote(id: string) {
    if (busy) return;
    setTappedId(id);
    run(() => post.vote(id));
  }

  const facts = [
    hasTallies && counted(total, 'vote'),
    isClosed ? 'Poll closed' : timeLeft(closesAt, now),
    canVote && !online && 'You can vote once you are back online',
    canVote && online && (hasTallies ? 'Tap to vote' : 'Vote to see the results'),
  ];

  return (
    <Stack gap="sm" role="group" aria-label="Poll" style={styles.poll}>
      {options.map(({ id, label, percent }) => {
        const isMine = id === myOptionId;
        const share = percent === undefined ? undefined : Math.round(percent);
        const content = (
          <>
            {share !== undefined && (
              <View style={[styles.bar, isMine && styles.myBar, { width: `${share}%` }]} />
            )}
            <View style={styles.words}>
              <Text
                variant={isMine || canVote ? 'label' : 'body'}
                color={canVote ? 'action' : 'text'}
              >
                {label}
              </Text>
              {isMine && <Icon glyph={CircleCheck} color="action" label="Your vote" />}
              <View style={styles.end}>
                {busy && id === tappedId ? (
                  <Spinner />
                ) : (
                  share !== undefined && <Text variant="label">{share}%</Text>
                )}
              </View>
            </View>
          </>
        );
        return canVote ? (
          <Touchable
            key={id}
            disabled={!online}
            onPress={() => vote(id)}
            style={[styles.option, styles.open]}
            pressedStyle={styles.pressed}
          >
            {content}
          </Touchable>
        ) : (
          <View key={id} accessible style={styles.option}>
            {content}
          </View>
        );
      })}
      <Text variant="detail" color="textMuted" aria-live="polite">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
});

const useStyles = themed((colors) => ({
  poll: { paddingHorizontal: space.lg },
  option: {
    minHeight: size.target,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: size.stroke.rule,
    borderColor: colors.line,
  },
  open: { borderColor: colors.action },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.pressed },
  myBar: { backgroundColor: colors.ownBubble },
  words: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  end: { marginLeft: 'auto' },
  pressed: { opacity: opacity.pressed },
}));
