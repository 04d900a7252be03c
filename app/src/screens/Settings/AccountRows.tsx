import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { WaitingMark } from '../../components/WaitingMark';
import { useAccount } from '../../contexts/AccountContext';
import { useIsHeldUp } from '../../hooks/useMe';
import { wrappableEmail } from '../../utils/wrappableEmail';

export function AccountRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me } = useAccount();
  const isHeldUp = useIsHeldUp('displayName');
  return (
    <ListGroup title={t('settings.account')}>
      <ListRow
        icon="user"
        title={t('account.name')}
        detail={me.displayName}
        onPress={() => navigation.navigate('EditName')}
      >
        {isHeldUp && <WaitingMark />}
      </ListRow>
      <ListRow
        icon="at-sign"
        tint="sky"
        title={t('auth.email')}
        detail={wrappableEmail(me.email)}
        onPress={() => navigation.navigate('EditEmail')}
      />
      <ListRow
        icon="key"
        tint="purple"
        title={t('auth.password')}
        onPress={() => navigation.navigate('EditPassword')}
      />
      <ListRow
        icon="smartphone"
        tint="slate"
        title={t('account.phones.title')}
        onPress={() => navigation.navigate('Phones')}
      />
      <ListRow
        icon="bell"
        tint="amber"
        title={t('account.notifications.title')}
        detail={t('account.notifications.detail')}
        onPress={() => navigation.navigate('Notifications')}
      />
    </ListGroup>
  );
}
