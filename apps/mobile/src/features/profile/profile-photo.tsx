import type { Person } from '@coursemate/contract';
import { opacity } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/avatar';
import { Pill } from '../../components/media/overlays';
import { useServerImage } from '../../components/media/server-image';
import { Download } from '../../ui/glyphs';
import { Touchable } from '../../ui/touchable';

/** Under Data saver, this is where a student's photo is asked for. It then shows everywhere. */
export const ProfilePhoto = observer(function ProfilePhoto({ person }: { person: Person }) {
  const image = useServerImage(person.photoUrl);
  const avatar = <Avatar person={person} size="lg" />;
  if (!image.isHeldBack) return avatar;
  return (
    <Touchable aria-label="Load profile photo" onPress={image.fetch} pressedStyle={styles.pressed}>
      {avatar}
      <Pill glyph={Download} label="Photo" style={styles.pill} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  pill: { position: 'absolute', bottom: 0, alignSelf: 'center' },
  pressed: { opacity: opacity.pressed },
});
