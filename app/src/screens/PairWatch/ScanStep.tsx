import { readPairingLink } from '@mitaine/contract';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useIsCramped } from '../../components/useIsCramped';
import { useDevice } from '../../contexts/DeviceContext';
import { CodeHelp } from './CodeHelp';
import { InvitedButton } from './InvitedButton';
import { PairingRefusal } from './PairingRefusal';
import { ScanFrame } from './ScanFrame';
import { StepPage } from './StepPage';
import type { Pairing } from './usePairing';

export function ScanStep({ pairing }: { pairing: Pairing }) {
  const { t } = useTranslation();
  const { Viewfinder } = useDevice().scanner;
  const isFocused = useIsFocused();
  const isCramped = useIsCramped();
  const lastScanned = useRef<string>(undefined);
  const [isForeign, setIsForeign] = useState(false);
  const { form, failure, submit } = pairing.label;

  function read(text: string) {
    // The camera reports a code many times a second, and wrong tries are rationed.
    if (text === lastScanned.current || form.isSubmitting) return;
    lastScanned.current = text;
    const label = readPairingLink(text);
    setIsForeign(!label);
    if (label) pairing.checkScanned(label);
  }

  // In large text it follows the frame, which it would push off the screen.
  const intro = (
    <AppText color="textSecondary">{t('pairing.scan.intro')}</AppText>
  );
  return (
    <StepPage
      step={1}
      bulkyFooter
      footer={
        <>
          <Button
            variant="outlined"
            icon="edit-3"
            label={t('pairing.scan.typeInstead')}
            onPress={() => pairing.setEntry('manual')}
          />
          <InvitedButton />
          <CodeHelp />
        </>
      }
    >
      {!isCramped && intro}
      {isForeign ? (
        <Notice tone="warning" message={t('pairing.scan.notOurs')} />
      ) : (
        <PairingRefusal code={failure} onRetry={submit} />
      )}
      <ScanFrame busy={form.isSubmitting}>
        {pairing.camera === 'granted' && isFocused && (
          <Viewfinder onScan={read} />
        )}
      </ScanFrame>
      {isCramped && intro}
    </StepPage>
  );
}
