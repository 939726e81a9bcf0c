import { LIMITS } from '@coursemate/contract';
import { size, space } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useAccount } from '../../components/app-context';
import { TrayNotice } from '../../components/uploads/tray-notice';
import { IconButton } from '../../ui/button';
import { Camera, ImageIcon, Video } from '../../ui/glyphs';
import { LengthCounter } from '../../ui/length-counter';
import { Spinner } from '../../ui/spinner';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';

const SOURCES = [
  { source: 'gallery', glyph: ImageIcon, label: 'Add from gallery' },
  { source: 'camera', glyph: Camera, label: 'Take a photo' },
  { source: 'videoCamera', glyph: Video, label: 'Record a video' },
] as const;

/** Stays above the keyboard, with the reason if Post is waiting for a file. */
export const MediaBar = observer(function MediaBar() {
  const styles = useStyles();
  const { tray, draft, isPosting } = useAccount().composer;
  const states = new Set(tray.items.map(({ state }) => state));
  states.delete('done');

  return (
    <View style={styles.bar}>
      <TrayNotice tray={tray} />
      {states.size > 0 && (
        <Text variant="detail" color="textMuted" aria-live="polite" style={styles.reason}>
          {states.has('failed')
            ? 'To post, retry or remove what failed.'
            : 'You can post once uploading finishes.'}
        </Text>
      )}
      <Inline gap="xs" style={styles.tools}>
        {SOURCES.map(({ source, ...button }) => (
          <IconButton
            key={source}
            {...button}
            disabled={isPosting || (source === 'videoCamera' ? !tray.takesVideo : tray.room === 0)}
            onPress={() => void tray.pick(source)}
          />
        ))}
        {tray.isPicking && <Spinner />}
        <Stack grow>
          <LengthCounter text={draft.text} max={LIMITS.post.max} />
        </Stack>
      </Inline>
    </View>
  );
});

const useStyles = themed((colors) => ({
  bar: { borderTopWidth: size.stroke.rule, borderColor: colors.line },
  reason: { paddingHorizontal: space.lg, paddingTop: space.sm },
  tools: { paddingLeft: space.sm, paddingRight: space.lg, paddingVertical: space.xs },
}));
