import type { FamilyMember } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useManagedWatch } from '../../components/watchList/forWatch';

/** The family's members who are not among the watch's contacts. */
export function MembersToAdd({ members }: { members: FamilyMember[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const watchId = useManagedWatch().child.id;
  return (
    <ListGroup title={t('contacts.missing.title')}>
      {members.map(({ userId, displayName: name }) => (
        <ListRow
          key={userId}
          icon="user-plus"
          tint="teal"
          title={t('contacts.missing.add', { name })}
          detail={t('contacts.missing.detail')}
          onPress={() =>
            navigation.navigate('ContactEditor', { watchId, userId })
          }
        />
      ))}
    </ListGroup>
  );
}
