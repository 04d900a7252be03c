import { PasswordDto } from '@mitaine/contract';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useConfirm } from '../../hooks/useConfirm';
import { useDeleteAccount } from '../../hooks/useDeletion';
import { useDtoForm } from '../../hooks/useDtoForm';

export function DeletionForm({ endsFamily }: { endsFamily: boolean }) {
  const { t } = useTranslation();
  const ask = useConfirm();
  const deleteAccount = useDeleteAccount();
  const { form, failure } = useDtoForm({
    dto: PasswordDto,
    initialValues: { password: '' },
    async onSubmit(deletion) {
      const confirmed = await ask({
        title: t('deleteAccount.question'),
        message: t(
          endsFamily ? 'deleteAccount.finalWithFamily' : 'deleteAccount.intro',
        ),
        confirmLabel: t('deleteAccount.confirm'),
        destructive: true,
      });
      if (confirmed) await deleteAccount(deletion);
    },
  });

  return (
    <FormikProvider value={form}>
      <PasswordField
        name="password"
        label={t('deleteAccount.password')}
        next="submit"
      />
      <SubmitButton
        variant="danger"
        label={t('deleteAccount.title')}
        failure={failure}
      />
    </FormikProvider>
  );
}
