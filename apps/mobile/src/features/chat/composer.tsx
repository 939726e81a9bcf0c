import { LIMITS } from '@coursemate/contract';
import { observer } from 'mobx-react-lite';
import { MessageBar } from '../../components/message-bar';
import { useCommand } from '../../components/use-command';
import type { ConversationModel } from '../../stores/app';

export const Composer = observer(function Composer({
  conversation,
}: {
  conversation: ConversationModel;
}) {
  const { run } = useCommand();
  const text = conversation.draft.value ?? '';
  return (
    <MessageBar
      label="Message"
      text={text}
      max={LIMITS.message.max}
      onChange={(typed) => conversation.draft.set(typed)}
      onSend={() => run(() => conversation.send(text))}
    />
  );
});
