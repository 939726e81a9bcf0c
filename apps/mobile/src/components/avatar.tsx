import { radius, size as sizes } from '@coursemate/design';
import { StyleSheet, View } from 'react-native';
import { UserRound } from '../ui/glyphs';
import { initialsOf } from '../ui/initials';
import { Text } from '../ui/text';
import { useTint } from '../ui/tint';
import { ServerImage } from './media/server-image';

const TYPE = { sm: 'caption', md: 'label', lg: 'display' } as const;

interface AvatarProps {
  /** Null for someone who is no longer here. */
  person: { id: string; displayName: string; photoUrl?: string | null } | null;
  size?: keyof typeof sizes.avatar;
}

/** A student's photo, over initials that show until it has come. */
export function Avatar({ person, size = 'md' }: AvatarProps) {
  const { ground, ink } = useTint(person?.id);
  const initials = initialsOf(person?.displayName ?? '');
  const side = sizes.avatar[size];

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: side, height: side, backgroundColor: ground }]}
    >
      {initials ? (
        <Text
          variant={TYPE[size]}
          allowFontScaling={false}
          style={[styles.initials, { color: ink }]}
        >
          {initials}
        </Text>
      ) : (
        <UserRound size={side / 2} color={ink} />
      )}
      {person?.photoUrl ? <ServerImage path={person.photoUrl} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  initials: { fontWeight: '600', userSelect: 'none' },
});
