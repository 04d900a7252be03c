import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

export function OwnNameField(field: Partial<TextFieldProps>) {
  const { t } = useTranslation();
  return (
    <TextField
      name="displayName"
      label={t('auth.signUp.name')}
      hint={t('auth.signUp.nameHint')}
      autoComplete="given-name"
      autoCapitalize="words"
      {...field}
    />
  );
}
