import {
  may,
  RELATIONS,
  ROLES,
  type Access,
  type Relation,
} from '@mitaine/contract';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../form/FieldFrame';
import { ToggleField } from '../form/ToggleField';
import { useFormField } from '../form/useFormField';
import { ChoiceField } from '../form/ChoiceField';
import { ListGroup } from '../ListGroup';
import { ListRow, ToggleRow } from '../ListRow';
import { Notice } from '../Notice';
import { Tags } from '../Tags';
import { AccessEndField } from './AccessEndField';

interface Props {
  /** What else changes with the relation. */
  proposalFor?: (relation: Relation) => Partial<Access>;
  isLastAdmin?: boolean;
  isLastEmergencyContact?: boolean;
}

function summaryOf(access: Access) {
  const sos = may(access, 'receiveSos');
  if (may(access, 'seeLocation')) return sos ? 'both' : 'locationOnly';
  return sos ? 'sosOnly' : 'neither';
}

/** The fields that an invitation and a member share, and a sentence on what they grant. */
export function AccessFields({
  proposalFor,
  isLastAdmin,
  isLastEmergencyContact,
}: Props) {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<Access>();
  const relationError = useFormField<Relation>('relation').error;
  const change = (changes: Partial<Access>) =>
    void setValues({ ...values, ...changes });
  const keptAsAdmin = isLastAdmin ? t('errors.last_admin') : undefined;
  const keptForSos = isLastEmergencyContact
    ? t('errors.last_emergency_contact')
    : undefined;

  return (
    <>
      <FieldFrame label={t('members.form.relation')} error={relationError}>
        <Tags
          label={t('members.form.relation')}
          options={RELATIONS.map(value => ({
            value,
            label: t(`members.relations.${value}`),
          }))}
          value={values.relation}
          onChange={relation =>
            change({ relation, ...proposalFor?.(relation) })
          }
        />
      </FieldFrame>
      {isLastAdmin ? (
        <FieldFrame label={t('members.form.role')}>
          <ListGroup>
            <ListRow title={t('members.roles.admin')} detail={keptAsAdmin} />
          </ListGroup>
        </FieldFrame>
      ) : (
        <ChoiceField
          name="role"
          label={t('members.form.role')}
          options={ROLES.map(value => ({
            value,
            label: t(`members.roles.${value}`),
            detail: t(`members.form.${value}Detail`),
          }))}
        />
      )}
      <ListGroup>
        <ToggleRow
          icon="map-pin"
          tint="sky"
          title={t('members.form.location')}
          checked={may(values, 'seeLocation')}
          onChange={canSeeLocation => change({ canSeeLocation })}
          disabledReason={
            may(values, 'manage') ? t('members.form.adminsSee') : undefined
          }
        />
        <ToggleField
          name="isEmergencyContact"
          icon="bell"
          tint="green"
          title={t('members.form.sos')}
          detail={t('members.form.sosDetail')}
          disabledReason={keptForSos}
        />
      </ListGroup>
      <Notice message={t(`members.summary.${summaryOf(values)}`)} />
      <AccessEndField disabledReason={keptAsAdmin ?? keptForSos} />
    </>
  );
}
