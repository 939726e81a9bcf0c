import { radius, size, space } from '@coursemate/design';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { Stack } from './stack';
import { Text } from './text';
import { themed, useIsWide } from './theme';
import { useReducedMotion } from './use-reduced-motion';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** `primary` where nothing is destroyed. */
  confirmKind?: 'danger' | 'primary';
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called on either answer. */
  onClose: () => void;
}

/** Asks before something that cannot be undone. It is open for as long as it is rendered. */
export function ConfirmSheet(props: ConfirmSheetProps) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onClose } = props;
  const styles = useStyles();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={[styles.stage, isWide && styles.centered]}>
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <ScrollView style={[styles.sheet, isWide && styles.floating]}>
          <Stack gap="xl" style={[styles.content, { marginBottom: bottom }]}>
            <Stack gap="sm">
              <Text variant="title" role="heading">
                {title}
              </Text>
              <Text color="textMuted">{message}</Text>
            </Stack>
            {/* Reversed, so that focus lands on the safe answer. */}
            <Stack gap="sm" style={styles.answers}>
              <Button kind="neutral" label={cancelLabel} onPress={onClose} />
              <Button
                kind={props.confirmKind ?? 'danger'}
                label={confirmLabel}
                onPress={() => {
                  onClose();
                  onConfirm();
                }}
              />
            </Stack>
          </Stack>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themed((colors) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: size.form,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.raised,
  },
  floating: { borderRadius: radius.lg },
  content: { padding: space.xl },
  answers: { flexDirection: 'column-reverse' },
}));
