import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { PendingView } from '../../components/states/PendingView';
import { useMembers } from '../../hooks/useMembers';
import { useMay } from '../../hooks/useMembership';
import type { FamilyScreenProps } from '../../navigation/types';
import { MemberForm } from './MemberForm';

export function MemberScreen({
  navigation,
  route,
}: FamilyScreenProps<'Member'>) {
  const { t } = useTranslation();
  const { familyId, userId } = route.params;
  const members = useMembers(familyId);
  const manages = useMay(familyId, 'manage');
  const member = members.data?.find(one => one.userId === userId);
  const isOver = !manages || (!!members.data && !member);

  useEffect(() => {
    if (isOver) navigation.popTo('Members', { familyId });
  }, [isOver, navigation, familyId]);

  if (manages && members.data && member) {
    return (
      <MemberForm
        member={member}
        everyone={members.data}
        onSaved={() => navigation.popTo('Members', { familyId })}
      />
    );
  }
  return (
    <Page title={t('members.title')}>
      <PendingView error={members.error} refetch={members.refetch} />
    </Page>
  );
}
