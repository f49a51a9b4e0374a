import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { INPUT_STYLE, PRIVATE_TYPING } from './inputStyle';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, keyof FieldProps> {
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, onChange, ...input }: TextFieldProps): ReactNode {
  const { theme } = useUnistyles();
  return (
    <FieldFrame label={label} error={error}>
      <TextInput
        {...PRIVATE_TYPING}
        {...input}
        aria-label={label}
        onChangeText={onChange}
        placeholderTextColor={theme.muted}
        style={[styles.input, input.multiline && styles.tall]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  input: { ...INPUT_STYLE, color: theme.ink },
  tall: { minHeight: 96, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
}));
