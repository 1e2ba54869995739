import { sizes, textStyles } from '@dutymark/theme';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { use, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Field, useInputBoxStyle, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './SheetModal';
import { useTheme } from './useTheme';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends FieldProps, InputProps {
  icon?: LucideIcon;
  /** An `IconButton` at the end of the input. */
  trailing?: ReactNode;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  /** Omits the text of `error`, for an input in a `Field` that displays it. */
  isErrorTextHidden?: boolean;
}

const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export function TextField({
  label,
  isLabelHidden,
  labelAction,
  hint,
  error,
  icon: Icon,
  trailing,
  isPassword = false,
  isErrorTextHidden = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError: error !== undefined, isFocused });
  // A sheet moves above the keyboard only for its own input component.
  const Input = (
    use(IsInSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<InputProps>;

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      labelAction={labelAction}
      hint={hint}
      error={isErrorTextHidden ? undefined : error}
    >
      <View style={boxStyle}>
        {Icon && <Icon size={18} color={colors.mutedText} />}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.accent}
          secureTextEntry={isPassword && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          {...inputProps}
        />
        <View style={styles.trailing}>
          {isPassword && (
            <IconButton
              label={isRevealed ? 'Hide password' : 'Show password'}
              icon={isRevealed ? EyeOff : Eye}
              variant="plain"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )}
          {trailing}
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // No `lineHeight`: it misaligns single-line text on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: 0,
    paddingVertical: 14,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  multiline: { minHeight: 96, maxHeight: 220, textAlignVertical: 'top' },
  trailing: { marginRight: -10 },
});
