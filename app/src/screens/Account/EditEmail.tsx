import { EmailChangeDto } from '@mitaine/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { EmailField } from '../../components/form/EmailField';
import { FormPage } from '../../components/form/FormPage';
import { PasswordField } from '../../components/form/PasswordField';
import { useAccount } from '../../contexts/AccountContext';
import { useChangeEmail } from '../../hooks/useCredentials';

export function EditEmailScreen() {
  const { t } = useTranslation();
  const { email, emailConfirmed } = useAccount().me;
  const password = useRef<TextInput>(null);
  const change = useChangeEmail();
  return (
    <FormPage
      title={t('account.email.title')}
      dto={EmailChangeDto}
      // An address that was never confirmed is most often one letter off.
      initialValues={{ email: emailConfirmed ? '' : email, password: '' }}
      save={change.mutateAsync}
      intro={t('account.email.intro', { email })}
    >
      <EmailField label={t('account.email.new')} next={password} />
      <PasswordField
        ref={password}
        name="password"
        label={t('account.password.current')}
        next="submit"
      />
    </FormPage>
  );
}
