import { may } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useMembers } from '../../hooks/useMembers';

/** The way in from the Watch tab. */
export function MembersRow({ familyId }: { familyId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: members } = useMembers(familyId);
  const counts = members && [
    t('members.people', { count: members.length }),
    t('members.receiveSos', {
      count: members.filter(member => may(member, 'receiveSos')).length,
    }),
  ];
  return (
    <ListRow
      icon="users"
      tint="teal"
      title={t('members.title')}
      detail={counts?.join(' · ')}
      onPress={() => navigation.navigate('Members', { familyId })}
    />
  );
}
