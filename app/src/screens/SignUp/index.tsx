import { SignUpDto } from '@mitaine/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { EmailField } from '../../components/form/EmailField';
import { FormFrame } from '../../components/form/FormFrame';
import { OwnNameField } from '../../components/form/OwnNameField';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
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
  const { form, failure } = useDtoForm({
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
    <FormFrame
      form={form}
      title={t('auth.signUp.title')}
      intro={t(isInvited ? 'invitation.waiting' : 'auth.signUp.intro')}
      wash
    >
      <OwnNameField next={email} />
      <EmailField ref={email} next={password} />
      <PasswordField
        ref={password}
        isNew
        name="password"
        label={t('auth.password')}
        next="submit"
      />
      <SubmitButton label={t('auth.signUp.submit')} failure={failure} />
      <PublicLinks />
    </FormFrame>
  );
}
