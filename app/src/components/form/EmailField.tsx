import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

export function EmailField(field: Partial<TextFieldProps>) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('auth.email')}
      keyboardType="email-address"
      autoComplete="email"
      // What makes an iPhone offer the password saved for this address.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}
