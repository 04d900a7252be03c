import { ResetConfirmDto } from '@mitaine/contract';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Page } from '../../components/Page';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useEntry } from '../../hooks/useEntry';
import { asFailure } from '../../services/api/failure';
import { CodeStep } from './CodeStep';

interface Props {
  email: string;
  onBack: () => void;
  /** The password has changed and the code is spent, but the user is not signed in. */
  onSignInFailed: () => void;
}

/** Two steps of one form, since the server checks the code only with the new password. */
export function ConfirmSteps({ email, onBack, onSignInFailed }: Props) {
  const { t } = useTranslation();
  const { confirmReset, signIn } = useEntry();
  const [step, setStep] = useState<'code' | 'password'>('code');
  const { form, failure } = useDtoForm({
    dto: ResetConfirmDto,
    initialValues: { email, code: '', password: '' },
    async onSubmit(reset) {
      await confirmReset(reset).catch((error: unknown) => {
        if (asFailure(error).fields.code) setStep('code');
        throw error;
      });
      await signIn({ email, password: reset.password }).catch(onSignInFailed);
    },
  });

  async function acceptCode() {
    await form.setFieldTouched('code');
    if (!(await form.validateForm()).code) setStep('password');
  }

  return (
    <FormikProvider value={form}>
      {step === 'code' ? (
        <CodeStep
          email={email}
          onBack={onBack}
          onContinue={() => void acceptCode()}
        />
      ) : (
        <Page
          title={t('auth.reset.passwordTitle')}
          wash
          onBack={() => setStep('code')}
        >
          <AppText color="textSoft">{t('auth.reset.passwordIntro')}</AppText>
          <PasswordField
            isNew
            autoFocus
            name="password"
            label={t('auth.reset.password')}
            next="submit"
          />
          <SubmitButton label={t('auth.reset.submit')} failure={failure} />
        </Page>
      )}
    </FormikProvider>
  );
}
