import { InviteTokenDto } from '@mitaine/contract';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { useDtoForm } from '../../hooks/useDtoForm';

export function LinkForm({ onToken }: { onToken: (token: string) => void }) {
  const { t } = useTranslation();
  const { email } = useAccount().me;
  const { form, submit } = useDtoForm({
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
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button label={t('common.continue')} onPress={submit} />
    </FormikProvider>
  );
}
