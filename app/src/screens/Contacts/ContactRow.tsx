import {
  displayPhone,
  may,
  type FamilyMember,
  type WatchContact,
} from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Portrait } from '../../components/Portrait';
import { ItemSync } from '../../components/watchList/ItemSync';
import type { Shown } from '../../services/outbox/effects';
import { tints } from '../../styles/theme';
import { useRelationName } from './relations';

interface Props {
  contact: Shown<WatchContact>;
  member?: FamilyMember;
  onOpen?: () => void;
}

export function ContactRow({ contact, member, onOpen }: Props) {
  const { t } = useTranslation();
  const relationName = useRelationName();
  const { name, allowVoice, allowVideo, isEmergency, userId, removing } =
    contact;
  return (
    <View>
      <ListRow
        leading={
          <Portrait
            name={name}
            size={36}
            color={userId ? tints.navy : tints.slate}
          />
        }
        title={name}
        detail={`${relationName(contact.relation)}\n${displayPhone(contact.phone)}`}
        onPress={removing ? undefined : onOpen}
      />
      <ItemSync item={contact}>
        {!removing && (
          <>
            {allowVoice && (
              <Chip icon="phone" label={t('contacts.marks.voice')} />
            )}
            {allowVideo && (
              <Chip icon="video" label={t('contacts.marks.video')} />
            )}
            {!allowVoice && !allowVideo && (
              <Chip icon="phone-off" label={t('contacts.marks.noCalls')} />
            )}
            {isEmergency && (
              <Chip icon="book-open" label={t('contacts.marks.emergency')} />
            )}
            {may(member, 'receiveSos') && (
              <Chip icon="bell" tone="info" label={t('contacts.marks.sos')} />
            )}
            {isEmergency && !userId && (
              <Chip icon="bell-off" label={t('contacts.marks.noSos')} />
            )}
          </>
        )}
      </ItemSync>
    </View>
  );
}
