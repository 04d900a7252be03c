import {
  isLastToHold,
  MemberChangesDto,
  type FamilyMember,
} from '@mitaine/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessFields } from '../../components/access/AccessFields';
import { RemovalRow } from '../../components/access/RemovalRow';
import { changesFrom } from '../../components/form/changesFrom';
import { FormPage } from '../../components/form/FormPage';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Portrait } from '../../components/Portrait';
import { useChangeMember } from '../../hooks/useMembers';
import { wrappableEmail } from '../../utils/wrappableEmail';

interface Props {
  member: FamilyMember;
  everyone: FamilyMember[];
  onSaved: () => void;
}

export function MemberForm({ member, everyone, onSaved }: Props) {
  const { t } = useTranslation();
  const change = useChangeMember(member);
  const [opened] = useState(member);
  return (
    <FormPage
      title={t('members.edit')}
      dto={MemberChangesDto}
      initialValues={opened}
      save={draft => change.mutateAsync(changesFrom(opened, draft))}
      onSaved={onSaved}
    >
      <ListGroup>
        <ListRow
          leading={<Portrait name={member.displayName} />}
          title={member.displayName}
          detail={member.email ? wrappableEmail(member.email) : undefined}
        />
      </ListGroup>
      <AccessFields
        isLastAdmin={isLastToHold(everyone, member.userId, 'manage')}
        isLastEmergencyContact={isLastToHold(
          everyone,
          member.userId,
          'receiveSos',
        )}
      />
      <RemovalRow member={member} everyone={everyone} />
    </FormPage>
  );
}
