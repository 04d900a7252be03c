import { useFormikContext } from 'formik';
import { useState, type ReactNode, type Ref, type RefObject } from 'react';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import {
  colors,
  radius,
  sizes,
  space,
  textGrowth,
  typeScale,
} from '../../styles/theme';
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
  /** The length of a number that must be seen whole: large text stops growing where it fills the field. */
  digits?: number;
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

/** Inter's widest digit, as a share of the font size. */
const DIGIT_WIDTH = 0.65;

function useSizeToFit(digits: number | undefined) {
  const { useScale } = useDevice().text;
  const wanted =
    typeScale.body.fontSize * Math.min(useScale(), textGrowth.most);
  const room = useWindowDimensions().width - 2 * (space.xl + space.lg + 1);
  return digits && Math.min(wanted, Math.floor(room / (digits * DIGIT_WIDTH)));
}

export function TextField({
  name,
  label,
  hint,
  accessory,
  digits,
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
  const fittedSize = useSizeToFit(digits);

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
          allowFontScaling={!fittedSize}
          maxFontSizeMultiplier={textGrowth.most}
          style={[
            styles.input,
            !!fittedSize && { fontSize: fittedSize },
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
