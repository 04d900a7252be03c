import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { standingText } from '../../components/access/standingText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../contexts/AccountContext';

/** Each of the user's families, even one with no watch, and the way into another. */
export function FamilyRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { memberships } = useAccount().me;
  return (
    <ListGroup title={t('members.families')}>
      {memberships.map(membership => (
        <ListRow
          key={membership.familyId}
          icon="users"
          tint="teal"
          title={t('members.familyOf', { name: membership.familyName })}
          detail={standingText(t, membership)}
          onPress={() =>
            navigation.navigate('Members', { familyId: membership.familyId })
          }
        />
      ))}
      <ListRow
        icon="mail"
        tint="amber"
        title={t('invitation.entry')}
        onPress={() => navigation.navigate('Invitation')}
      />
    </ListGroup>
  );
}
