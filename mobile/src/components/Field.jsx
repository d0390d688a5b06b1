import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useParts } from '../hooks/useParts';
import { useWords } from '../hooks/useWords';
import { colors, fonts, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

function FieldLayout({ label, hint, error, children }) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
          <Icon name="alert-circle-outline" size={18} color="bad" />
          <Text variant="small" color="bad">
            {error}
          </Text>
        </Row>
      ) : (
        hint && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

/** The bare box to type in, for where its `label` is only for screen readers. */
export function Input({ label, invalid, onChange, onFocus, onBlur, style, ...props }) {
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.muted}
      onChangeText={onChange}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.box,
        styles.typed,
        props.multiline && styles.lines,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

export function Field({ label, hint, error, ...props }) {
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <Input label={label} invalid={Boolean(error)} {...props} />
    </FieldLayout>
  );
}

/** A calendar date between `min` and `max`. While it is empty, the picker starts at `opensAt`. */
export function DateField({ label, hint, error, value, onChange, min, max, opensAt }) {
  const { DatePicker } = useParts();
  return (
    <FieldLayout label={label} hint={hint} error={error}>
      <DatePicker
        {...{ label, value, onChange, min, max, opensAt }}
        style={[styles.box, error && styles.invalid]}
      />
    </FieldLayout>
  );
}

/**
 * A field of a react-hook-form form. `format` transforms the text on each change. With `onNext`,
 * the return key calls it and keeps the keyboard open.
 */
export function FormField({ control, name, as: Control = Field, format, onNext, ...props }) {
  const { t } = useWords();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const nextKeyProps = onNext && {
    enterKeyHint: 'next',
    inputAccessoryViewButtonLabel: t('common.next'),
    submitBehavior: 'submit',
    onSubmitEditing: onNext,
  };

  return (
    <Control
      ref={ref}
      value={value}
      onChange={(text) => onChange(format ? format(text) : text)}
      onBlur={onBlur}
      error={error && t([`invalid.${error.message}`, 'invalid.other'])}
      {...nextKeyProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    minWidth: 0,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  typed: { fontFamily: fonts.regular, fontSize: 16, color: colors.text },
  lines: { paddingTop: spacing.lg, paddingBottom: spacing.md, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.navy,
    outlineColor: colors.navy,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.bad, outlineColor: colors.bad },
});
