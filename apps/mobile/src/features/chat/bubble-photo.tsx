import { radius, size, space } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { useWindowDimensions, View } from 'react-native';
import { Photo } from '../../components/media/carousel';
import { shapeOf } from '../../components/media/measures';
import { useNavigator } from '../../components/routes';
import { Thumbnail } from '../../components/uploads/thumbnail';
import { UploadStatus } from '../../components/uploads/upload-status';
import type { ConversationModel, MessageRow } from '../../stores/app';
import { Button } from '../../ui/button';
import { Inline, Stack } from '../../ui/stack';
import { themed } from '../../ui/theme';

/** Leaves room for an avatar on the narrowest phone. */
const SHARE_OF_WINDOW = 0.66;

export function usePhotoWidth(): number {
  return Math.round(Math.min(size.label, useWindowDimensions().width * SHARE_OF_WINDOW));
}

interface BubblePhotoProps {
  conversation: ConversationModel;
  row: MessageRow;
  onLongPress: (() => void) | undefined;
}

/** A message's photo: its upload until it is sent, and then its preview. */
export const BubblePhoto = observer(function BubblePhoto(props: BubblePhotoProps) {
  const { conversation, row, onLongPress } = props;
  const { id: messageId, image, upload, state } = row;
  const styles = useStyles();
  const navigation = useNavigator();
  const width = usePhotoWidth();

  if (upload) {
    return (
      <Inline gap="md" style={styles.upload}>
        <Thumbnail upload={upload} />
        <Stack grow gap="xs">
          {state === 'sending' && <UploadStatus upload={upload} name="photo" />}
          {state === 'sending' && upload.state !== 'done' && (
            <Button kind="plain" compact label="Cancel" onPress={() => conversation.cancel(row)} />
          )}
        </Stack>
      </Inline>
    );
  }
  if (!image || !messageId) return null;
  return (
    <View style={[styles.frame, { height: Math.round(width / shapeOf(image)) }]}>
      <Photo
        photo={image}
        label="Photo"
        width={width}
        onOpen={() => navigation.navigate('MessagePhoto', { id: conversation.id, messageId })}
        onLongPress={onLongPress}
      />
    </View>
  );
});

const useStyles = themed((colors) => ({
  upload: { paddingRight: space.sm },
  frame: { overflow: 'hidden', borderRadius: radius.md, backgroundColor: colors.sunken },
}));
