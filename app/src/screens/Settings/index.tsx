import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { APP_VERSION } from '../../config/phone';
import { useAccount } from '../../contexts/AccountContext';
import { AccountRows } from './AccountRows';
import { DeleteAccountRow, ExportRow } from './DataRows';
import { FamilyRows } from './FamilyRows';
import { LanguageChoice } from './LanguageChoice';
import { PushReachRow } from './PushReachRow';
import { SignOutRow } from './SignOutRow';
import { UnconfirmedAddress } from './UnconfirmedAddress';
import { WatchRows } from './WatchRows';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me } = useAccount();
  // With no family, this screen opens over Pair watch, not in a tab.
  const hasFamily = me.memberships.length > 0;

  return (
    <Page title={t('settings.title')} variant={hasFamily ? 'tab' : 'stack'}>
      {!me.emailConfirmed && (
        <UnconfirmedAddress key={me.email} email={me.email} />
      )}
      <AccountRows />
      <LanguageChoice />
      {hasFamily && <PushReachRow />}
      <WatchRows />
      <FamilyRows />
      <ListGroup title={t('privacyInfo.group')}>
        <ListRow
          icon="shield"
          tint="green"
          title={t('privacyInfo.title')}
          detail={t('privacyInfo.detail')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ExportRow />
        <DeleteAccountRow />
      </ListGroup>
      <ListGroup title={t('about.group')}>
        <ListRow
          icon="life-buoy"
          tint="sky"
          title={t('about.support.title')}
          detail={t('about.support.detail')}
          onPress={() => navigation.navigate('Support')}
        />
        <ListRow
          icon="info"
          tint="slate"
          title={t('about.title')}
          detail={t('about.version', { version: APP_VERSION })}
          onPress={() => navigation.navigate('Credits')}
        />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
      </ListGroup>
    </Page>
  );
}
