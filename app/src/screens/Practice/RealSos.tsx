import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import type { KnownAlert } from '../../services/api/alerts';

/** Takes the practice's place, so that "this is a practice" never stands under a real SOS's banner. */
export function RealSos({ sos }: { sos: KnownAlert }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { familyId, id: alertId, childName: name } = sos;
  return (
    <Page title={t('sos.title')}>
      <Notice
        tone="danger"
        message={t('practice.real')}
        detail={t('practice.realDetail', { name })}
      />
      <Button
        variant="danger"
        label={t('practice.openReal')}
        onPress={() => navigation.navigate('SosDetail', { familyId, alertId })}
      />
    </Page>
  );
}
