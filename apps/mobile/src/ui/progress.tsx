import { radius, space } from '@coursemate/design';
import { View } from 'react-native';
import { Inline } from './stack';
import { themed } from './theme';

/** Steps done are green, and the current one is amber. `step` counts from 1. */
export function Progress({ step, total }: { step: number; total: number }) {
  const styles = useStyles();
  return (
    <Inline
      grow
      gap="xs"
      accessible
      role="progressbar"
      aria-label={`Step ${step} of ${total}`}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={step}
      style={styles.steps}
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[styles.step, index < step && styles.done, index === step - 1 && styles.current]}
        />
      ))}
    </Inline>
  );
}

const useStyles = themed((colors) => ({
  steps: { paddingRight: space.sm },
  step: { flex: 1, height: space.xs, borderRadius: radius.round, backgroundColor: colors.line },
  done: { backgroundColor: colors.action },
  current: { backgroundColor: colors.attention },
}));
