import type { FamilyMember } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useManagedWatch } from '../../components/watchList/forWatch';
import { useAccount } from '../../contexts/AccountContext';

/** The family's members who are not among the watch's contacts. */
export function MembersToAdd({ members }: { members: FamilyMember[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { me } = useAccount();
  const watchId = useManagedWatch().child.id;
  return (
    <ListGroup title={t('contacts.missing.title')}>
      {members.map(({ userId, displayName: name }) => (
        <ListRow
          key={userId}
          icon="user-plus"
          tint="teal"
          title={
            userId === me.id
              ? t('setUp.contact')
              : t('contacts.missing.add', { name })
          }
          detail={t('contacts.missing.detail')}
          onPress={() =>
            navigation.navigate('ContactEditor', { watchId, userId })
          }
        />
      ))}
    </ListGroup>
  );
}
