import { may, type FamilyMember } from '@mitaine/contract';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { ToggleField } from '../../components/form/ToggleField';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import type { ContactValues } from './linking';

/** Whether this member will get the SOS alert once the form is saved. */
function sosOutcome(
  member: FamilyMember,
  now: ContactValues,
  before: ContactValues,
) {
  if (may(member, 'receiveSos')) return 'already';
  const wasMarked = before.isEmergency && before.userId === now.userId;
  return now.isEmergency && !wasMarked ? 'will' : 'not';
}

export function PermissionFields({ members }: { members: FamilyMember[] }) {
  const { t } = useTranslation();
  const { values, initialValues } = useFormikContext<ContactValues>();
  const member = members.find(({ userId }) => userId === values.userId);
  return (
    <>
      <ListGroup title={t('contacts.permissions')}>
        <ToggleField
          name="allowVoice"
          icon="phone"
          tint="green"
          title={t('contacts.voice')}
        />
        <ToggleField
          name="allowVideo"
          icon="video"
          tint="sky"
          title={t('contacts.video')}
          disabledReason={
            values.userId ? undefined : t('fields.video_needs_member')
          }
        />
        <ToggleField
          name="isEmergency"
          icon="alert-triangle"
          tint="amber"
          title={t('contacts.emergency')}
          detail={t('contacts.emergencyDetail')}
        />
      </ListGroup>
      {member && (
        <Notice
          icon="bell"
          message={t(
            `contacts.sos.${sosOutcome(member, values, initialValues)}`,
            { name: member.displayName },
          )}
        />
      )}
      {!values.userId && (
        <Notice
          tone={values.isEmergency ? 'warning' : 'neutral'}
          icon="bell-off"
          message={t('contacts.sos.never')}
          detail={t('contacts.sos.neverHelp')}
        />
      )}
    </>
  );
}
