import { LIMITS, MINUTE } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { AccessChips } from '../../components/access/AccessChips';
import { RemovalRow } from '../../components/access/RemovalRow';
import { standingText } from '../../components/access/standingText';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Portrait } from '../../components/Portrait';
import { QueryView } from '../../components/states/QueryView';
import { useInvites } from '../../hooks/useInvites';
import { useMembers } from '../../hooks/useMembers';
import { useMay, useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import type { FamilyScreenProps } from '../../navigation/types';
import { isOpen, PendingInvites } from './PendingInvites';
import { SafetyRows } from './SafetyRows';

export function MembersScreen({
  navigation,
  route,
}: FamilyScreenProps<'Members'>) {
  const { t } = useTranslation();
  const { familyId } = route.params;
  const membership = useMembership(familyId);
  const members = useMembers(familyId);
  const invites = useInvites(familyId);
  const now = useNow(MINUTE);

  const manages = useMay(familyId, 'manage');
  const self = members.data?.find(one => one.userId === membership?.userId);
  const limit = LIMITS.membersPerFamily;
  const open = invites.data?.filter(invite => isOpen(invite, now)) ?? [];
  const isFull = (members.data?.length ?? 0) + open.length >= limit;

  return (
    <Page
      title={t('members.title')}
      footer={
        manages &&
        members.data && (
          <Button
            icon="user-plus"
            label={t('members.invite')}
            disabledReason={isFull ? t('members.full', { limit }) : undefined}
            onPress={() => navigation.navigate('Invite', { familyId })}
          />
        )
      }
    >
      <QueryView query={members}>
        {everyone => (
          <>
            <ListGroup
              title={t('members.familyOf', {
                name: membership?.familyName ?? '',
              })}
            >
              {everyone.map(member => {
                const { userId, displayName: name } = member;
                return (
                  <ListRow
                    key={userId}
                    leading={<Portrait name={name} />}
                    title={member === self ? t('members.you', { name }) : name}
                    detail={standingText(t, member)}
                    onPress={
                      manages
                        ? () =>
                            navigation.navigate('Member', { familyId, userId })
                        : undefined
                    }
                  >
                    <AccessChips access={member} />
                  </ListRow>
                );
              })}
            </ListGroup>
            {manages ? (
              <QueryView query={invites}>
                {pending => <PendingInvites invites={pending} now={now} />}
              </QueryView>
            ) : (
              <Notice
                tone="neutral"
                icon="lock"
                message={t('members.readOnly')}
              />
            )}
            {everyone.length === 1 && open.length === 0 && (
              <Notice icon="users" message={t('members.alone')} />
            )}
            <SafetyRows familyId={familyId} />
            {self && everyone.length > 1 && (
              <RemovalRow member={self} everyone={everyone} />
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}
