import { ResetRequestDto } from '@mitaine/contract';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/form/EmailField';
import { FormFrame } from '../../components/form/FormFrame';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useDtoForm } from '../../hooks/useDtoForm';
import { useEntry } from '../../hooks/useEntry';

interface Props {
  email: string;
  onSent: (email: string) => void;
}

export function AddressStep({ email, onSent }: Props) {
  const { t } = useTranslation();
  const { requestReset } = useEntry();
  const { form, failure } = useDtoForm({
    dto: ResetRequestDto,
    initialValues: { email },
    async onSubmit(request) {
      await requestReset(request);
      onSent(request.email);
    },
  });

  return (
    <FormFrame
      form={form}
      title={t('auth.reset.title')}
      intro={t('auth.reset.intro')}
      wash
    >
      <EmailField next="submit" />
      <SubmitButton label={t('auth.reset.send')} failure={failure} />
    </FormFrame>
  );
}
