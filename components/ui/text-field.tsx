import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { radii, spacing, touchTarget, typography } from '@/constants/theme';

import { AppText } from './app-text';
import { IconText } from './icon-text';
import { Column } from './stack';
import { createStyleHook, usePalette, useThemeName } from './theme';

/** A `TextInput` whose caret, selection, placeholder and keyboard follow the theme. */
export function AppTextInput({ style, ...inputProps }: TextInputProps) {
  const palette = usePalette();
  const styles = useThemedStyles();

  return (
    <TextInput
      keyboardAppearance={useThemeName() === 'light' ? 'light' : 'dark'}
      placeholderTextColor={palette.onSurfaceMuted}
      selectionColor={palette.outline}
      cursorColor={palette.primary}
      selectionHandleColor={palette.primary}
      maxFontSizeMultiplier={1.7}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <View role="alert">
      <IconText icon="alert-circle-outline" color="error" variant="chip" text={message} />
    </View>
  );
}

type Props = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  label: string;
  errorMessage?: string;
  /** A control inside the trailing end of an empty field. */
  accessory?: ReactNode;
  /** Suggestions, shown under the field. */
  children?: ReactNode;
};

// There is no maxLength: it counts UTF-16 units and silently cuts pasted text.
export function TextField({
  label,
  errorMessage,
  accessory,
  children,
  style,
  ...inputProps
}: Props) {
  const styles = useThemedStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Column gap="xs">
      <AppText variant="overline" aria-hidden>
        {label}
      </AppText>
      <View>
        <AppTextInput
          {...inputProps}
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.field,
            inputProps.multiline && styles.multiline,
            isFocused && styles.focused,
            errorMessage !== undefined && styles.invalid,
            style,
          ]}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      <FieldError message={errorMessage} />
      {children}
    </Column>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    // No lineHeight: it misplaces the text of a single-line input on iOS.
    input: {
      minHeight: touchTarget.minimum,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      color: palette.onSurface,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    field: {
      minHeight: touchTarget.minimum + spacing.xs,
      paddingHorizontal: 14,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.surface,
    },
    multiline: {
      minHeight: 120,
      maxHeight: 200,
      paddingVertical: spacing.sm,
      lineHeight: typography.body.lineHeight,
      textAlignVertical: 'top',
    },
    accessory: {
      position: 'absolute',
      top: 0,
      right: spacing.xxs,
      bottom: 0,
      maxWidth: '56%',
      flexDirection: 'row',
      alignItems: 'center',
    },
    focused: { borderWidth: 2, paddingHorizontal: 13, borderColor: palette.primary },
    invalid: { borderColor: palette.error },
  }),
);
