import { FormikProvider } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { CodeHelp } from './CodeHelp';
import { InvitedButton } from './InvitedButton';
import { PairingRefusal } from './PairingRefusal';
import { StepPage } from './StepPage';
import type { Pairing } from './usePairing';

const IMEI_DIGITS = 15;

export function ManualStep({ pairing }: { pairing: Pairing }) {
  const { t } = useTranslation();
  const codeInput = useRef<TextInput>(null);
  const { form, failure, submit } = pairing.label;
  return (
    <StepPage
      step={1}
      footer={
        <Button
          label={t('common.continue')}
          busy={form.isSubmitting}
          onPress={submit}
        />
      }
    >
      <AppText color="textSecondary">{t('pairing.manual.intro')}</AppText>
      <PairingRefusal code={failure} />
      <FormikProvider value={form}>
        <TextField
          name="imei"
          label={t('pairing.manual.imei')}
          hint={t('pairing.manual.imeiHint')}
          digits={IMEI_DIGITS}
          inputMode="numeric"
          autoComplete="off"
          next={codeInput}
        />
        <TextField
          ref={codeInput}
          name="pairingCode"
          label={t('pairing.manual.code')}
          hint={t('pairing.manual.codeHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          next="submit"
        />
      </FormikProvider>
      <CodeHelp />
      {pairing.camera === 'denied' ? (
        <Notice
          tone="neutral"
          icon="camera-off"
          message={t('pairing.manual.cameraDenied')}
        />
      ) : (
        <Button
          variant="outlined"
          icon="maximize"
          label={t('pairing.manual.scanInstead')}
          onPress={() => pairing.setEntry('scan')}
        />
      )}
      <InvitedButton />
    </StepPage>
  );
}
