import {
  isLastToHold,
  MemberChangesDto,
  type FamilyMember,
} from '@mitaine/contract';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { AccessFields } from '../../components/access/AccessFields';
import { RemovalRow } from '../../components/access/RemovalRow';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Portrait } from '../../components/Portrait';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useChangeMember } from '../../hooks/useMembers';

interface Props {
  member: FamilyMember;
  everyone: FamilyMember[];
  onSaved: () => void;
}

export function MemberForm({ member, everyone, onSaved }: Props) {
  const { t } = useTranslation();
  const change = useChangeMember(member);
  const { form, failure, submit } = useDtoForm({
    dto: MemberChangesDto,
    initialValues: member,
    onSubmit: changes => change.mutateAsync(changes).then(onSaved),
  });
  useLeaveGuard(form.dirty && !form.isSubmitting);

  return (
    <FormikProvider value={form}>
      <Page
        title={t('members.edit')}
        footer={
          <>
            <FormError code={failure} />
            <Button
              label={t('common.save')}
              busy={form.isSubmitting}
              onPress={submit}
            />
          </>
        }
      >
        <ListGroup>
          <ListRow
            leading={<Portrait name={member.displayName} />}
            title={member.displayName}
            detail={member.email ?? undefined}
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
      </Page>
    </FormikProvider>
  );
}
