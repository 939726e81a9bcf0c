import { useAccount } from './app-context';
import { useNavigator } from './routes';
import { useCommand } from './use-command';

/** Opens the conversation with a connection, starting it if need be. */
export function useOpenChat(userId: string, how: 'push' | 'replace' = 'push') {
  const { chat } = useAccount();
  const navigation = useNavigator();
  const { busy, run } = useCommand();

  function open() {
    if (busy) return;
    run(async () => {
      const { id } = await chat.openWith(userId);
      if (navigation.isFocused()) navigation[how]('Conversation', { id });
    });
  }
  return { busy, open };
}
