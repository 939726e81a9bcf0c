import { LIMITS } from '@coursemate/contract';
import { size, space } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet, View } from 'react-native';
import { OverlayButton } from '../../components/media/overlays';
import { MessageBar } from '../../components/message-bar';
import { Thumbnail } from '../../components/uploads/thumbnail';
import { TrayNotice } from '../../components/uploads/tray-notice';
import { useCommand } from '../../components/use-command';
import type { ConversationModel } from '../../stores/app';
import { IconButton } from '../../ui/button';
import { Camera, ImageIcon, X } from '../../ui/glyphs';
import { Inline } from '../../ui/stack';

interface ComposerProps {
  conversation: ConversationModel;
}

export const Composer = observer(function Composer({ conversation }: ComposerProps) {
  const { run } = useCommand();
  const { draft, tray, attached } = conversation;
  const text = draft.value ?? '';
  const disabled = tray.room === 0;
  return (
    <>
      <TrayNotice tray={tray} />
      <MessageBar
        label={attached.length > 0 ? 'Caption' : 'Message'}
        text={text}
        max={LIMITS.message.max}
        disabled={tray.isPicking}
        onChange={(typed) => conversation.write(typed)}
        onSend={() => run(() => conversation.send(text))}
        attachments={attached.length > 0 && <Attached conversation={conversation} />}
        tools={
          <Inline style={styles.tools}>
            <IconButton
              quiet
              glyph={ImageIcon}
              label="Add from gallery"
              busy={tray.isPicking}
              disabled={disabled}
              onPress={() => void tray.pick('gallery')}
            />
            {/* It gives its room to the words. */}
            {text === '' && (
              <IconButton
                quiet
                glyph={Camera}
                label="Take a photo"
                disabled={disabled}
                onPress={() => void tray.pick('camera')}
              />
            )}
          </Inline>
        }
      />
    </>
  );
});

const Attached = observer(function Attached({ conversation }: ComposerProps) {
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.strip}>
      {conversation.attached.map((upload, index) => (
        <View key={upload.record.key}>
          <Thumbnail upload={upload} />
          <OverlayButton
            glyph={X}
            label={`Remove photo ${index + 1}`}
            onPress={() => conversation.tray.remove(upload)}
            style={styles.remove}
          />
        </View>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  tools: { marginHorizontal: -space.xs },
  strip: { gap: space.sm, paddingBottom: space.xs },
  remove: { position: 'absolute', top: 0, right: 0, width: size.target, height: size.target },
});
