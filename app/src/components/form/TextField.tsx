import { useFormikContext } from 'formik';
import { useState, type ReactNode, type Ref, type RefObject } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radius, sizes, space, typeScale } from '../../styles/theme';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
> {
  name: string;
  label: string;
  hint?: string;
  /** A square control inside the field's right edge. */
  accessory?: ReactNode;
  /** Where the keyboard's return key leads: to another field, or to sending the form. */
  next?: RefObject<TextInput | null> | 'submit';
  ref?: Ref<TextInput>;
}

function useReturnKey(next: TextFieldProps['next']): TextInputProps {
  const { submitForm } = useFormikContext();
  if (!next) return {};
  if (next === 'submit')
    return { returnKeyType: 'go', onSubmitEditing: () => void submitForm() };
  return {
    returnKeyType: 'next',
    // The keyboard stays up.
    submitBehavior: 'submit',
    onSubmitEditing: () => next.current?.focus(),
  };
}

export function TextField({
  name,
  label,
  hint,
  accessory,
  next,
  ...input
}: TextFieldProps) {
  const {
    value = '',
    error,
    change,
    touch,
  } = useFormField<string | undefined>(name);
  const [focused, setFocused] = useState(false);
  const returnKey = useReturnKey(next);

  function leave() {
    setFocused(false);
    // A field that was only passed through is not scolded before the form is sent.
    if (value !== '') touch();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={styles.box}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={leave}
          placeholderTextColor={colors.textSecondary}
          style={[
            styles.input,
            !!accessory && styles.besideAccessory,
            focused && styles.focused,
            !!error && styles.invalid,
          ]}
          {...returnKey}
          {...input}
        />
        {!!accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: {
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    // No line height: it pushes an input's text off centre on iOS.
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  besideAccessory: { paddingRight: sizes.control },
  accessory: { position: 'absolute', right: 0 },
});
