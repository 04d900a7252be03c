import { ContactDto, displayPhone } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { forWatch, useManagedWatch } from '../../components/watchList/forWatch';
import { ItemEditor } from '../../components/watchList/ItemEditor';
import { useAccount } from '../../contexts/AccountContext';
import { useMembers } from '../../hooks/useMembers';
import { useContacts } from '../../hooks/useWatchLists';
import { PLAIN_NUMBER, relinked } from './linking';
import { MemberField } from './MemberField';
import { PermissionFields } from './PermissionFields';
import { CONTACT_RELATIONS, useRelationName } from './relations';

interface Props {
  itemId?: string;
  self?: boolean;
  userId?: string;
}

function ContactEditor({ itemId, self, userId: memberId }: Props) {
  const { t } = useTranslation();
  const relationName = useRelationName();
  const { me } = useAccount();
  const { child } = useManagedWatch();
  const contacts = useContacts(child);
  const { data: members = [], isLoading } = useMembers(child.familyId);

  const edited = itemId ? contacts.find(itemId) : undefined;
  const linkable = members.filter(
    ({ userId }) =>
      !contacts.kept.some(other => other !== edited && other.userId === userId),
  );
  const proposed = linkable.find(
    ({ userId }) => userId === (self ? me.id : memberId),
  );
  const relations = new Set([
    ...CONTACT_RELATIONS,
    edited?.relation ?? 'other',
  ]);

  return (
    <ItemEditor
      subject="contacts"
      list={isLoading ? { ...contacts, isLoaded: false } : contacts}
      itemId={itemId}
      dto={ContactDto}
      proposal={relinked(PLAIN_NUMBER, proposed)}
      asTyped={({ phone }) => ({ phone: displayPhone(phone) })}
      nameOf={contact => contact.name}
    >
      <MemberField members={linkable} />
      <TextField
        name="name"
        label={t('contacts.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField
        name="phone"
        label={t('contacts.phone')}
        inputMode="tel"
        autoComplete={self ? 'tel' : 'off'}
      />
      <ChoiceField
        variant="tags"
        name="relation"
        label={t('contacts.relation')}
        options={[...relations].map(value => ({
          value,
          label: relationName(value),
        }))}
      />
      <PermissionFields members={linkable} />
    </ItemEditor>
  );
}

export const ContactEditorScreen = forWatch(ContactEditor);
