import { FIELD_CODES } from '@mitaine/contract';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

/** One field of the surrounding Formik form, with its error as a sentence. */
export function useFormField<Value>(name: string) {
  const { t } = useTranslation();
  const [{ value }, { touched, error }, helpers] = useField<Value>(name);
  const code = FIELD_CODES.find(known => known === error) ?? 'invalid';
  return {
    value,
    error: touched && error ? t(`fields.${code}`) : undefined,
    change: (next: Value) => void helpers.setValue(next),
    touch: () => void helpers.setTouched(true),
  };
}
