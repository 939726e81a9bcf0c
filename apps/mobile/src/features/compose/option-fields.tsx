import type { Range } from '@coursemate/contract';
import { useState, type ReactNode } from 'react';
import { replaced } from '../../stores/compose/post-draft';
import { Button, IconButton } from '../../ui/button';
import { Plus, X } from '../../ui/glyphs';
import { Stack } from '../../ui/stack';
import { DraftField } from './draft-field';

interface OptionFieldsProps {
  path: string;
  options: string[];
  count: Range;
  onChange: (options: string[]) => void;
  onRemove: (index: number) => void;
  /** A control inside each field's left edge. */
  leading?: ReactNode[];
}

/** The options of a poll, or of one question of a quiz. */
export function OptionFields(props: OptionFieldsProps) {
  const { path, options, count, onChange, onRemove, leading } = props;
  const [hasAdded, setAdded] = useState(false);
  return (
    <Stack gap="xs">
      {options.map((option, index) => (
        <DraftField
          key={index}
          path={`${path}.${index}`}
          label={`Option ${index + 1}`}
          placeholder={`Option ${index + 1}`}
          hideLabel
          autoFocus={hasAdded}
          value={option}
          onChangeText={(text) => onChange(replaced(options, index, text))}
          leading={leading?.[index]}
          trailing={
            options.length > count.min && (
              <IconButton
                quiet
                glyph={X}
                label={`Remove option ${index + 1}`}
                onPress={() => onRemove(index)}
              />
            )
          }
        />
      ))}
      {options.length < count.max && (
        <Button
          kind="plain"
          compact
          glyph={Plus}
          label="Add an option"
          style={{ alignSelf: 'flex-start' }}
          onPress={() => {
            setAdded(true);
            onChange([...options, '']);
          }}
        />
      )}
    </Stack>
  );
}
