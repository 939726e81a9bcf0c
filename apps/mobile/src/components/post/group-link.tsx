import type { Post } from '@coursemate/contract';
import { opacity, size, space } from '@coursemate/design';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useNavigator } from '../routes';
import { AUDIENCES } from '../wording';

/** Above a post that is seen outside its group. */
export function GroupLink({ group: { id, name } }: { group: NonNullable<Post['group']> }) {
  const navigation = useNavigator();
  return (
    <Touchable
      role="link"
      aria-label={`In the group ${name}`}
      onPress={() => navigation.push('Group', { id })}
      style={styles.link}
      pressedStyle={styles.pressed}
    >
      <Icon glyph={AUDIENCES.group.glyph} size="sm" color="action" />
      <Text variant="detail" color="action" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // It takes the room above the byline, and lies over it so that a tap there is its own.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    marginBottom: -space.lg,
    paddingHorizontal: space.lg,
    zIndex: 1,
  },
  name: { fontWeight: '600' },
  pressed: { opacity: opacity.pressed },
});
