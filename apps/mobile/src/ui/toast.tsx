import { radius, space } from '@coursemate/design';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Text } from './text';
import { themed } from './theme';

const SHOWN_MS = 4000;

const Shown = createContext<string | undefined>(undefined);
const Show = createContext<(message: string) => void>(() => {});

export function ToastProvider({ children }: { children: ReactNode }) {
  // An object, so that the same words twice restart the timer.
  const [toast, setToast] = useState<{ message: string }>();
  const show = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Show value={show}>
      <Shown value={toast?.message}>{children}</Shown>
    </Show>
  );
}

export const useToast = () => use(Show);

/** Each screen has its own, so a toast clears that screen's footer and shows over a modal. */
export function ToastSlot() {
  const message = use(Shown);
  const styles = useStyles();
  return (
    <View role="status" style={styles.slot}>
      {message ? (
        <View style={styles.toast}>
          <Text variant="detail" color="background">
            {message}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themed((colors) => ({
  slot: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.lg,
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
}));
