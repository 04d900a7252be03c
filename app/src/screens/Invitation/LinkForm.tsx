import { InviteTokenDto } from '@mitaine/contract';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { useDtoForm } from '../../hooks/useDtoForm';

export function LinkForm({ onToken }: { onToken: (token: string) => void }) {
  const { t } = useTranslation();
  const { email } = useAccount().me;
  const { form } = useDtoForm({
    dto: InviteTokenDto,
    initialValues: { token: '' },
    onSubmit: ({ token }) => onToken(token),
  });
  return (
    <FormikProvider value={form}>
      <AppText color="textSoft">{t('invitation.pasteIntro')}</AppText>
      <TextField
        name="token"
        label={t('invitation.link')}
        hint={t('invitation.linkHint', { email })}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        next="submit"
      />
      <SubmitButton label={t('common.continue')} />
    </FormikProvider>
  );
}
