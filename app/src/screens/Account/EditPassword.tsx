import { PasswordChangeDto } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { FormPage } from '../../components/form/FormPage';
import { PasswordField } from '../../components/form/PasswordField';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useChangePassword } from '../../hooks/useCredentials';

export function EditPasswordScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newPassword = useRef<TextInput>(null);
  const change = useChangePassword();
  const [isDone, setDone] = useState(false);
  const title = t('auth.password');

  if (isDone) {
    return (
      <Page
        title={title}
        footer={
          <Button
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        }
      >
        <Notice
          tone="success"
          message={t('account.password.done')}
          detail={t('account.password.doneDetail')}
        />
      </Page>
    );
  }
  return (
    <FormPage
      title={title}
      dto={PasswordChangeDto}
      initialValues={{ password: '', newPassword: '' }}
      save={change.mutateAsync}
      onSaved={() => setDone(true)}
      intro={t('account.password.intro')}
    >
      <PasswordField
        name="password"
        label={t('account.password.current')}
        hint={t('account.password.forgot')}
        next={newPassword}
      />
      <PasswordField
        ref={newPassword}
        isNew
        name="newPassword"
        label={t('auth.reset.password')}
        next="submit"
      />
    </FormPage>
  );
}
