import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { useAccount } from '../../contexts/AccountContext';
import { FamilyRows } from './FamilyRows';
import { LanguageChoice } from './LanguageChoice';
import { PushReachRow } from './PushReachRow';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me } = useAccount();
  // With no family, this screen opens over Pair watch, not in a tab.
  const hasFamily = me.memberships.length > 0;

  return (
    <Page title={t('settings.title')} variant={hasFamily ? 'tab' : 'stack'}>
      <ListGroup title={t('settings.account')}>
        <ListRow icon="user" title={me.displayName} detail={me.email} />
      </ListGroup>
      <LanguageChoice />
      {hasFamily && <PushReachRow />}
      <FamilyRows />
      <ListGroup title={t('settings.watches')}>
        <ListRow
          icon="plus"
          tint="teal"
          title={t('settings.addWatch')}
          detail={t('settings.addWatchDetail')}
          onPress={() =>
            navigation.navigate('PairWatch', undefined, { pop: true })
          }
        />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
      </ListGroup>
    </Page>
  );
}
