import { LIMITS, MINUTE } from '@mitaine/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useEntry } from '../../hooks/useEntry';
import { failureCode, type FailureCode } from '../../services/api/failure';

interface Props {
  email: string;
  onBack: () => void;
  onContinue: () => void;
}

export function CodeStep({ email, onBack, onContinue }: Props) {
  const { t } = useTranslation();
  const { requestReset } = useEntry();
  const [resend, setResend] = useState<'sending' | 'sent' | FailureCode>();

  function sendAgain() {
    setResend('sending');
    requestReset({ email }).then(
      () => setResend('sent'),
      (error: unknown) => setResend(failureCode(error)),
    );
  }

  return (
    <Page title={t('auth.reset.codeTitle')} wash onBack={onBack}>
      <AppText color="textSoft">
        {t('auth.reset.codeIntro', { email, digits: LIMITS.resetCodeDigits })}
      </AppText>
      <TextField
        autoFocus
        name="code"
        label={t('auth.reset.code')}
        hint={t('auth.reset.codeHint', {
          minutes: LIMITS.resetCodeLifeMs / MINUTE,
        })}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        onSubmitEditing={onContinue}
      />
      <Button label={t('common.continue')} onPress={onContinue} />
      <Button
        variant="link"
        label={t('auth.reset.resend')}
        busy={resend === 'sending'}
        onPress={sendAgain}
      />
      {resend === 'sent' && (
        <Notice tone="success" message={t('auth.reset.resent')} />
      )}
      {resend !== 'sent' && resend !== 'sending' && <FormError code={resend} />}
    </Page>
  );
}
