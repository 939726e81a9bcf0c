import { opacity, size, space } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { View } from 'react-native';
import type { PostModel } from '../stores/app';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { themed } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { fold } from './fold';
import { Identity } from './identity';
import { useNavigator } from './routes';
import { tickingNow } from './ticking-now';
import { age, exactTime } from './time';
import { AUDIENCES } from './wording';

interface PostCardProps {
  post: PostModel;
  /** On the post's own screen: nothing folded, and the exact time. */
  whole?: boolean;
}

export const PostCard = observer(function PostCard({ post, whole }: PostCardProps) {
  const styles = useStyles();
  const navigation = useNavigator();
  const { text, createdAt } = post.data;
  // A newer server may know audiences that this version does not.
  const audience = AUDIENCES[post.data.audience] ?? AUDIENCES.network;

  const stamp = (
    <>
      <Text variant="caption" color="textMuted">
        {age(createdAt, tickingNow())}
      </Text>
      <Icon glyph={audience.glyph} size="sm" label={audience.label} />
    </>
  );

  return (
    <View role="article" style={styles.card}>
      <Touchable
        role="link"
        onPress={() => navigation.navigate('Profile', { id: post.author.id })}
        style={styles.byline}
        pressedStyle={styles.pressed}
      >
        <Identity person={post.author.summary} aside={!whole && stamp} />
      </Touchable>
      {whole ? (
        <View style={styles.body}>
          <Text selectable>{text}</Text>
          <Text variant="detail" color="textMuted">
            {exactTime(createdAt)} · {audience.label}
          </Text>
        </View>
      ) : (
        <FoldedText
          key={post.id}
          text={text}
          onPress={() => navigation.push('Post', { id: post.id })}
        />
      )}
    </View>
  );
});

function FoldedText({ text, onPress }: { text: string; onPress: () => void }) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const opening = isOpen ? undefined : fold(text);
  return (
    <>
      <Touchable
        role="link"
        onPress={onPress}
        style={[styles.body, opening !== undefined && styles.folded]}
        pressedStyle={styles.pressed}
      >
        <Text>{opening ?? text}</Text>
      </Touchable>
      {opening !== undefined && (
        <Touchable onPress={() => setOpen(true)} style={styles.more}>
          <Text variant="label" color="action">
            Show more
          </Text>
        </Touchable>
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  card: { borderBottomWidth: size.stroke.rule, borderColor: colors.line },
  byline: { flexDirection: 'row', paddingHorizontal: space.lg, paddingTop: space.lg },
  body: { gap: space.md, padding: space.lg, paddingTop: space.md },
  folded: { paddingBottom: 0 },
  more: { minHeight: size.control, justifyContent: 'center', paddingHorizontal: space.lg },
  pressed: { opacity: opacity.pressed },
}));
