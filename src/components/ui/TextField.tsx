import { useState, type ReactElement, type Ref } from 'react';
import { View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { RADIUS, SIZES, TEXT_VARIANTS } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'mode' | 'ref' | 'style'> {
  label: string;
  helpText?: string;
  /** Replaces `helpText` and marks the field as invalid. */
  errorText?: string;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  helpText,
  errorText,
  value,
  defaultValue = '',
  onChangeText,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const hasError = errorText !== undefined;
  // Paper would pass `defaultValue` to the input together with a `value` of its own, which React reports as an error.
  const [typedText, setTypedText] = useState(defaultValue);

  function handleTextChange(text: string): void {
    setTypedText(text);
    onChangeText?.(text);
  }

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <TextInput
        mode="outlined"
        aria-label={label}
        value={value ?? typedText}
        onChangeText={handleTextChange}
        error={hasError}
        outlineStyle={styles.outline}
        style={[styles.input, !inputProps.multiline && styles.singleLine]}
        {...inputProps}
      />
      {hasError && <ErrorText text={errorText} />}
      {!hasError && helpText !== undefined && (
        <AppText variant="secondary" color="neutral">
          {helpText}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  input: { backgroundColor: colors.surface, fontSize: TEXT_VARIANTS.body.fontSize },
  singleLine: { height: SIZES.touchTarget },
  outline: { borderRadius: RADIUS.input },
}));
