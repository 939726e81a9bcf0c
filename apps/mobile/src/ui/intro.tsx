import type { ReactNode } from 'react';
import { Stack } from './stack';
import { Text } from './text';

/** The question that a screen asks, and why. */
export function Intro({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text variant="title" role="heading">
        {title}
      </Text>
      {children ? <Text color="textMuted">{children}</Text> : null}
    </Stack>
  );
}
