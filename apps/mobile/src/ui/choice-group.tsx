import type { ReactNode } from 'react';
import { FieldError } from './field-error';
import { Inline, Stack } from './stack';
import { Text } from './text';

interface ChoiceGroupProps {
  label: string;
  /** Where a heading above already asks the question. */
  hideLabel?: boolean;
  many?: boolean;
  /** Chips flow across; rows go down. */
  chips?: boolean;
  error?: string;
  children: ReactNode;
}

export function ChoiceGroup({ label, hideLabel, many, chips, error, children }: ChoiceGroupProps) {
  return (
    <Stack gap="sm" role={many ? 'group' : 'radiogroup'} aria-label={label}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {chips ? (
        <Inline gap="sm" wrap>
          {children}
        </Inline>
      ) : (
        children
      )}
      <FieldError message={error} />
    </Stack>
  );
}
