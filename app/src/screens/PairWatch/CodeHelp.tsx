import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { WatchBack } from './WatchBack';

export function CodeHelp() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="link"
        label={t('pairing.help.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('pairing.help.title')}
        onClose={() => setOpen(false)}
      >
        <WatchBack />
        <AppText>{t('pairing.help.text')}</AppText>
      </Sheet>
    </>
  );
}
