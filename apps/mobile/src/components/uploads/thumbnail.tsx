import { radius, size } from '@coursemate/design';
import { useVideoPlayer, VideoView } from 'expo-video';
import { observer } from 'mobx-react-lite';
import { Image, View } from 'react-native';
import type { Upload } from '../../stores/app';
import { ImageIcon, Video } from '../../ui/glyphs';
import { Icon } from '../../ui/icon';
import { themed } from '../../ui/theme';

/** Drawn from the copy on the device, over an icon that shows if the device cannot decode it. */
export const Thumbnail = observer(function Thumbnail(props: { upload: Upload; round?: boolean }) {
  const styles = useStyles();
  const { address, record } = props.upload;
  const isVideo = record.kind === 'video';
  return (
    <View aria-hidden style={[styles.frame, props.round && styles.round]}>
      <Icon glyph={isVideo ? Video : ImageIcon} size="lg" />
      <View style={styles.cover}>
        {address && isVideo && <FirstFrame address={address} />}
        {address && !isVideo && (
          <Image source={{ uri: address }} resizeMethod="resize" style={styles.picture} />
        )}
      </View>
    </View>
  );
});

function FirstFrame({ address }: { address: string }) {
  return (
    <VideoView
      player={useVideoPlayer(address)}
      nativeControls={false}
      contentFit="cover"
      surfaceType="textureView"
      playsInline
      style={useStyles().picture}
    />
  );
}

const SIDE = { width: size.avatar.lg, height: size.avatar.lg };

const useStyles = themed((colors) => ({
  frame: {
    ...SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  round: { borderRadius: radius.round },
  cover: { position: 'absolute', inset: 0 },
  picture: SIDE,
}));
