import { radius, space } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import type { Upload } from '../../stores/app';
import { Check } from '../../ui/glyphs';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { fileSize } from '../media/measures';

/** How far a file has got, and what it costs. */
export const UploadStatus = observer(function UploadStatus(props: {
  upload: Upload;
  name: string;
}) {
  const styles = useStyles();
  const { state, progress, record } = props.upload;
  const percent = Math.floor(progress * 100);
  const words = {
    sending: `${percent}% of ${fileSize(record.bytes)}`,
    offline: `Paused at ${percent}%`,
    failed: 'Not uploaded',
    finishing: 'Finishing',
    done: `Uploaded · ${fileSize(record.bytes)}`,
  }[state];
  return (
    <Stack gap="xs">
      <Inline gap="xs">
        {state === 'done' && <Icon glyph={Check} size="sm" color="action" />}
        <Text variant="detail" color="textMuted">
          {words}
        </Text>
      </Inline>
      {state !== 'done' && state !== 'failed' && (
        <View
          accessible
          role="progressbar"
          aria-label={`Uploading ${props.name}`}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View
            style={[styles.bar, state === 'offline' && styles.paused, { width: `${percent}%` }]}
          />
        </View>
      )}
    </Stack>
  );
});

const useStyles = themed((colors) => ({
  track: { borderRadius: radius.round, overflow: 'hidden', backgroundColor: colors.line },
  bar: { height: space.xs, backgroundColor: colors.action },
  paused: { backgroundColor: colors.attention },
}));
