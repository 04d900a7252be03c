import { InviteDto, type Relation } from '@mitaine/contract';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AccessFields } from '../../components/access/AccessFields';
import { AdminsOnly } from '../../components/access/AdminsOnly';
import { ChoiceField } from '../../components/form/ChoiceField';
import { EmailField } from '../../components/form/EmailField';
import { FormFrame } from '../../components/form/FormFrame';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { LANGUAGE_OPTIONS } from '../../config/languages';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useInviteWrites } from '../../hooks/useInvites';
import { currentLanguage } from '../../locales';
import type { FamilyScreenProps } from '../../navigation/types';

export function InviteScreen({
  navigation,
  route,
}: FamilyScreenProps<'Invite'>) {
  const { t } = useTranslation();
  const { send } = useInviteWrites(route.params.familyId);
  const { form, failure } = useDtoForm({
    dto: InviteDto,
    initialValues: {
      email: '',
      language: currentLanguage(),
      relation: '',
      role: 'member',
      canSeeLocation: false,
      isEmergencyContact: false,
      accessUntil: null,
    },
    async onSubmit(invite) {
      await send.mutateAsync(invite);
      navigation.popTo('Members', route.params);
    },
  });
  useLeaveGuard(form.dirty && !form.isSubmitting);

  // The button comes after what is granted, so the field at fault may be out of sight.
  const hasFaults = form.submitCount > 0 && !form.isValid;
  const emailInput = useRef<TextInput>(null);
  const emailIsAtFault = hasFaults && !!form.errors.email;
  useEffect(() => {
    if (emailIsAtFault) emailInput.current?.focus();
  }, [emailIsAtFault, form.submitCount]);

  /** Both flags are proposed for a parent, and taken back for anyone else. */
  function proposalFor(relation: Relation) {
    const isParent = relation === 'parent';
    if (isParent === (form.values.relation === 'parent')) return {};
    return { canSeeLocation: isParent, isEmergencyContact: isParent };
  }

  return (
    <AdminsOnly familyId={route.params.familyId} title={t('members.invite')}>
      <FormFrame form={form} title={t('members.invite')}>
        <EmailField
          ref={emailInput}
          autoComplete="off"
          textContentType="none"
          hint={t('members.form.emailHint')}
        />
        <ChoiceField
          variant="segmented"
          name="language"
          label={t('members.form.language')}
          options={LANGUAGE_OPTIONS}
        />
        <AccessFields proposalFor={proposalFor} />
        <SubmitButton
          icon="send"
          label={t('members.form.send')}
          failure={hasFaults ? 'invalid_input' : failure}
        />
      </FormFrame>
    </AdminsOnly>
  );
}
