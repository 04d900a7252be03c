import { CONSENT_TEXT } from '@mitaine/contract';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckboxField } from '../../components/form/CheckboxField';
import { currentLanguage } from '../../locales';
import { PublicLinks } from '../Privacy/PublicLinks';
import { PairingRefusal } from './PairingRefusal';
import { StepPage } from './StepPage';
import type { Pairing } from './usePairing';

export function ConsentStep({ pairing }: { pairing: Pairing }) {
  const { t } = useTranslation();
  const { form, failure, submit } = pairing.child;
  return (
    <StepPage
      step={3}
      onBack={() => pairing.goTo('child')}
      bulkyFooter
      footer={
        <FormikProvider value={form}>
          <PairingRefusal code={failure} />
          <CheckboxField name="consent" label={t('pairing.consent.agree')} />
          <Button
            label={t('pairing.consent.submit')}
            busy={form.isSubmitting}
            onPress={submit}
          />
        </FormikProvider>
      }
    >
      <AppText heading aria-level={2} variant="title">
        {t('pairing.consent.heading', { name: form.values.childName.trim() })}
      </AppText>
      {/* Focusable, so that a keyboard can scroll a text longer than the screen. */}
      <Card tabIndex={0}>
        <AppText>{CONSENT_TEXT[currentLanguage()]}</AppText>
      </Card>
      <PublicLinks />
    </StepPage>
  );
}
