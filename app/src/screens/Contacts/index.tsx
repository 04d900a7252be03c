import { LIMITS } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { EmptyView } from '../../components/states/EmptyView';
import { forWatch, useManagedWatch } from '../../components/watchList/forWatch';
import { ListPage } from '../../components/watchList/ListPage';
import { useMembers } from '../../hooks/useMembers';
import { useContacts } from '../../hooks/useWatchLists';
import { ContactRow } from './ContactRow';
import { MembersToAdd } from './MembersToAdd';

export const ContactsScreen = forWatch(function Contacts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child, editable } = useManagedWatch();
  const contacts = useContacts(child);
  const { data: members = [] } = useMembers(child.familyId);
  const name = child.childName;
  const count = { used: contacts.kept.length, limit: LIMITS.contactsPerWatch };
  const isFull = count.used >= count.limit;
  const missing = members.filter(
    ({ userId }) => !contacts.kept.some(one => one.userId === userId),
  );
  const open = (itemId?: string) =>
    navigation.navigate('ContactEditor', { watchId: child.id, itemId });

  return (
    <ListPage
      title={t('contacts.titleOf', { name })}
      setting="contacts"
      lists={[contacts]}
      add={{
        label: t('contacts.add'),
        disabledReason: isFull ? t('errors.contact_limit') : undefined,
        onPress: open,
      }}
    >
      {contacts.records.length === 0 ? (
        <EmptyView
          icon="book"
          title={t('contacts.none')}
          message={t('contacts.noneHelp', { name })}
        />
      ) : (
        <AppText variant="detail" color="textSoft">
          {t('contacts.intro')}
        </AppText>
      )}
      <ListGroup title={t('contacts.used', count)}>
        {contacts.records.map(contact => (
          <ContactRow
            key={contact.id}
            contact={contact}
            member={members.find(({ userId }) => userId === contact.userId)}
            onOpen={editable ? () => open(contact.id) : undefined}
          />
        ))}
      </ListGroup>
      {editable && !isFull && <MembersToAdd members={missing} />}
    </ListPage>
  );
});
