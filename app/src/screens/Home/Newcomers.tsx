import { LIMITS, type FamilyMember } from '@mitaine/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { shortName } from '../../components/child/shortName';
import { Notice } from '../../components/Notice';
import { STORAGE_KEYS } from '../../config/storage';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../contexts/SessionContext';
import { useMembers } from '../../hooks/useMembers';
import { usePreference } from '../../hooks/usePreference';
import type { Child } from '../../hooks/useWatches';
import { useContacts } from '../../hooks/useWatchLists';

/** Those who joined since Home first opened here, so that a new phone asks about nobody again. */
function useNewcomers(familyId: string) {
  const { clock } = useServices();
  const { userId } = useSession();
  const { data: members = [] } = useMembers(familyId);
  const [since, setSince] = usePreference(STORAGE_KEYS.firstOpened(userId));
  useEffect(() => {
    if (since === null) setSince(new Date(clock.now()).toISOString());
  }, [since, setSince, clock]);
  return members.filter(
    member => !!since && member.joinedAt > since && member.userId !== userId,
  );
}

interface OfferProps {
  child: Child;
  member: FamilyMember;
  isContact: boolean;
}

function Offer({
  child,
  member: { userId, displayName },
  isContact,
}: OfferProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [answered, setAnswered] = usePreference(
    STORAGE_KEYS.contactOffered(child.id, userId),
  );
  // Deleting the contact later must not bring the offer back.
  useEffect(() => {
    if (isContact && answered === null) setAnswered('yes');
  }, [isContact, answered, setAnswered]);

  if (isContact || answered !== null) return null;
  return (
    <Notice
      icon="user-plus"
      message={t('contacts.newcomer.title', { name: shortName(displayName) })}
      detail={t('contacts.newcomer.detail', {
        name: shortName(child.childName),
      })}
      dismiss={{
        label: t('contacts.newcomer.decline'),
        onPress: () => setAnswered('no'),
      }}
      action={{
        label: t('contacts.newcomer.add'),
        onPress: () =>
          navigation.navigate('ContactEditor', { watchId: child.id, userId }),
      }}
    />
  );
}

/** Offers an admin to add each new member to the watch's contacts, without which they cannot reach the child. */
export const Newcomers = memo(function Newcomers({ child }: { child: Child }) {
  const newcomers = useNewcomers(child.familyId);
  const { kept, isLoaded } = useContacts(child);
  if (!isLoaded || kept.length >= LIMITS.contactsPerWatch) return null;
  return newcomers.map(member => (
    <Offer
      key={member.userId}
      child={child}
      member={member}
      isContact={kept.some(({ userId }) => userId === member.userId)}
    />
  ));
});
