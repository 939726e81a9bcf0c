import { size, space } from '@coursemate/design';
import { observer } from 'mobx-react-lite';
import { Button } from '../ui/button';
import { Inline, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { themed } from '../ui/theme';
import { useAccount } from './app-context';
import { useCommand } from './use-command';

/** Gives the reason before the system's prompt, which a phone shows only once or twice. */
export const PushOffer = observer(function PushOffer() {
  const { push } = useAccount();
  const styles = useStyles();
  const { busy, run } = useCommand();
  if (!push.shouldOffer) return null;
  return (
    <Stack gap="sm" style={styles.offer}>
      <Text variant="detail">
        Hear about messages, requests and comments while the app is closed.
      </Text>
      <Inline gap="sm" wrap>
        <Button
          compact
          label="Turn on notifications"
          busy={busy}
          onPress={() => run(() => push.ask())}
        />
        <Button compact kind="plain" label="Not now" onPress={() => run(() => push.endOffer())} />
      </Inline>
    </Stack>
  );
});

const useStyles = themed((colors) => ({
  offer: {
    padding: space.md,
    borderLeftWidth: size.stroke.margin,
    borderColor: colors.attention,
    backgroundColor: colors.attentionSoft,
  },
}));
