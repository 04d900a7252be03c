import { PasswordDto } from '@mitaine/contract';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { PasswordField } from '../../components/form/PasswordField';
import { useConfirm } from '../../hooks/useConfirm';
import { useDeleteAccount } from '../../hooks/useDeletion';
import { useDtoForm } from '../../hooks/useDtoForm';

export function DeletionForm({ endsFamily }: { endsFamily: boolean }) {
  const { t } = useTranslation();
  const ask = useConfirm();
  const deleteAccount = useDeleteAccount();
  const { form, failure, submit } = useDtoForm({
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
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError code={failure} />
      <Button
        variant="danger"
        label={t('deleteAccount.title')}
        busy={form.isSubmitting}
        onPress={submit}
      />
    </FormikProvider>
  );
}
