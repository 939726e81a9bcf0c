import { space } from '@coursemate/design';
import { StyleSheet, View } from 'react-native';
import { CircleAlert } from './glyphs';
import { Icon } from './icon';
import { Text } from './text';

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <View style={styles.icon}>
        <Icon glyph={CircleAlert} size="sm" color="danger" />
      </View>
      <Text variant="detail" color="danger">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: space.xs },
  icon: { paddingTop: space.xxs },
});
