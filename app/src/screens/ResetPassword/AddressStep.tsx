import { ResetRequestDto } from '@mitaine/contract';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/form/EmailField';
import { FormError } from '../../components/form/FormError';
import { Page } from '../../components/Page';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useEntry } from '../../hooks/useEntry';

interface Props {
  email: string;
  onSent: (email: string) => void;
}

export function AddressStep({ email, onSent }: Props) {
  const { t } = useTranslation();
  const { requestReset } = useEntry();
  const { form, failure, submit } = useDtoForm({
    dto: ResetRequestDto,
    initialValues: { email },
    async onSubmit(request) {
      await requestReset(request);
      onSent(request.email);
    },
  });

  return (
    <FormikProvider value={form}>
      <Page title={t('auth.reset.title')} wash>
        <AppText color="textSoft">{t('auth.reset.intro')}</AppText>
        <EmailField returnKeyType="send" onSubmitEditing={submit} />
        <FormError code={failure} />
        <Button
          label={t('auth.reset.send')}
          busy={form.isSubmitting}
          onPress={submit}
        />
      </Page>
    </FormikProvider>
  );
}
