import { isBlank, LIMITS } from '@coursemate/contract';
import { radius, size, space, typography } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { useRef } from 'react';
import { useCommand } from '../../components/use-command';
import type { ConversationModel } from '../../stores/app';
import { IconButton } from '../../ui/button';
import { SendHorizontal } from '../../ui/glyphs';
import { Input, type InputHandle } from '../../ui/input';
import { LengthCounter } from '../../ui/length-counter';
import { Inline, Stack } from '../../ui/stack';
import { themed } from '../../ui/theme';
import { isSendKey } from './is-send-key';

const MOST_LINES = 5;
const NEARLY_FULL = LIMITS.message.max * 0.9;

export const Composer = observer(function Composer({
  conversation,
}: {
  conversation: ConversationModel;
}) {
  const styles = useStyles();
  const input = useRef<InputHandle>(null);
  const { run } = useCommand();
  const text = conversation.draft.value ?? '';

  function send() {
    if (isBlank(text)) return;
    run(() => conversation.send(text));
    // In a browser the button took the focus, and the keyboard would close.
    input.current?.focus();
  }

  return (
    <Stack gap="xs" style={styles.bar}>
      {text.length > NEARLY_FULL && <LengthCounter text={text} max={LIMITS.message.max} />}
      <Inline gap="sm" style={styles.row}>
        <Input
          ref={input}
          multiline
          aria-label="Message"
          placeholder="Message"
          value={text}
          onChangeText={(typed) => conversation.draft.set(typed)}
          onKeyPress={(event) => {
            if (!isSendKey(event)) return;
            event.preventDefault();
            send();
          }}
          style={styles.input}
        />
        <IconButton
          filled
          glyph={SendHorizontal}
          label="Send"
          disabled={isBlank(text)}
          onPress={send}
        />
      </Inline>
    </Stack>
  );
});

const useStyles = themed((colors) => ({
  bar: { padding: space.sm, borderTopWidth: size.stroke.rule, borderColor: colors.line },
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: size.target,
    maxHeight: size.target + typography.body.lineHeight * (MOST_LINES - 1),
    paddingHorizontal: space.md,
    paddingVertical: (size.target - typography.body.lineHeight) / 2,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
}));
