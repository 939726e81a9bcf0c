import { radius, size, space } from '@coursemate/design';
import { useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from './field-error';
import { Input, type InputProps } from './input';
import { Stack } from './stack';
import { Text } from './text';
import { themed } from './theme';

export type TextFieldProps = InputProps & {
  label: string;
  /** Where a heading or the placeholder already says it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** A control inside the field's left edge. */
  leading?: ReactNode;
  /** A control inside the field's right edge. */
  trailing?: ReactNode;
};

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, hint, error, leading, trailing, style, ...input } = props;
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const noteId = useId();
  const described = { 'aria-invalid': Boolean(error), 'aria-describedby': noteId };

  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View style={styles.box}>
        <View style={[styles.edge, isFocused && styles.focused, Boolean(error) && styles.wrong]} />
        {leading}
        <Input
          aria-label={label}
          {...described}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.tall,
            Boolean(leading) && styles.led,
            style,
          ]}
        />
        {trailing}
      </View>
      <View id={noteId}>
        <FieldError message={error} />
        {!error && hint ? (
          <Text variant="detail" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </View>
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  box: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xxs },
  // Drawn apart from the box, so that thickening it moves nothing.
  edge: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: radius.md,
    borderWidth: size.stroke.rule,
    borderColor: colors.outline,
  },
  focused: { borderWidth: size.stroke.focus, borderColor: colors.action },
  wrong: { borderColor: colors.danger },
  input: { flex: 1, minHeight: size.control, paddingHorizontal: space.md, borderRadius: radius.md },
  led: { paddingLeft: space.xs },
  tall: { minHeight: size.control * 2, paddingVertical: space.md },
}));
