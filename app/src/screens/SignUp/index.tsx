import { SignUpDto } from '@mitaine/contract';
import { FormikProvider } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/form/EmailField';
import { FormError } from '../../components/form/FormError';
import { PasswordField } from '../../components/form/PasswordField';
import { TextField } from '../../components/form/TextField';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { Page } from '../../components/Page';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useEntry } from '../../hooks/useEntry';
import { useIsInvited } from '../../hooks/useIsInvited';
import { currentLanguage } from '../../locales';
import type { AuthScreenProps } from '../../navigation/types';
import { PublicLinks } from '../Privacy/PublicLinks';

export function SignUpScreen({ route }: AuthScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const isInvited = useIsInvited();
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  const { form, failure, submit } = useDtoForm({
    dto: SignUpDto,
    initialValues: {
      displayName: '',
      email: route.params.email,
      password: '',
      language: currentLanguage(),
    },
    onSubmit: useEntry().signUp,
  });
  useLeaveGuard(form.dirty && !form.isSubmitting);

  return (
    <FormikProvider value={form}>
      <Page title={t('auth.signUp.title')} wash>
        <AppText color="textSoft">
          {t(isInvited ? 'invitation.waiting' : 'auth.signUp.intro')}
        </AppText>
        <TextField
          name="displayName"
          label={t('auth.signUp.name')}
          hint={t('auth.signUp.nameHint')}
          autoComplete="given-name"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => email.current?.focus()}
        />
        <EmailField
          ref={email}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => password.current?.focus()}
        />
        <PasswordField
          ref={password}
          isNew
          name="password"
          label={t('auth.password')}

          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <FormError code={failure} />
        <Button
          label={t('auth.signUp.submit')}
          busy={form.isSubmitting}
          onPress={submit}
        />
        <PublicLinks />
      </Page>
    </FormikProvider>
  );
}
